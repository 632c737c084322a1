import type { Trace } from '../types';
import { type Coverage, coverageOf } from './coverage';
import { MARGIN_NODES, nodeAt } from './grid';
import { noiseOf } from './noise';
import { poolFor, type Readings, readingsOf, type TimedSamples } from './readings';
import { periodOf, sampleTimes } from './sampleTimes';

/** The fit leaves a cubic free, and fewer readings than this do not pin one down. */
export const FEWEST_READINGS = 5;

/** No cord is steadier than this, so a cleaner signal is taken to have been filtered already. */
const LEAST_NOISE_M = 0.00002;

/** Samples made ready for fitting. Times and heights count from the first sample, the origin. */
export interface Conditioned extends Coverage {
  originMs: number;
  originM: number;
  samples: TimedSamples;
  readings: Readings;
  /** The time from one reading to the next. */
  spacingMs: number;
  noiseM: number;
  lengthMs: number;
  nodeCount: number;
}

/** With a direction of -1, a descent reads as a rise. Null when there are too few samples. */
export function condition(trace: Trace, direction: 1 | -1): Conditioned | null {
  const periodMs = periodOf(trace.tMs);
  if (periodMs === 0) return null;
  const times = sampleTimes(trace, periodMs);
  const samples = { times, posUm: trace.posUm, scale: direction / 1e6, pool: poolFor(periodMs) };
  const readings = readingsOf(samples);
  if (readings.timeMs.length < FEWEST_READINGS) return null;

  const lengthMs = times[times.length - 1]!;
  return {
    ...coverageOf(trace, periodMs, direction),
    originMs: trace.tMs[0]!,
    originM: trace.posUm[0]! / 1e6,
    samples,
    readings,
    spacingMs: periodMs * samples.pool,
    noiseM: Math.max(LEAST_NOISE_M, noiseOf(readings)),
    lengthMs,
    nodeCount: Math.ceil(nodeAt(lengthMs)) + MARGIN_NODES + 1,
  };
}
