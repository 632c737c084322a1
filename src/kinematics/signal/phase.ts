import type { Span } from '../trace';
import type { Trace } from '../types';
import { condition, type Conditioned } from './condition';
import { withCorners } from './corners';
import { type Edges, edgesOf } from './edges';
import { lowPass } from './lowPass';
import { narrowSmoothing } from './smoothing';

/** About how much of a stroke's time is the margin on either side of it. */
const MARGINS_MS = 180;

/** When the samples show less of the way than this, the position jumped and the bar did not move. */
const LEAST_WITNESSED_SHARE = 0.1;

/** A rise or a descent. Its span is on the trace's clock; its edges count from the first sample. */
export interface Phase extends Span, Edges {
  distanceM: number;
  hasGap: boolean;
  signal: Conditioned;
  /** The narrowly smoothed positions that the edges were found on. */
  curve: Float64Array;
}

/** Times the phase in one stroke's samples. Null when they hold none. */
export function phaseOf(trace: Trace, direction: 1 | -1): Phase | null {
  const signal = condition(trace, direction);
  if (!signal) return null;
  const { readings, lengthMs } = signal;
  const curve = lowPass(readings, narrowSmoothing(signal, lengthMs - MARGINS_MS));
  const smooth = edgesOf(curve, lengthMs);
  if (!smooth) return null;

  const { start, end } = withCorners(smooth, signal, curve);
  const distanceM = end.positionM - start.positionM;
  if (!(end.timeMs > start.timeMs && distanceM > 0)) return null;
  if (signal.witnessedM < LEAST_WITNESSED_SHARE * distanceM) return null;

  const startMs = signal.originMs + start.timeMs;
  const endMs = signal.originMs + end.timeMs;
  const hasGap = signal.gaps.some((gap) => gap.endMs > startMs && gap.startMs < endMs);
  return { startMs, endMs, start, end, distanceM, hasGap, signal, curve };
}
