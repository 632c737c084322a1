import type { Conditioned } from './condition';
import { valueAt } from './grid';
import { HELD_WEIGHT, type Readings } from './readings';

/** Rounding to steps scatters a sample by 0.29 of a step. Outside this range, more is going on. */
const ROUNDING_SCATTER = { min: 0.23, max: 0.33 };

/** A sample is at the rim when it is this share of a step from the curve: about one in eight is. */
const RIM = 0.44;
/** A sample at the rim is worth this many plain ones, and one within it this share of that. */
const RIM_WEIGHT = 10;
const INNER_SHARE = 0.01;

/** A pool whose reading has this weight holds few steps, and is as exact as it can be already. */
const SLOW_WEIGHT = 3;

/**
 * Sharpens the readings of a fast, coarse encoder, given a first curve through them. Rounding is
 * never off by more than half a step, so a sample well within that says little, and one at the rim
 * of its step says much. This halves the error of peak velocity at 1000 Hz with 1 mm steps.
 */
export function sharpenReadings(signal: Conditioned, curve: Float64Array): Readings {
  const { readings, stepM } = signal;
  const { times, posUm, scale, pool } = signal.samples;
  if (pool === 1) return readings;

  const timeMs = readings.timeMs.slice();
  const positionM = readings.positionM.slice();
  const weight = readings.weight.slice();
  const originUm = posUm[0]!;
  let squares = 0;
  let count = 0;
  for (let place = 0, pools = timeMs.length - 1; place < pools; place += 1) {
    if (weight[place] === HELD_WEIGHT || weight[place]! > SLOW_WEIGHT) continue;
    const from = place * pool;
    const middleMs = times[from + (pool >> 1)]!;
    const middleM = valueAt(curve, middleMs);
    const slope = valueAt(curve, middleMs + 1) - middleM;
    let push = 0;
    let trust = pool * INNER_SHARE;
    for (let at = from; at < from + pool; at += 1) {
      const offM = (posUm[at]! - originUm) * scale - middleM - slope * (times[at]! - middleMs);
      const off = offM / stepM;
      squares += off * off;
      push += off * INNER_SHARE;
      if (off <= RIM && off >= -RIM) continue;
      push += off > 0 ? off - RIM : off + RIM;
      trust += 1;
    }
    count += pool;
    timeMs[place] = middleMs;
    positionM[place] = middleM + (stepM * push) / trust;
    weight[place] = (RIM_WEIGHT * trust) / pool;
  }
  const scatter = Math.sqrt(squares / count);
  const isRounding = scatter > ROUNDING_SCATTER.min && scatter < ROUNDING_SCATTER.max;
  return isRounding ? { timeMs, positionM, weight } : readings;
}
