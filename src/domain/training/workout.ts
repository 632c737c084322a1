import { z } from 'zod';
import { liftSetSchema, sessionSchema, type LiftSet, type Session } from '../records';

/** After a longer break, lifting belongs to another visit to the gym, and so to a new session. */
export const SAME_VISIT_MS = 3 * 60 * 60 * 1000;

const planSchema = sessionSchema
  .pick({ exerciseId: true, mode: true, lossLimitPct: true, restSec: true, zone: true })
  .extend({ targetReps: liftSetSchema.shape.targetReps });

const begun = sessionSchema.pick({ id: true, startedAt: true });

const lifterSchema = z.object({
  athleteId: z.string(),
  loadKg: liftSetSchema.shape.loadKg,
  /** Null until their first set. */
  session: begun.nullable(),
  /** Wall-clock ms at which their last set ended. */
  restingSince: z.number().nullable(),
});

/** One athlete or several taking turns on one exercise. Each gets an ordinary session. */
export const workoutSchema = z.object({
  plan: planSchema,
  /** In the order of their turns: the first is lifting, or is next. */
  lifters: z.tuple([lifterSchema], lifterSchema),
  /** The first lifter's set in progress. Null during rest. */
  set: begun.nullable(),
  /** Sets lifted before anyone was called. They stay with whoever was next until claimed. */
  unclaimedSetIds: z.array(z.string()),
  /** Sessions of athletes who have left, and of earlier visits. */
  pastSessionIds: z.array(z.string()),
});

export type Plan = z.infer<typeof planSchema>;
export type Lifter = z.infer<typeof lifterSchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type Entrant = Pick<Lifter, 'athleteId' | 'loadKg'>;

const toLifter = (entrant: Entrant): Lifter => ({ ...entrant, session: null, restingSince: null });

function queueOf([first, ...others]: readonly Lifter[]): Workout['lifters'] {
  if (!first) throw new Error('A workout needs at least one lifter.');
  return [first, ...others];
}

export function planWorkout(plan: Plan, entrants: readonly Entrant[]): Workout {
  const lifters = queueOf(entrants.map(toLifter));
  return { plan, lifters, set: null, unclaimedSetIds: [], pastSessionIds: [] };
}

/** Latecomers go to the back of the queue. */
export function withEntrants(workout: Workout, entrants: readonly Entrant[]): Workout {
  const present = new Set(workout.lifters.map(({ athleteId }) => athleteId));
  const arrivals = entrants.filter(({ athleteId }) => !present.has(athleteId)).map(toLifter);
  return { ...workout, lifters: [...workout.lifters, ...arrivals] };
}

export function withoutLifter(workout: Workout, athleteId: string): Workout {
  const leavers = workout.lifters.filter((lifter) => lifter.athleteId === athleteId);
  return {
    ...workout,
    lifters: queueOf(workout.lifters.filter((lifter) => !leavers.includes(lifter))),
    pastSessionIds: [...workout.pastSessionIds, ...sessionIdsOf(leavers)],
  };
}

export function withLifter(workout: Workout, athleteId: string, change: Partial<Lifter>): Workout {
  const lifters = workout.lifters.map((lifter) =>
    lifter.athleteId === athleteId ? { ...lifter, ...change } : lifter,
  );
  return { ...workout, lifters: queueOf(lifters) };
}

/** Puts a lifter at a place in the queue, counted from 0. */
export function withTurn(workout: Workout, athleteId: string, place: number): Workout {
  const lifters = workout.lifters.filter((lifter) => lifter.athleteId !== athleteId);
  lifters.splice(place, 0, ...workout.lifters.filter((lifter) => lifter.athleteId === athleteId));
  return { ...workout, lifters: queueOf(lifters) };
}

/** After a set, its lifter's rest begins and they go to the back of the queue. */
export function afterSet(workout: Workout, athleteId: string, endedAtMs: number): Workout {
  const resting = withLifter(workout, athleteId, { restingSince: endedAtMs });
  return withTurn(resting, athleteId, workout.lifters.length);
}

/** A set in which nothing counted costs nobody their turn, and does not interrupt a rest. */
export function afterEmptySet(workout: Workout, endedAtMs: number): Workout {
  const [{ athleteId, restingSince }, ...waiting] = workout.lifters;
  return waiting.length > 0 ? workout : afterSet(workout, athleteId, restingSince ?? endedAtMs);
}

export function isFromEarlierVisit({ set, lifters }: Workout, nowMs: number): boolean {
  const times = [
    ...[set, ...lifters.map(({ session }) => session)].flatMap((one) =>
      one ? Date.parse(one.startedAt) : [],
    ),
    ...lifters.flatMap(({ restingSince }) => restingSince ?? []),
  ];
  return times.length > 0 && nowMs - Math.max(...times) > SAME_VISIT_MS;
}

/** Of finished sessions, those of the latest visit. */
export function ofLastVisit(sessions: readonly Session[]): Session[] {
  const lastStartMs = Math.max(...sessions.map(({ startedAt }) => Date.parse(startedAt)));
  return sessions.filter(
    ({ startedAt, endedAt }) => lastStartMs - Date.parse(endedAt ?? startedAt) <= SAME_VISIT_MS,
  );
}

/** The same plan, queue and loads, with everyone rested and yet to begin a session. */
export function forNewVisit(workout: Workout): Workout {
  return {
    ...workout,
    lifters: queueOf(workout.lifters.map(toLifter)),
    set: null,
    pastSessionIds: [...workout.pastSessionIds, ...sessionIdsOf(workout.lifters)],
  };
}

export function sessionIdsOf(lifters: readonly Lifter[]): string[] {
  return lifters.flatMap(({ session }) => session?.id ?? []);
}

/** A lifter's stored sets, without the one in progress and any that may be someone else's. */
export function ownFinishedSets(workout: Workout, sets: readonly LiftSet[]): LiftSet[] {
  return sets.filter(({ id }) => id !== workout.set?.id && !workout.unclaimedSetIds.includes(id));
}

/** When the next lifter's rest is over. Null during a set, and for one who has yet to lift. */
export function restEndsAt({ set, lifters: [next], plan }: Workout): number | null {
  return set || next.restingSince === null ? null : next.restingSince + plan.restSec * 1000;
}

export function secondsRested(restingSince: number, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - restingSince) / 1000));
}
