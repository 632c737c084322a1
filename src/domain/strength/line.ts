import { extent, linearRegression, max, mean, rSquared, sum, variance } from 'simple-statistics';
import { countLoads, type Point } from './points';

export const ENOUGH_LOADS = 3;
export const GOOD_FIT = 0.8;

/** The least-squares line of load against velocity, and what it was fitted to. */
export interface Line {
  slopeKgPerMs: number;
  interceptKg: number;
  rSquared: number;
  points: readonly Point[];
  loadCount: number;
  heaviestKg: number;
  slowestMs: number;
  fastestMs: number;
}

export type NoLine = 'noSets' | 'oneLoad' | 'notFalling';

/** Velocities this close read as one, and a line through them is rounding error. */
const SAME_VELOCITY_MS = 0.005;

export function fitLine(points: readonly Point[]): Line | NoLine {
  const loadCount = countLoads(points);
  if (loadCount < 2) return loadCount === 0 ? 'noSets' : 'oneLoad';
  const [slowestMs, fastestMs] = extent(points.map(({ velocityMs }) => velocityMs));
  const pairs = points.map(({ velocityMs, loadKg }) => [velocityMs, loadKg]);
  const { m, b } = linearRegression(pairs);
  if (fastestMs - slowestMs < SAME_VELOCITY_MS || m >= 0) return 'notFalling';
  return {
    slopeKgPerMs: m,
    interceptKg: b,
    rSquared: rSquared(pairs, (velocityMs) => b + m * velocityMs),
    points,
    loadCount,
    heaviestKg: max(points.map(({ loadKg }) => loadKg)),
    slowestMs,
    fastestMs,
  };
}

export function loadAt(line: Line, velocityMs: number): number {
  return line.interceptKg + line.slopeKgPerMs * velocityMs;
}

export function velocityAt(line: Line, loadKg: number): number {
  return (loadKg - line.interceptKg) / line.slopeKgPerMs;
}

/** Student's t at 97.5%: tabled for few degrees of freedom, then by Fisher's expansion. */
function studentT(freedom: number): number {
  const tabled = [12.706, 4.303, 3.182, 2.776][freedom - 1];
  return tabled ?? sum([1.96, 2.372, 2.823, 2.556, 1.59].map((term, n) => term / freedom ** n));
}

/** A few points can fall on a line by luck, so they are never taken to scatter less than this. */
const LEAST_SCATTER_MS = 0.01;

/** Half the 95% prediction interval of the load at a velocity. It needs three points. */
export function marginAt({ points, rSquared: fit, slopeKgPerMs }: Line, atMs: number): number {
  const count = points.length;
  const velocities = points.map(({ velocityMs }) => velocityMs);
  const unexplained = (1 - fit) * variance(points.map(({ loadKg }) => loadKg)) * count;
  const leverage = (1 + (atMs - mean(velocities)) ** 2 / variance(velocities)) / count;
  const seenKg = studentT(count - 2) * Math.sqrt(unexplained / (count - 2));
  const leastKg = studentT(Infinity) * LEAST_SCATTER_MS * -slopeKgPerMs;
  return Math.max(seenKg, leastKg) * Math.sqrt(1 + leverage);
}
