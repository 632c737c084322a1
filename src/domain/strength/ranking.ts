import type { Athlete, Exercise, SessionWithSets } from '../records';
import { toKg, type MassUnit } from '../units';
import { NO_BESTS, withSets } from './bests';
import { shownEstimate } from './oneRepMax';
import { lastWeeksOfTraining } from './recent';
import type { Dated } from './trends';

export type Measure = 'oneRepMax' | 'power';
export type RankBy = 'absolute' | 'relative';

/** An athlete who has trained the exercise, with their 1RM in kg or their peak power in W. */
export interface Contender {
  athlete: Pick<Athlete, 'id' | 'name' | 'bodyMassKg' | 'groups'>;
  result: Dated | null;
}

export interface Ranked extends Contender {
  result: Dated;
  /** From 1. Equal scores share a place. */
  place: number;
  /** In the user's unit, and rounded as it is shown. */
  score: number;
}

export interface Unranked extends Contender {
  needs: Measure | 'bodyMass';
}

/** The first is the default. Jumps and Olympic lifts never slow to a threshold, so power leads. */
export function measuresOf({ headline }: Pick<Exercise, 'headline'>): [Measure, ...Measure[]] {
  return headline === 'peak' ? ['power', 'oneRepMax'] : ['oneRepMax'];
}

/** The highest peak power of the last four weeks of training. */
export function recentPower(newestFirst: Iterable<SessionWithSets>): Dated | null {
  const sets = [...lastWeeksOfTraining(newestFirst)].reverse().flatMap((entry) => entry.sets);
  const { power } = withSets(NO_BESTS, sets, 'peak');
  return power && { at: power.at, value: power.powerW };
}

/** Contenders with equal scores, and those who cannot be ranked, keep the order they came in. */
export function rank(
  contenders: readonly Contender[],
  by: RankBy,
  unit: MassUnit,
  measure: Measure = 'oneRepMax',
): { ranked: Ranked[]; unranked: Unranked[] } {
  const scored: Omit<Ranked, 'place'>[] = [];
  const unranked: Unranked[] = [];
  const isPower = measure === 'power';
  for (const { athlete, result } of contenders) {
    if (!result) {
      unranked.push({ athlete, result, needs: measure });
    } else if (by === 'absolute') {
      const score = isPower ? Math.round(result.value) : shownEstimate(result.value, unit);
      scored.push({ athlete, result, score });
    } else if (athlete.bodyMassKg === null) {
      unranked.push({ athlete, result, needs: 'bodyMass' });
    } else {
      const perKg = result.value / athlete.bodyMassKg;
      const score = Number(isPower ? (perKg * toKg(1, unit)).toFixed(1) : perKg.toFixed(2));
      scored.push({ athlete, result, score });
    }
  }

  let place = 0;
  const ranked = scored
    .sort((a, b) => b.score - a.score)
    .map((entry, ahead) => {
      if (entry.score !== scored[ahead - 1]?.score) place = ahead + 1;
      return { ...entry, place };
    });
  return { ranked, unranked };
}
