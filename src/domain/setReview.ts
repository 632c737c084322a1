import { mean } from 'simple-statistics';
import { HEADLINES } from './headline';
import type { Exercise, Repetition } from './records';
import { countReps, type CountedRep } from './velocityLoss';

export interface ReviewedRep {
  rep: Repetition;
  /** The exercise's headline velocity. */
  velocityMs: number;
  /** Null for a discarded one. */
  count: Omit<CountedRep<Repetition>, 'rep'> | null;
}

/** Every movement of a set in the order it was lifted, counted or not. */
export function reviewReps(
  reps: readonly Repetition[],
  headline: Exercise['headline'],
): ReviewedRep[] {
  const counts = new Map(countReps(reps).map(({ rep, ...count }) => [rep.id, count]));
  return reps.map((rep) => ({
    rep,
    velocityMs: rep[HEADLINES[headline].ofRep],
    count: counts.get(rep.id) ?? null,
  }));
}

/** The mean headline velocity of the counted repetitions, or 0 when there is none. */
export function meanVelocity(reviewed: readonly ReviewedRep[]): number {
  const velocities = reviewed.filter(({ count }) => count).map(({ velocityMs }) => velocityMs);
  return velocities.length > 0 ? mean(velocities) : 0;
}

/** Only counted ones are repetitions. A discarded one goes by its place among all movements. */
export function repTitle({ rep, count }: ReviewedRep): string {
  return count ? `Repetition ${count.number}` : `Movement ${rep.index}`;
}

export interface SplitPoint extends ReviewedRep {
  /** Time since the movement before it. */
  waitS: number;
  /** It follows the longest wait, which is where a set that was never ended really ended. */
  likeliest: boolean;
}

/** The movements that could start a new set: all but the first. */
export function splitPoints(reviewed: readonly ReviewedRep[]): SplitPoint[] {
  const times = reviewed.map(({ rep }) => Date.parse(rep.recordedAt));
  const waits = times.slice(1).map((time, place) => (time - times[place]!) / 1000);
  const longest = waits.indexOf(Math.max(...waits));
  return waits.map((waitS, place) => ({
    ...reviewed[place + 1]!,
    waitS,
    likeliest: place === longest,
  }));
}
