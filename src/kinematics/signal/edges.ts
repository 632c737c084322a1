import { CREEP_VELOCITY_MS, START_VELOCITY_MS } from '../definitions';
import { velocityOf } from './derivatives';
import { crossingBefore, MARGIN_NODES, nodeAt, timeAt, valueAt } from './grid';

/** A smaller rise beside a lift is the bar's whip or slack being taken up, and no part of it. */
export const LEAST_PART_M = 0.04;

/** A start that peters out within this distance was noise. */
const FALSE_START_M = 0.002;

/** The start or the end of a phase. */
export interface Edge {
  timeMs: number;
  positionM: number;
  /**
   * smooth: the velocity passes through. rest: the bar stops and stays exactly there.
   * dead: the velocity jumps. A smooth curve must not be drawn through the last two.
   */
  kind: 'smooth' | 'rest' | 'dead';
}

export interface Edges {
  start: Edge;
  end: Edge;
}

interface Run {
  from: number;
  to: number;
  heightM: number;
}

/**
 * The concentric phase of a curve, timed between its nodes: from where the velocity passes
 * 0.05 m/s to where it is back at zero. A lift that stalls runs from its first part to its last.
 */
export function edgesOf(curve: Float64Array, lengthMs: number): Edges | null {
  const velocity = velocityOf(curve);
  const lastNode = Math.floor(nodeAt(lengthMs));
  const runs: Run[] = [];
  for (let node = MARGIN_NODES; node < lastNode; node += 1) {
    if (!(velocity[node]! > START_VELOCITY_MS)) continue;
    const from = node;
    while (node < lastNode && velocity[node]! > START_VELOCITY_MS) node += 1;
    if (curve[node]! - curve[from]! < FALSE_START_M) continue;
    while (node < lastNode && velocity[node]! > CREEP_VELOCITY_MS) node += 1;
    runs.push({ from, to: node, heightM: curve[node]! - curve[from]! });
  }
  const leastM = Math.min(LEAST_PART_M, Math.max(...runs.map(({ heightM }) => heightM)));
  const parts = runs.filter(({ heightM }) => heightM >= leastM);
  if (parts.length === 0) return null;

  const edgeAt = (timeMs: number): Edge => ({
    timeMs,
    positionM: valueAt(curve, timeMs),
    kind: 'smooth',
  });
  return {
    start: edgeAt(Math.max(0, crossingBefore(velocity, parts[0]!.from, START_VELOCITY_MS))),
    end: edgeAt(stopAfter(velocity, parts[parts.length - 1]!.to, lastNode)),
  };
}

/** A bar that has slowed to a creep stops when it reaches zero, or when it slows no further. */
function stopAfter(velocity: Float64Array, creeping: number, lastNode: number): number {
  let node = creeping;
  while (node < lastNode && velocity[node]! > 0 && velocity[node + 1]! < velocity[node]!) node += 1;
  return velocity[node]! > 0 ? timeAt(node) : crossingBefore(velocity, node, 0);
}
