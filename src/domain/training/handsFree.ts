import type { Repetition, Settings } from '../records';
import type { Workout } from './workout';
import { looksLikeRepetition } from '@/kinematics';

/** Long enough for a breath between repetitions, and too short for two lifters to change places. */
const UNCLAIMED_STILLNESS_SEC = 12;
/** An unrack and a walk-out make two movements at most, so a set with more holds a repetition. */
const MOST_MOVEMENTS_BEFORE_LIFTING = 2;

/**
 * For how many ms the bar must be still before the set in progress ends by itself, or Infinity.
 * An unclaimed set always does, so that two uncalled lifters never share one.
 */
export function stillnessToEndMs(
  workout: Workout,
  reps: readonly Repetition[],
  historyRangeM: number | null,
  { autoEndSet, autoEndSec }: Pick<Settings, 'autoEndSet' | 'autoEndSec'>,
): number {
  if (!workout.set || workout.plan.mode !== 'auto') return Infinity;
  const counted = reps.filter((rep) => !rep.discarded);
  const hasLifted =
    counted.length > MOST_MOVEMENTS_BEFORE_LIFTING ||
    counted.some((rep) => looksLikeRepetition(rep, historyRangeM));
  if (!hasLifted) return Infinity;
  if (autoEndSet) return autoEndSec * 1000;
  return workout.unclaimedSetIds.includes(workout.set.id)
    ? UNCLAIMED_STILLNESS_SEC * 1000
    : Infinity;
}
