import { GRAVITY_MS2 } from './definitions';
import { condition, type Conditioned } from './signal/condition';
import { type Motion, motionOf } from './signal/derivatives';
import { GRID_MS, valueAt } from './signal/grid';
import { lowPass } from './signal/lowPass';
import { motionDuring } from './signal/measures';
import { type Phase, phaseOf } from './signal/phase';
import { wideSmoothing } from './signal/smoothing';
import { joined, strokesIn } from './stream/strokes';
import { cut, type Span } from './trace';
import type { Curves, Trace } from './types';

/** Reads a fitted signal at a time on the trace's clock. */
type Reader = (name: keyof Motion, timeMs: number) => number;

/**
 * A stored trace's signals, for drawing. The lift is fitted exactly as it was for its figures, and
 * on the same grid, so its peaks are the stored ones. What lies around it is fitted on its own.
 */
export function curvesOf(trace: Trace, lift: Span): Curves {
  const firstMs = trace.tMs[0] ?? 0;
  // No sample follows the last one to show whether it is a spike.
  const lastMs = Math.max(trace.tMs[trace.tMs.length - 2] ?? firstMs, lift.endMs);
  const fitted = (startMs: number, endMs: number): Reader | null => {
    const signal = condition(cut(trace, { startMs, endMs }), 1);
    if (!signal) return null;
    const edgeAt = (ms: number) => ({ timeMs: ms - signal.originMs, kind: 'smooth' }) as const;
    const smoothing = wideSmoothing(signal, edgeAt(lift.startMs), edgeAt(lift.endMs));
    return readerOf(signal, motionOf(lowPass(signal.readings, smoothing)));
  };

  const phase = phaseAt(trace, lift);
  if (!phase) {
    const whole = fitted(firstMs, lastMs);
    return tabulated(whole ?? (() => 0), whole ? gridOver(firstMs, lastMs) : [], lift.startMs);
  }
  const { signal, start, end, startMs, endMs } = phase;
  const during = readerOf(signal, motionDuring(phase));
  const before =
    fitted(firstMs, start.kind === 'smooth' ? endMs : startMs) ?? held(during, startMs);
  const after = fitted(end.kind === 'smooth' ? startMs : endMs, lastMs) ?? held(during, endMs);
  return tabulated(
    (name, timeMs) => (timeMs < startMs ? before : timeMs > endMs ? after : during)(name, timeMs),
    gridOver(firstMs + ((signal.originMs - firstMs) % GRID_MS), lastMs),
    lift.startMs,
  );
}

/** Finds the strokes that the lift was measured on, and so the very same samples. */
function phaseAt(trace: Trace, lift: Span): Phase | null {
  const rises = strokesIn(trace).filter(({ direction }) => direction === 1);
  const first = rises.filter(({ startMs }) => startMs <= lift.startMs).pop();
  const last = rises.find(({ endMs }) => endMs >= Math.floor(lift.endMs) - 1);
  return first && last ? phaseOf(cut(trace, joined(first, last)), 1) : null;
}

function readerOf({ originMs, originM, lengthMs }: Conditioned, motion: Motion): Reader {
  return (name, timeMs) =>
    valueAt(motion[name], Math.min(lengthMs, Math.max(0, timeMs - originMs))) +
    (name === 'positionM' ? originM : 0);
}

/** Stands in for a margin with too few samples to fit. */
function held(read: Reader, atMs: number): Reader {
  return (name) => (name === 'positionM' ? read(name, atMs) : 0);
}

function gridOver(fromMs: number, toMs: number): number[] {
  const length = Math.floor((toMs - fromMs) / GRID_MS) + 1;
  return Array.from({ length }, (_, node) => fromMs + node * GRID_MS);
}

function tabulated(read: Reader, timesMs: number[], zeroMs: number): Curves {
  const column = (at: (timeMs: number) => number): Float64Array =>
    new Float64Array(timesMs.map(at));
  const zeroM = read('positionM', zeroMs);
  const velocityMs = column((timeMs) => read('velocityMs', timeMs));
  const accelMs2 = column((timeMs) => read('accelMs2', timeMs));
  const forceNPerKg = accelMs2.map((accel) => accel + GRAVITY_MS2);
  return {
    timeS: column((timeMs) => (timeMs - zeroMs) / 1000),
    positionM: column((timeMs) => read('positionM', timeMs) - zeroM),
    velocityMs,
    accelMs2,
    forceNPerKg,
    powerWPerKg: forceNPerKg.map((force, node) => force * velocityMs[node]!),
  };
}
