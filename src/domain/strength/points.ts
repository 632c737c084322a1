import { formatVelocity } from '../format';
import { HEADLINES } from '../headline';
import type { Exercise, SessionWithSets } from '../records';
import { wasLifted } from '../sessionTotals';

/** A set's load and the velocity of its best repetition. */
export interface Point {
  setId: string;
  loadKg: number;
  movingMassKg: number;
  velocityMs: number;
}

export function pointsOf(
  sessions: readonly SessionWithSets[],
  velocity: Exercise['headline'] = 'propulsive',
): Point[] {
  const { ofSet } = HEADLINES[velocity];
  return sessions.flatMap(({ sets }) =>
    sets.filter(wasLifted).map((set) => ({
      setId: set.id,
      loadKg: set.loadKg,
      movingMassKg: set.movingMassKg,
      velocityMs: set[ofSet],
    })),
  );
}

/** Equal for loads that read the same, such as 135 lb and 61.2 kg. */
export const loadKey = (loadKg: number): number => Math.round(loadKg * 10);

export function countLoads(points: readonly Point[]): number {
  return new Set(points.map(({ loadKg }) => loadKey(loadKg))).size;
}

/** A velocity as it is shown, as a whole number that compares exactly. */
export const hundredths = (velocityMs: number): number =>
  Math.round(Number(formatVelocity(velocityMs)) * 100);
