import { GRID_MS, GRID_S, MARGIN_NODES } from './grid';
import type { Readings } from './readings';

/** A fourth difference ties each node to the next four, so a row of equations has five entries. */
const BAND = 5;

/**
 * Across a gap the curve is drawn this weakly to the straight line. That does nothing to a short
 * gap, and keeps the curve from swinging far in a long one.
 */
const TETHER_WEIGHT = 1e-6;
const TETHERED_FROM_NODES = 20;

/** The stiffness at which the fit passes half of a frequency, with one reading to each node. */
export function stiffnessFor(cutoffHz: number): number {
  return (2 * Math.PI * cutoffHz * GRID_S) ** -8;
}

/**
 * The positions on the even grid that lie closest to the readings, at a cost of `stiffness` for the
 * squared fourth difference about each node (Whittaker's smoother). This one step resamples, fills
 * gaps and filters with no lag, and its cutoff may change along the way.
 */
export function lowPass(readings: Readings, stiffness: Float64Array): Float64Array {
  const matrix = bendingMatrix(stiffness);
  const curve = new Float64Array(stiffness.length);
  addReadings(matrix, curve, readings);
  solve(matrix, curve);
  return curve;
}

/** The upper band of the sum of stiffness × c × cᵀ over the nodes, where c is (1, -4, 6, -4, 1). */
function bendingMatrix(stiffness: Float64Array): Float64Array {
  const count = stiffness.length;
  const matrix = new Float64Array(count * BAND);
  for (let node = 0, s1 = 0, s2 = 0, s3 = 0, s4 = 0; node < count; node += 1) {
    const s0 = node + BAND <= count ? stiffness[node + 2]! : 0;
    const row = node * BAND;
    matrix[row] = s0 + 16 * s1 + 36 * s2 + 16 * s3 + s4;
    matrix[row + 1] = -4 * s0 - 24 * s1 - 24 * s2 - 4 * s3;
    matrix[row + 2] = 6 * s0 + 16 * s1 + 6 * s2;
    matrix[row + 3] = -4 * s0 - 4 * s1;
    matrix[row + 4] = s0;
    s4 = s3;
    s3 = s2;
    s2 = s1;
    s1 = s0;
  }
  return matrix;
}

/** A reading between nodes pulls on the three nearest, through the parabola that joins them. */
function addReadings(matrix: Float64Array, pull: Float64Array, readings: Readings): void {
  const { timeMs, positionM, weight } = readings;
  for (let at = 0, lastNode = Infinity, count = timeMs.length; at < count; at += 1) {
    const place = timeMs[at]! / GRID_MS + MARGIN_NODES;
    const node = (place + 0.5) | 0;
    const off = place - node;
    const before = (off * (off - 1)) / 2;
    const here = 1 - off * off;
    const after = before + off;
    const trust = weight[at]!;
    const heightM = positionM[at]!;
    const row = node * BAND;
    matrix[row - BAND]! += trust * before * before;
    matrix[row - BAND + 1]! += trust * before * here;
    matrix[row - BAND + 2]! += trust * before * after;
    matrix[row]! += trust * here * here;
    matrix[row + 1]! += trust * here * after;
    matrix[row + BAND]! += trust * after * after;
    pull[node - 1]! += trust * before * heightM;
    pull[node]! += trust * here * heightM;
    pull[node + 1]! += trust * after * heightM;

    if (node - lastNode > TETHERED_FROM_NODES) {
      const slope = (heightM - positionM[at - 1]!) / (node - lastNode);
      for (let empty = lastNode + 1; empty < node; empty += 1) {
        matrix[empty * BAND]! += TETHER_WEIGHT;
        pull[empty]! += TETHER_WEIGHT * (heightM - slope * (node - empty));
      }
    }
    lastNode = node;
  }
}

/** Gaussian elimination within the band. `values` becomes the solution. */
function solve(matrix: Float64Array, values: Float64Array): void {
  const count = values.length;
  for (let node = 0; node < count; node += 1) {
    const row = node * BAND;
    const pivot = matrix[row]!;
    const value = values[node]!;
    for (let down = 1; down < BAND && node + down < count; down += 1) {
      const factor = matrix[row + down]! / pivot;
      const below = row + down * BAND - down;
      values[node + down]! -= factor * value;
      for (let k = down; k < BAND; k += 1) matrix[below + k]! -= factor * matrix[row + k]!;
    }
  }
  for (let node = count - 1; node >= 0; node -= 1) {
    const row = node * BAND;
    let value = values[node]!;
    for (let k = 1; k < BAND && node + k < count; k += 1)
      value -= matrix[row + k]! * values[node + k]!;
    values[node] = value / matrix[row]!;
  }
}
