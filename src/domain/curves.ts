import { extent } from 'simple-statistics';
import type { Repetition, Trace } from './records';
import { curvesOf, type Curves } from '@/kinematics';
import { cut } from '@/kinematics/trace';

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

/** A part of the movement, in seconds from the start of the lift. */
export interface Phase {
  name: 'Lowering' | 'Propulsive' | 'Braking';
  fromS: number;
  toS: number;
}

export interface RepCurves {
  curves: Curves;
  /** Those that the curves cover. */
  phases: Phase[];
  liftS: number;
  /** The recording holds enough waiting that the movement is shown close up at first. */
  hasWaiting: boolean;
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
/** A longer wait would squeeze the lift into a corner of the chart. */
const LONG_WAIT_S = 2;
/** A shorter phase would read as 0.00 s. */
const SHORTEST_PHASE_S = 0.005;
/** Each gives two points, so a curve has about one for each point of a phone's width. */
const MOST_STRETCHES = 200;
/** An axis spans at least this many of the last digit shown, so noise never fills a chart. */
const LEAST_AXIS_DIGITS = 20;

function phasesOf({ lowering, propulsiveDurationS, durationS }: Repetition): Phase[] {
  const loweredS = -(lowering?.pauseS ?? 0);
  const parts: Phase[] = [
    { name: 'Lowering', fromS: loweredS - (lowering?.durationS ?? 0), toS: loweredS },
    { name: 'Propulsive', fromS: 0, toS: propulsiveDurationS },
    { name: 'Braking', fromS: propulsiveDurationS, toS: durationS },
  ];
  return parts.filter(({ fromS, toS }) => toS - fromS >= SHORTEST_PHASE_S);
}

/** A repetition's curves, from the code that gave its figures. Null with too few samples to draw. */
export function repCurves(rep: Repetition, trace: Trace, whole: boolean): RepCurves | null {
  if (trace.tMs.length < 2) return null;
  const all = phasesOf(rep);
  const near = all.filter(({ toS }) => toS >= -LONG_WAIT_S);
  const fromS = (near[0]?.fromS ?? 0) - MARGIN_S;
  const closeUp = { startMs: rep.startMs + fromS * 1000, endMs: rep.endMs + MARGIN_S * 1000 };
  const recordedMs = trace.tMs[trace.tMs.length - 1]! - trace.tMs[0]!;
  const waitS = (recordedMs - (closeUp.endMs - closeUp.startMs)) / 1000;
  const hasWaiting = near.length > 0 && waitS > LONG_WAIT_S;

  const close = hasWaiting && !whole;
  const curves = curvesOf(close ? cut(trace, closeUp) : trace, rep);
  if (curves.timeS.length < 2) return null;
  return { curves, phases: close ? near : all, liftS: rep.durationS, hasWaiting };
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
  { curves, liftS }: RepCurves,
  signal: Signal,
  movingMassKg: number,
): CurvePair {
  const { timeS } = curves;
  const values = curves[signal.curve];
  const last = timeS.length - 1;
  const placeAt = (atS: number): number =>
    timeS.findIndex((time, place) => time >= atS || place === last);
  const peak = extremes(values, placeAt(0), placeAt(liftS)).high;

  const kept = new Set([0, peak, last]);
  const stretch = Math.ceil(timeS.length / MOST_STRETCHES);
  for (let start = 0; start <= last; start += stretch) {
    const { low, high } = extremes(values, start, Math.min(start + stretch, timeS.length));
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

/** The ends of a curve's value axis, which always takes in zero. */
export function axisRange(points: readonly CurvePoint[], { decimals }: Signal): [number, number] {
  return extent([0, LEAST_AXIS_DIGITS / 10 ** decimals, ...points.map(({ value }) => value)]);
}

/** A value with its unit. One that rounds to zero has no minus sign. */
export function formatReading(
  value: number,
  { unit, decimals }: Pick<Signal, 'unit' | 'decimals'>,
): string {
  return `${Number(value.toFixed(decimals)).toFixed(decimals)} ${unit}`;
}
