import type { Logbook, SessionFacts } from '@/data/api';
import type { SetFacts } from '@/domain/deriveSet';
import type { Targets } from '@/domain/training/repCue';
import { withLifter, withoutLifter, withTurn, type Workout } from '@/domain/training/workout';
import { METHOD_VERSION } from '@/kinematics';

/** Where the repetitions of the set in progress go, and what they are compared with. */
export interface OpenSet {
  session: SessionFacts;
  set: Omit<SetFacts, 'sampleRateHz'>;
  targets: Targets;
}

/** Calls a lifter to the bar for a new set, in their session if it is still open. */
export function withNewSet(
  logbook: Logbook,
  workout: Workout,
  athleteId: string,
  startedAt: string,
): Workout {
  const called = withTurn(workout, athleteId, 0);
  const earlier = called.lifters[0].session;
  const stillOpen = earlier && logbook.sessions.get(earlier.id)?.session.state === 'active';
  const session = stillOpen ? earlier : { id: logbook.recording.newId(startedAt), startedAt };
  return {
    ...withLifter(called, athleteId, { session }),
    set: { id: logbook.recording.newId(session.startedAt), startedAt },
  };
}

/** Opens a set for whoever is next. In a rotation, it waits to be claimed. */
export function withUncalledSet(logbook: Logbook, workout: Workout, startedAt: string): Workout {
  const started = withNewSet(logbook, workout, workout.lifters[0].athleteId, startedAt);
  const inDoubt = workout.lifters.length > 1 && started.set ? [started.set.id] : [];
  return { ...started, unclaimedSetIds: [...workout.unclaimedSetIds, ...inDoubt] };
}

export function openSetOf(
  logbook: Logbook,
  { plan, lifters: [lifter], set }: Workout,
): OpenSet | null {
  const athlete = logbook.athletes.get(lifter.athleteId);
  const exercise = logbook.exercises.get(plan.exerciseId);
  if (!set || !lifter.session || !athlete || !exercise) return null;
  const { targetReps, ...sessionPlan } = plan;
  return {
    session: { ...sessionPlan, ...lifter.session, athleteId: athlete.id },
    set: {
      ...set,
      sessionId: lifter.session.id,
      loadKg: lifter.loadKg,
      bodyMassKg: athlete.bodyMassKg,
      includeBodyMass: exercise.includeBodyMass,
      targetReps,
      endedAt: null,
      methodVersion: METHOD_VERSION,
    },
    targets: { ...plan, headline: exercise.headline },
  };
}

/** The workout without its deleted athletes. Null when its exercise or all of them are gone. */
export function withoutDeleted(logbook: Logbook, workout: Workout): Workout | null {
  if (!logbook.exercises.get(workout.plan.exerciseId)) return null;
  const gone = workout.lifters.find(({ athleteId }) => !logbook.athletes.get(athleteId));
  if (!gone) return workout;
  if (workout.lifters.length === 1) return null;
  const set = gone === workout.lifters[0] ? null : workout.set;
  return withoutDeleted(logbook, { ...withoutLifter(workout, gone.athleteId), set });
}
