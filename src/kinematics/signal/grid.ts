/** Every encoder's samples are brought to this one even grid: 200 Hz. */
export const GRID_MS = 5;
export const GRID_S = GRID_MS / 1000;

/** Nodes beyond the samples at each end, so that averages and differences need no special case. */
export const MARGIN_NODES = 6;

/** The place on the grid, between nodes if need be, of a time in ms from the first sample. */
export const nodeAt = (timeMs: number): number => timeMs / GRID_MS + MARGIN_NODES;

export const timeAt = (node: number): number => (node - MARGIN_NODES) * GRID_MS;

/** A signal's value at any time, from the parabola through the three nearest nodes. */
export function valueAt(signal: Float64Array, timeMs: number): number {
  const place = timeMs / GRID_MS + MARGIN_NODES;
  const node = (place + 0.5) | 0;
  const off = place - node;
  const before = signal[node - 1]!;
  const here = signal[node]!;
  const after = signal[node + 1]!;
  return here + (off * (after - before + off * (after - 2 * here + before))) / 2;
}

/** When a signal passes `level` on its way from the node before to this one. */
export function crossingBefore(signal: Float64Array, node: number, level: number): number {
  const share = (signal[node]! - level) / (signal[node]! - signal[node - 1]!);
  return timeAt(share > 0 && share <= 1 ? node - share : node);
}
