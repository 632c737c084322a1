import { useLogbook } from '../useLogbook';
import type { Logbook } from '@/data/api';
import type { Exercise, LiftSet } from '@/domain/records';
import { ownFinishedSets, type Lifter, type Workout } from '@/domain/training/workout';

export interface Turn extends Lifter {
  name: string;
  /** Their finished sets of this workout. */
  sets: LiftSet[];
}

/** A workout with the names and sets that its screens show. */
interface LineUp {
  exerciseName: string;
  headline: Exercise['headline'];
  turns: [Turn, ...Turn[]];
}

function lineUpOf(logbook: Logbook, workout: Workout): LineUp {
  const turnOf = (lifter: Lifter): Turn => {
    const stored = lifter.session && logbook.sessions.get(lifter.session.id);
    return {
      ...lifter,
      name: logbook.athletes.get(lifter.athleteId)?.name ?? '',
      sets: ownFinishedSets(workout, stored?.sets ?? []),
    };
  };
  const exercise = logbook.exercises.get(workout.plan.exerciseId);
  const [first, ...others] = workout.lifters;
  return {
    exerciseName: exercise?.name ?? '',
    headline: exercise?.headline ?? 'propulsive',
    turns: [turnOf(first), ...others.map(turnOf)],
  };
}

export function useLineUp(workout: Workout): LineUp {
  return useLogbook((logbook) => lineUpOf(logbook, workout));
}
