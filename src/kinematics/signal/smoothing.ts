import type { Conditioned } from './condition';
import type { Edge } from './edges';
import { GRID_MS, nodeAt } from './grid';
import { stiffnessFor } from './lowPass';

type Moment = Pick<Edge, 'timeMs' | 'kind'>;

/** A cutoff for a lift of one second, and the power of the lift's tempo by which it rises. */
interface Cutoff {
  hz: number;
  byTempo: number;
}

// Each cutoff is where noise and smear together cost least on simulated lifts.
/** The bar sets off and stops within a few hundredths of a second, however slow the lift. */
const FOR_EDGES: Cutoff = { hz: 18, byTempo: 0.3 };
/** A velocity peak is broad, and the broader the slower the lift. */
const FOR_PEAKS: Cutoff = { hz: 8.5, byTempo: 0.5 };
/** Peak acceleration comes just after the start, and suffers more from noise than an edge does. */
const AT_START: Cutoff = { hz: 14, byTempo: 0.3 };
/** Beside a dead edge the fit has readings on one side only, and would chase their noise. */
const AT_DEAD_EDGE: Cutoff = { hz: 3.5, byTempo: 0.5 };

/** How far from an edge its cutoff fades into that for peaks, for a lift of one second. */
const FADE_MS = 300;
const FADE_BY_TEMPO = -0.7;

/** Tempo follows a lift's duration between these. A longer grind has no gentler features. */
const BRIEFEST_MS = 250;
const LONGEST_MS = 1500;

/** The cutoffs suit this much noise on a node of the grid, and halve for 64 times as much. */
const USUAL_NOISE_M = 0.00005;
const BY_NOISE = -1 / 6;

/** No cutoff is over this share of the readings' rate, or so low that the equations lose digits. */
const HIGHEST_SHARE_OF_RATE = 0.25;
const LOWEST_HZ = 2.5;

function tempoOf(durationMs: number): number {
  return 1000 / Math.min(LONGEST_MS, Math.max(BRIEFEST_MS, durationMs));
}

function stiffnessOf({ hz, byTempo }: Cutoff, tempo: number, signal: Conditioned): number {
  const readingsPerNode = GRID_MS / signal.spacingMs;
  const noisiness = signal.noiseM / Math.sqrt(readingsPerNode) / USUAL_NOISE_M;
  const suitedHz = hz * tempo ** byTempo * noisiness ** BY_NOISE;
  const highestHz = (HIGHEST_SHARE_OF_RATE * 1000) / signal.spacingMs;
  return readingsPerNode * stiffnessFor(Math.max(LOWEST_HZ, Math.min(highestHz, suitedHz)));
}

/** The stiffness at each node for finding the edges of a phase that lasts about `durationMs`. */
export function narrowSmoothing(signal: Conditioned, durationMs: number): Float64Array {
  const stiffness = stiffnessOf(FOR_EDGES, tempoOf(durationMs), signal);
  return new Float64Array(signal.nodeCount).fill(stiffness);
}

/** The stiffness at each node for finding the peaks: wide in the middle, and to suit each edge. */
export function wideSmoothing(signal: Conditioned, start: Moment, end: Moment): Float64Array {
  const tempo = tempoOf(end.timeMs - start.timeMs);
  const wide = stiffnessOf(FOR_PEAKS, tempo, signal);
  const stiffness = new Float64Array(signal.nodeCount).fill(wide);
  const reach = (FADE_MS * tempo ** FADE_BY_TEMPO) / GRID_MS;

  for (const edge of [start, end]) {
    const smooth = edge === start ? AT_START : FOR_EDGES;
    const cutoff = { smooth, rest: FOR_PEAKS, dead: AT_DEAD_EDGE }[edge.kind];
    const ratio = stiffnessOf(cutoff, tempo, signal) / wide;
    const centre = nodeAt(edge.timeMs);
    const last = Math.min(signal.nodeCount - 1, centre + reach);
    for (let node = Math.max(0, Math.ceil(centre - reach)); node <= last; node += 1) {
      const away = (node - centre) / reach;
      const near = 1 - away * away;
      stiffness[node]! *= ratio ** (near * near * near);
    }
  }
  return stiffness;
}
