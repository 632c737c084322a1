/** Guards rounding against floating point: a loss of 19.5% must not read as 19.4999. */
const EPSILON_PCT = 1e-9;

interface Lifted {
  meanPropVelMs: number;
  discarded: boolean;
}

export interface CountedRep<Rep> {
  rep: Rep;
  /** Place among the counted repetitions, from 1. */
  number: number;
  /** Loss against the best repetition up to and including this one. */
  lossPct: number;
}

export function lossAgainst(bestMs: number, velocityMs: number): number {
  return bestMs > 0 ? ((bestMs - velocityMs) / bestMs) * 100 : 0;
}

/** Numbers the repetitions that are not discarded, and gives each its velocity loss. */
export function countReps<Rep extends Lifted>(reps: readonly Rep[]): CountedRep<Rep>[] {
  let best = 0;
  return reps
    .filter((rep) => !rep.discarded)
    .map((rep, place) => {
      best = Math.max(best, rep.meanPropVelMs);
      return { rep, number: place + 1, lossPct: lossAgainst(best, rep.meanPropVelMs) };
    });
}

/** The loss as people see it. The limit is judged on this, so sound and screen always agree. */
export function shownLoss(lossPct: number): number {
  return Math.round(lossPct + EPSILON_PCT);
}

const NEAR_LIMIT_POINTS = 5;

export type LossLevel = 'good' | 'near' | 'limit';

export function lossLevel(lossPct: number, limitPct: number): LossLevel {
  // With a limit of 5%, even a new best would be "within 5 points" of it.
  if (lossPct === 0) return 'good';
  const shown = shownLoss(lossPct);
  if (shown >= limitPct) return 'limit';
  return shown >= limitPct - NEAR_LIMIT_POINTS ? 'near' : 'good';
}
