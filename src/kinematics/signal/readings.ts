import { countBefore } from '../trace';
import { GRID_MS } from './grid';

/** A position that stays on one step says only that the bar is somewhere within that step. */
export const HELD_WEIGHT = 0.015;

const LONGEST_POOL_MS = 3 * GRID_MS;

/** What the curve is fitted to: ms and metres from the first sample, and how far each is trusted. */
export interface Readings {
  timeMs: Float64Array;
  positionM: Float64Array;
  weight: Float64Array;
}

/** Samples with their true times. A sample's height in metres is `(posUm - posUm[0]) * scale`. */
export interface TimedSamples {
  times: Float64Array;
  posUm: Int32Array;
  scale: number;
  /** How many samples make one reading. */
  pool: number;
}

/** A fast encoder's samples are pooled to about one reading for each node of the grid. */
export function poolFor(periodMs: number): number {
  return Math.max(1, Math.floor(GRID_MS / periodMs + 0.4));
}

export function readingsOf(samples: TimedSamples): Readings {
  if (samples.pool > 1) return pooled(samples);
  const { times, posUm, scale } = samples;
  const positionM = times.map((_, at) => (posUm[at]! - posUm[0]!) * scale);
  return { timeMs: times, positionM, weight: new Float64Array(times.length).fill(1) };
}

/**
 * A coarse encoder is exact at the moment that it steps: the bar is then halfway between the two
 * positions. So a reading is the mean of the steps in its pool, and the fewer they are, the slower
 * the bar and the less their timing matters.
 */
function pooled({ times, posUm, scale, pool }: TimedSamples): Readings {
  const last = times.length - 1;
  const count = Math.ceil(last / pool);
  const timeMs = new Float64Array(count);
  const positionM = new Float64Array(count);
  const weight = new Float64Array(count);
  const originUm = posUm[0]!;
  for (let place = 0, at = 0, beforeUm = originUm; place < count; place += 1) {
    const from = at;
    const to = from + pool < last ? from + pool : last;
    let steps = 0;
    let sumMs = 0;
    let sumUm = 0;
    for (; at < to; at += 1) {
      const afterUm = posUm[at + 1]!;
      if (afterUm === beforeUm) continue;
      steps += 1;
      sumMs += times[at]! + times[at + 1]!;
      sumUm += beforeUm + afterUm - 2 * originUm;
      beforeUm = afterUm;
    }
    // A mean across lost frames would cut the corner of the bar's path.
    const spansGap = times[to]! - times[from]! > LONGEST_POOL_MS;
    if (spansGap) steps = 0;
    const heldMs = spansGap ? times[to]! : (times[from]! + times[to]!) / 2;
    timeMs[place] = steps ? sumMs / steps / 2 : heldMs;
    positionM[place] = (steps ? sumUm / steps / 2 : beforeUm - originUm) * scale;
    weight[place] = steps ? (to - from) ** 2 / (pool * steps) : HELD_WEIGHT;
  }
  return { timeMs, positionM, weight };
}

/** A view of the readings from one time up to another. */
export function readingsWithin(readings: Readings, fromMs: number, toMs: number): Readings {
  const from = countBefore(readings.timeMs, fromMs);
  const to = countBefore(readings.timeMs, toMs);
  return {
    timeMs: readings.timeMs.subarray(from, to),
    positionM: readings.positionM.subarray(from, to),
    weight: readings.weight.subarray(from, to),
  };
}
