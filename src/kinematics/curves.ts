import { GRAVITY_MS2 } from './definitions';
import { condition } from './signal/condition';
import { type Motion, motionOf } from './signal/derivatives';
import { GRID_MS, valueAt } from './signal/grid';
import { lowPass } from './signal/lowPass';
import { motionDuring } from './signal/measures';
import { type Phase, phaseOf } from './signal/phase';
import { narrowSmoothing } from './signal/smoothing';
import { joined, strokesIn } from './stream/strokes';
import { cut, type Span } from './trace';
import type { Curves, Trace } from './types';

/** A fitted motion whose grid counts from `originMs` on the trace's clock. */
interface Piece {
  originMs: number;
  motion: Motion;
}

/**
 * A stored trace's signals, for drawing. The lift is fitted exactly as it was for its figures, so
 * its peaks are the stored ones. What comes before and after it is fitted on its own.
 */
export function curvesOf(trace: Trace, lift: Span): Curves {
  const firstMs = trace.tMs[0] ?? 0;
  const lastMs = trace.tMs[trace.tMs.length - 1] ?? 0;
  const phase = phaseAt(trace, lift);
  const pieceOver = (startMs: number, endMs: number): Piece | null =>
    pieceOf(cut(trace, { startMs, endMs }), lift.endMs - lift.startMs);

  const whole = pieceOver(firstMs, lastMs);
  const during = phase && {
    originMs: Math.round(phase.startMs - phase.start.timeMs),
    motion: motionDuring(phase),
  };
  const before = phase && phase.start.kind !== 'smooth' ? pieceOver(firstMs, phase.startMs) : whole;
  const after = phase && phase.end.kind !== 'smooth' ? pieceOver(phase.endMs, lastMs) : whole;

  const fromMs = firstMs + (((during?.originMs ?? firstMs) - firstMs) % GRID_MS);
  const count = whole ? Math.floor((lastMs - fromMs) / GRID_MS) + 1 : 0;
  const timesMs = new Float64Array(count).map((_, node) => fromMs + node * GRID_MS);

  const read = (name: keyof Motion, timeMs: number): number => {
    const piece = timeMs < lift.startMs ? before : timeMs > lift.endMs ? after : (during ?? whole);
    if (piece) return valueAt(piece.motion[name], Math.max(0, timeMs - piece.originMs));
    // With too few samples beyond a corner to fit, the bar is drawn at rest there.
    const cornerMs = timeMs < lift.startMs ? lift.startMs : lift.endMs;
    return name === 'positionM' && during ? read(name, cornerMs) : 0;
  };
  const originM = read('positionM', lift.startMs);
  const velocityMs = timesMs.map((timeMs) => read('velocityMs', timeMs));
  const accelMs2 = timesMs.map((timeMs) => read('accelMs2', timeMs));
  const forceNPerKg = accelMs2.map((accel) => accel + GRAVITY_MS2);
  return {
    timeS: timesMs.map((timeMs) => (timeMs - lift.startMs) / 1000),
    positionM: timesMs.map((timeMs) => read('positionM', timeMs) - originM),
    velocityMs,
    accelMs2,
    forceNPerKg,
    powerWPerKg: forceNPerKg.map((force, node) => force * velocityMs[node]!),
  };
}

function phaseAt(trace: Trace, { startMs, endMs }: Span): Phase | null {
  const parts = strokesIn(trace).filter((rise) => {
    if (rise.direction !== 1) return false;
    const middleMs = (rise.startMs + rise.endMs) / 2;
    return middleMs > startMs ? middleMs < endMs : rise.endMs >= endMs;
  });
  return parts.length > 0 ? phaseOf(cut(trace, parts.reduce(joined)), 1) : null;
}

function pieceOf(samples: Trace, liftMs: number): Piece | null {
  const signal = condition(samples, 1);
  const curve = signal && lowPass(signal.readings, narrowSmoothing(signal, liftMs));
  return curve && { originMs: samples.tMs[0]!, motion: motionOf(curve) };
}
