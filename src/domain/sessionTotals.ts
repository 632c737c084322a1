import { extent, max, sum } from 'simple-statistics';
import { HEADLINES } from './headline';
import type { Exercise, LiftSet } from './records';

export interface SessionTotals {
  repCount: number;
  /** The set that holds the best headline velocity. Of two equal ones, the earlier. */
  fastestSet: LiftSet;
  bestVelocityMs: number;
  lightestKg: number;
  heaviestKg: number;
  peakPowerW: number;
}

/** A set in which nothing counts has zeros for figures, which are no measurements. */
export const wasLifted = (set: LiftSet): boolean => set.repCount > 0;

export function totalReps(sets: readonly LiftSet[]): number {
  return sum(sets.map((set) => set.repCount));
}

/** Totals over the sets that have a counted repetition. Null when none has. */
export function totalsOf(
  sets: readonly LiftSet[],
  headline: Exercise['headline'],
): SessionTotals | null {
  const lifted = sets.filter(wasLifted);
  if (lifted.length === 0) return null;
  const { ofSet } = HEADLINES[headline];
  const fastestSet = lifted.reduce((best, set) => (set[ofSet] > best[ofSet] ? set : best));
  const [lightestKg, heaviestKg] = extent(lifted.map((set) => set.loadKg));
  return {
    repCount: totalReps(lifted),
    fastestSet,
    bestVelocityMs: fastestSet[ofSet],
    lightestKg,
    heaviestKg,
    peakPowerW: max(lifted.map((set) => set.peakPowerW)),
  };
}
