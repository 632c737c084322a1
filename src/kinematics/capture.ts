import { type Descent, descentBefore, descentWith } from './counting/lowering';
import { movementOf } from './counting/movements';
import { phaseOf } from './signal/phase';
import { heightOf, strokesIn } from './stream/strokes';
import { cut } from './trace';
import type { Movement, Trace } from './types';

/** A Lab capture is one repetition, so five minutes means that someone forgot to press Stop. */
export const LAB_CAPTURE_LIMIT_MS = 300_000;

/** The largest concentric phase among a capture's samples, however small or slow. */
export function largestMovementIn(trace: Trace): Movement | null {
  const strokes = strokesIn(trace);
  const rises = strokes.filter(({ direction }) => direction === 1);
  for (const rise of rises.sort((a, b) => heightOf(b) - heightOf(a))) {
    const phase = phaseOf(cut(trace, rise), 1);
    if (!phase) continue;
    const latest = strokes
      .filter(({ direction, startMs }) => direction === -1 && startMs < rise.startMs)
      .reduce<Descent | null>((last, stroke) => descentWith(stroke, last, trace), null);
    const descent = descentBefore(rise, latest);
    return movementOf({ stroke: rise, descent, isReported: false }, phase, trace);
  }
  return null;
}
