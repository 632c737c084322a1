import type { Cue } from '../cues';
import { isDiscarded, type RepFacts } from '../deriveSet';
import { formatVelocity } from '../format';
import { HEADLINES } from '../headline';
import type { Exercise } from '../records';
import { countReps, lossLevel } from '../velocityLoss';
import type { Plan } from './workout';

export type Targets = Pick<Plan, 'lossLimitPct' | 'targetReps' | 'zone'> &
  Pick<Exercise, 'headline'>;

type Lifted = Pick<
  RepFacts,
  'meanPropVelMs' | 'meanVelMs' | 'peakVelMs' | 'strayReason' | 'userChoice'
>;

/** What the lifter is told as a movement ends. */
export interface Call {
  cue: Cue;
  reachedTarget: boolean;
  /** The headline velocity. Null for a movement that does not count. */
  velocityMs: number | null;
}

/** Judged on the velocity as it is shown, so that sound and screen agree. */
export function isUnderZone(velocityMs: number, zone: Plan['zone']): boolean {
  return zone !== null && Number(formatVelocity(velocityMs)) < zone.minMs;
}

/**
 * The call for a set's newest movement. `settled` says of each movement whether it is clear that
 * it is, or is not, a stray: only those that are can cause a warning or the stop tone.
 */
export function callFor(
  movements: readonly Lifted[],
  settled: readonly boolean[],
  targets: Targets,
): Call {
  const reps = movements.map((movement, place) => ({
    ...movement,
    discarded: isDiscarded(movement),
    certain: settled[place] === true || movement.userChoice === 'keep',
  }));
  const counted = countReps(reps);
  const newest = counted.at(-1);
  if (!newest || newest.rep !== reps.at(-1))
    return { cue: 'single', reachedTarget: false, velocityMs: null };

  const velocityMs = newest.rep[HEADLINES[targets.headline].ofRep];
  const call = { reachedTarget: newest.number === targets.targetReps, velocityMs };
  const sure = countReps(reps.filter(({ certain }) => certain)).at(-1);
  if (sure?.rep !== newest.rep) return { ...call, cue: 'single' };

  const level = lossLevel(sure.lossPct, targets.lossLimitPct);
  if (level === 'limit') return { ...call, cue: 'long' };
  if (level === 'near') return { ...call, cue: 'double' };
  return { ...call, cue: isUnderZone(velocityMs, targets.zone) ? 'low' : 'single' };
}
