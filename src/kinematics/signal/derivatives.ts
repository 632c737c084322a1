import { GRID_S } from './grid';

/**
 * A 5-point average moves a curve by once its second difference, and a central difference acts as a
 * sixth more. Taking that back keeps the peaks at their height.
 */
const SMEAR = 7 / 6;

export interface Motion {
  positionM: Float64Array;
  velocityMs: Float64Array;
  accelMs2: Float64Array;
}

/** Δ/Δt about each node. */
function rateOf(signal: Float64Array): Float64Array {
  const rate = new Float64Array(signal.length);
  for (let node = 1, last = signal.length - 1; node < last; node += 1) {
    rate[node] = (signal[node + 1]! - signal[node - 1]!) / (2 * GRID_S);
  }
  return rate;
}

function fivePointAverage(signal: Float64Array): Float64Array {
  const average = new Float64Array(signal.length);
  let sum = signal[0]! + signal[1]! + signal[2]! + signal[3]!;
  for (let node = 2, last = signal.length - 2; node < last; node += 1) {
    sum += signal[node + 2]!;
    average[node] = sum / 5;
    sum -= signal[node - 2]!;
  }
  return average;
}

function withoutSmear(average: Float64Array): Float64Array {
  const sharp = new Float64Array(average.length);
  for (let node = 1, last = average.length - 1; node < last; node += 1) {
    const here = average[node]!;
    sharp[node] = here - SMEAR * (average[node - 1]! - 2 * here + average[node + 1]!);
  }
  return sharp;
}

/** Velocity from the averaged positions. It means nothing in the grid's margins. */
export function velocityOf(positionM: Float64Array): Float64Array {
  return rateOf(withoutSmear(fivePointAverage(positionM)));
}

export function motionOf(positionM: Float64Array): Motion {
  const velocityMs = velocityOf(positionM);
  return { positionM, velocityMs, accelMs2: rateOf(velocityMs) };
}
