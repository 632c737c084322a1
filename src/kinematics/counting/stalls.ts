import { heightOf, type Stroke } from '../stream/strokes';

/** A lifter who is stuck for longer than this, or sinks further, has given up on the lift. */
export const LONGEST_STALL_MS = 3000;
export const DEEPEST_SAG_M = 0.06;

/** The ranges of one lifter's full repetitions differ by less than this share. */
const RANGE_TOLERANCE = 0.15;

/** Slow parts with only a hitch between them are a grind, even with no range to make up. */
const GRIND_VELOCITY_MS = 0.3;
const LONGEST_HITCH_MS = 400;
/** The longest range of a lift that can be ground out: a tall lifter's squat. */
const LONGEST_GRIND_M = 0.75;

interface Ranges {
  usualM: number | null;
  loweredM: number | null;
}

/** Whether `next` is the rest of a lift that stalled after `first`. */
export function resumes(first: Stroke, next: Stroke, { usualM, loweredM }: Ranges): boolean {
  const stallMs = next.startMs - first.endMs;
  if (stallMs > LONGEST_STALL_MS || first.toM - next.fromM > DEEPEST_SAG_M) return false;

  const makesUp = (heightM: number, rangeM: number | null): boolean =>
    rangeM !== null && Math.abs(heightM / rangeM - 1) <= RANGE_TOLERANCE;
  const isWhole = (heightM: number): boolean =>
    makesUp(heightM, usualM) || makesUp(heightM, loweredM);
  if (isWhole(heightOf(first)) || isWhole(heightOf(next))) return false;
  const totalM = next.toM - first.fromM;
  if (isWhole(totalM)) return true;

  const isSlow = (part: Stroke): boolean =>
    (1000 * heightOf(part)) / (part.endMs - part.startMs) < GRIND_VELOCITY_MS;
  const fullM = Math.max(usualM ?? 0, loweredM ?? 0) || LONGEST_GRIND_M;
  return totalM < fullM && stallMs <= LONGEST_HITCH_MS && isSlow(first) && isSlow(next);
}
