/** A value such as 0.88 in the smallest type, with a little air. */
export const LABEL_WIDTH = 33;

/**
 * Whether a bar shows its value. When they cannot all fit, the newest does and every few before it.
 * A value at the edge is pushed inwards, so the spacing allows for that.
 */
export function isLabelled(slot: number, barCount: number, slotWidth: number): boolean {
  const pushed = Math.max(0, LABEL_WIDTH - slotWidth) / 2;
  return (barCount - 1 - slot) % Math.ceil((LABEL_WIDTH + pushed) / slotWidth) === 0;
}
