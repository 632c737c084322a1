import { HELD_WEIGHT, type Readings } from './readings';

/** Enough readings for an estimate within about a tenth. */
const MOST_TRIALS = 100;

/** The standard deviation of normal noise, over its mean size. */
const DEVIATION_PER_MEAN = Math.sqrt(Math.PI / 2);

/**
 * The standard deviation of a reading, in metres: how far each lies from the cubic through its
 * four neighbours, which no human movement leaves. It covers noise, steps and jitter alike.
 */
export function noiseOf({ timeMs, positionM, weight }: Readings): number {
  const stride = Math.ceil(timeMs.length / MOST_TRIALS);
  let sum = 0;
  let trials = 0;
  for (let at = 2; at < timeMs.length - 2; at += stride) {
    if (positionM[at - 2] === positionM[at + 2] || weight[at] === HELD_WEIGHT) continue;
    const nowMs = timeMs[at]!;
    const a = timeMs[at - 2]! - nowMs;
    const b = timeMs[at - 1]! - nowMs;
    const c = timeMs[at + 1]! - nowMs;
    const d = timeMs[at + 2]! - nowMs;
    if (a === b || b === c || c === d) continue;
    const ofA = (b * c * d) / ((b - a) * (c - a) * (d - a));
    const ofB = (a * c * d) / ((a - b) * (c - b) * (d - b));
    const ofC = (a * b * d) / ((a - c) * (b - c) * (d - c));
    const ofD = 1 - ofA - ofB - ofC;
    const expectedM =
      ofA * positionM[at - 2]! +
      ofB * positionM[at - 1]! +
      ofC * positionM[at + 1]! +
      ofD * positionM[at + 2]!;
    sum += Math.abs(positionM[at]! - expectedM) / Math.hypot(1, ofA, ofB, ofC, ofD);
    trials += 1;
  }
  return trials ? (DEVIATION_PER_MEAN * sum) / trials : 0;
}
