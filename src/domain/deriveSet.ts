import { max, mean, median } from 'simple-statistics';
import type { LiftSet, Repetition } from './records';
import { countReps, lossLevel } from './velocityLoss';

type Stamp = 'updatedAt' | 'deleted';
type RepFigures = Pick<
  Repetition,
  'index' | 'discarded' | 'meanPowerW' | 'peakPowerW' | 'meanForceN'
>;
type SetFigures = Pick<
  LiftSet,
  | 'movingMassKg'
  | 'repCount'
  | 'bestMpvMs'
  | 'meanMpvMs'
  | 'bestMeanVelMs'
  | 'bestPeakVelMs'
  | 'peakPowerW'
  | 'rangeM'
  | 'lossPct'
  | 'stoppedByLimit'
>;

/** What was measured or decided about a repetition, without what follows from it. */
export type RepFacts = Omit<Repetition, keyof RepFigures | Stamp>;
/** What was entered about a set, without what follows from its repetitions. */
export type SetFacts = Omit<LiftSet, keyof SetFigures | Stamp | 'index'>;

export function isDiscarded(rep: Pick<Repetition, 'strayReason' | 'userChoice'>): boolean {
  if (rep.strayReason === 'still') return true;
  return rep.userChoice ? rep.userChoice === 'discard' : rep.strayReason !== null;
}

/**
 * Works out everything that follows from a set's masses and its repetitions, given in the order
 * they were lifted. It runs after each repetition, correction and merge.
 */
export function deriveSet<S extends SetFacts, R extends RepFacts>(
  set: S,
  facts: readonly R[],
  lossLimitPct: number,
): { set: S & SetFigures; reps: (R & RepFigures)[] } {
  const movingMassKg = set.loadKg + (set.includeBodyMass ? (set.bodyMassKg ?? 0) : 0);
  const reps = facts.map((rep, place) => ({
    ...rep,
    index: place + 1,
    discarded: isDiscarded(rep),
    meanPowerW: rep.meanPowerWPerKg * movingMassKg,
    peakPowerW: rep.peakPowerWPerKg * movingMassKg,
    meanForceN: rep.meanForceNPerKg * movingMassKg,
  }));
  const counted = countReps(reps);
  const over = (reduce: (values: number[]) => number, of: (rep: R & RepFigures) => number) =>
    counted.length ? reduce(counted.map(({ rep }) => of(rep))) : 0;

  return {
    reps,
    set: {
      ...set,
      movingMassKg,
      repCount: counted.length,
      bestMpvMs: over(max, (rep) => rep.meanPropVelMs),
      meanMpvMs: over(mean, (rep) => rep.meanPropVelMs),
      bestMeanVelMs: over(max, (rep) => rep.meanVelMs),
      bestPeakVelMs: over(max, (rep) => rep.peakVelMs),
      peakPowerW: over(max, (rep) => rep.peakPowerW),
      rangeM: over(median, (rep) => rep.distanceM),
      lossPct: counted.at(-1)?.lossPct ?? 0,
      stoppedByLimit: counted.some(({ lossPct }) => lossLevel(lossPct, lossLimitPct) === 'limit'),
    },
  };
}
