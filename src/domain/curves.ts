import type { Repetition, Trace } from './records';
import { curvesOf, type Curves } from '@/kinematics';

export interface Signal {
  label: string;
  unit: string;
  decimals: number;
  curve: Exclude<keyof Curves, 'timeS'>;
  /** The engine gives it for one kilogram of moving mass. */
  perKg?: boolean;
}

export const TIME = { label: 'Time', unit: 's', decimals: 2 };
export const POSITION: Signal = { label: 'Position', unit: 'm', decimals: 2, curve: 'positionM' };
export const VELOCITY: Signal = {
  label: 'Velocity',
  unit: 'm/s',
  decimals: 2,
  curve: 'velocityMs',
};
/** What can be drawn above the position. */
export const SIGNALS: readonly Signal[] = [
  VELOCITY,
  { label: 'Force', unit: 'N', decimals: 0, curve: 'forceNPerKg', perKg: true },
  { label: 'Power', unit: 'W', decimals: 0, curve: 'powerWPerKg', perKg: true },
  { label: 'Acceleration', unit: 'm/s²', decimals: 1, curve: 'accelMs2' },
];

/** Seconds from the start of the lift. */
interface Span {
  fromS: number;
  toS: number;
}

export interface Phase extends Span {
  name: 'Lowering' | 'Propulsive' | 'Braking';
}

export interface RepCurves {
  curves: Curves;
  phases: Phase[];
  lift: Span;
  /** The lowering and the lift with a margin. Null when the recording holds little else. */
  closeUp: Span | null;
}

export type CurvePoint = { timeS: number; value: number };

/** Two curves with their points at the same times. */
export interface CurvePair {
  signal: CurvePoint[];
  position: CurvePoint[];
  /** The point at which the signal is highest during the lift. */
  peakAt: number;
}

const MARGIN_S = 0.3;
/** A recording with less waiting than this around the movement is shown whole. */
const NOTABLE_WAIT_S = 1.5;
/** A shorter phase would read as 0.00 s. */
const SHORTEST_PHASE_S = 0.005;
/** Each gives two points, so a curve has about one for each point of a phone's width. */
const MOST_STRETCHES = 200;

/** A repetition's curves, from the code that gave its figures. Null with too few samples to draw. */
export function repCurves(rep: Repetition, trace: Trace): RepCurves | null {
  if (trace.tMs.length < 2) return null;
  const curves = curvesOf(trace, rep);
  const { timeS } = curves;
  if (timeS.length < 2) return null;

  const { lowering, propulsiveDurationS, durationS } = rep;
  const loweredS = -(lowering?.pauseS ?? 0);
  const beganS = loweredS - (lowering?.durationS ?? 0);
  const parts: Phase[] = [
    { name: 'Lowering', fromS: beganS, toS: loweredS },
    { name: 'Propulsive', fromS: 0, toS: propulsiveDurationS },
    { name: 'Braking', fromS: propulsiveDurationS, toS: durationS },
  ];
  const phases = parts.filter(({ fromS, toS }) => toS - fromS >= SHORTEST_PHASE_S);
  const waitS = timeS[timeS.length - 1]! - timeS[0]! - (durationS - beganS);
  const closeUp = { fromS: beganS - MARGIN_S, toS: durationS + MARGIN_S };
  return {
    curves,
    phases,
    lift: { fromS: 0, toS: durationS },
    closeUp: phases.length > 0 && waitS > NOTABLE_WAIT_S ? closeUp : null,
  };
}

/** The first place in the span, and the one after its last. */
function placesIn(timeS: Float64Array, { fromS, toS }: Span): [number, number] {
  const orEnd = (place: number): number => (place < 0 ? timeS.length : place);
  return [
    orEnd(timeS.findIndex((time) => time >= fromS)),
    orEnd(timeS.findIndex((time) => time > toS)),
  ];
}

function extremes(values: Float64Array, from: number, to: number): { low: number; high: number } {
  let [low, high] = [from, from];
  for (let place = from + 1; place < to; place++) {
    if (values[place]! < values[low]!) low = place;
    if (values[place]! > values[high]!) high = place;
  }
  return { low, high };
}

/**
 * Thins a signal and the position to what a chart can show. Each stretch keeps its lowest and its
 * highest sample, so that no peak is cut.
 */
export function curvePair(
  { curves, lift, closeUp }: RepCurves,
  signal: Signal,
  { movingMassKg, whole }: { movingMassKg: number; whole: boolean },
): CurvePair {
  const { timeS } = curves;
  const values = curves[signal.curve];
  const [from, to] = closeUp && !whole ? placesIn(timeS, closeUp) : [0, timeS.length];
  const peak = Math.min(extremes(values, ...placesIn(timeS, lift)).high, to - 1);

  const kept = new Set([from, peak, to - 1]);
  const stretch = Math.ceil((to - from) / MOST_STRETCHES);
  for (let start = from; start < to; start += stretch) {
    const { low, high } = extremes(values, start, Math.min(start + stretch, to));
    kept.add(low).add(high);
  }
  const places = [...kept].sort((a, b) => a - b);

  const pointsOf = ({ curve, perKg }: Signal): CurvePoint[] =>
    places.map((place) => ({
      timeS: timeS[place]!,
      value: curves[curve][place]! * (perKg ? movingMassKg : 1),
    }));
  return { signal: pointsOf(signal), position: pointsOf(POSITION), peakAt: places.indexOf(peak) };
}

/** A value with its unit. One that rounds to zero has no minus sign. */
export function formatReading(
  value: number,
  { unit, decimals }: Pick<Signal, 'unit' | 'decimals'>,
): string {
  return `${Number(value.toFixed(decimals)).toFixed(decimals)} ${unit}`;
}
