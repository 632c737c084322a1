import type { Athlete } from '../records';
import type { MassUnit } from '../units';
import { shownEstimate } from './oneRepMax';
import type { Dated } from './trends';

/** An athlete who has trained the exercise, with their latest sound 1RM in kg. */
export interface Contender {
  athlete: Pick<Athlete, 'id' | 'name' | 'bodyMassKg' | 'groups'>;
  estimate: Dated | null;
}

export type RankBy = 'absolute' | 'relative';

export interface Ranked extends Contender {
  estimate: Dated;
  /** From 1. Equal scores share a place. */
  place: number;
  /** As shown: the 1RM in the user's unit, or in body masses to two decimals. */
  score: number;
}

export interface Unranked extends Contender {
  needs: 'estimate' | 'bodyMass';
}

/** Contenders with equal scores, and those who cannot be ranked, keep the order they came in. */
export function rank(
  contenders: readonly Contender[],
  by: RankBy,
  unit: MassUnit,
): { ranked: Ranked[]; unranked: Unranked[] } {
  const scored: Omit<Ranked, 'place'>[] = [];
  const unranked: Unranked[] = [];
  for (const { athlete, estimate } of contenders) {
    if (!estimate) {
      unranked.push({ athlete, estimate, needs: 'estimate' });
    } else if (by === 'absolute') {
      scored.push({ athlete, estimate, score: shownEstimate(estimate.value, unit) });
    } else if (athlete.bodyMassKg === null) {
      unranked.push({ athlete, estimate, needs: 'bodyMass' });
    } else {
      const score = Number((estimate.value / athlete.bodyMassKg).toFixed(2));
      scored.push({ athlete, estimate, score });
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
