import type { AthleteDraft, ExerciseDraft, Logbook, SessionFacts } from '@/data/api';
import type { RepFacts, SetFacts } from '@/domain/deriveSet';
import type { Athlete, Exercise, Trace } from '@/domain/records';
import { METHOD_VERSION } from '@/kinematics';
import { measuredLift, plausibleLift, type Lift } from './seedLifts';

interface SeedSet {
  loadKg: number;
  /** Each repetition's mean propulsive velocity. */
  mpvs: readonly number[];
  /** Places in `mpvs`, from 0, of repetitions that the user discarded. */
  discarded?: readonly number[];
  /** And of those that the app judged too short, or that have missing frames. */
  strays?: readonly number[];
  gaps?: readonly number[];
  targetReps?: number;
}

interface SeedSession extends Partial<
  Pick<SessionFacts, 'startedAt' | 'mode' | 'lossLimitPct' | 'zone'>
> {
  athlete: string;
  exercise: string;
  notes?: string;
  unfinished?: boolean;
  sets: readonly SeedSet[];
}

/** Plain JSON. A session that names an unknown athlete (80 kg) or exercise adds it. */
export interface SeedPlan {
  athletes?: readonly (Partial<AthleteDraft> & { name: string; archived?: boolean })[];
  exercises?: readonly (Partial<ExerciseDraft> & { name: string })[];
  /** Without `startedAt` they are an hour apart, in order, and the last began an hour ago. */
  sessions?: readonly SeedSession[];
  /** Simulates each lift and measures it, so it has samples and a velocity close to the one given. */
  traces?: boolean;
}

export interface Seeded {
  /** Ids by name. */
  athletes: Record<string, string>;
  exercises: Record<string, string>;
  sessions: { id: string; sets: { id: string; reps: string[] }[] }[];
}

const HOUR_MS = 3_600_000;
const SET_MS = 180_000;
const REP_MS = 5000;
const ATHLETE = { bodyMassKg: 80, birthYear: null, notes: '', groups: [] };
const EXERCISE = { mvtMs: 0.3, includeBodyMass: false, headline: 'propulsive' } as const;

const after = (instant: string, ms: number): string =>
  new Date(Date.parse(instant) + ms).toISOString();
const idsByName = (named: Map<string, { id: string }>): Record<string, string> =>
  Object.fromEntries([...named].map(([name, { id }]) => [name, id]));

/** Stores finished sessions through the logbook's own interface. */
export function seedLogbook(
  logbook: Logbook,
  plan: SeedPlan,
  liftOf: (mpv: number, exercise: string) => Lift = (mpv) =>
    plan.traces ? measuredLift(mpv, 1) : plausibleLift(mpv),
): Seeded {
  const { recording } = logbook;
  const athletes = new Map<string, Athlete>(logbook.athletes.list().map((one) => [one.name, one]));
  const exercises = new Map<string, Exercise>(
    logbook.exercises.list().map((one) => [one.name, one]),
  );

  for (const { archived, ...draft } of plan.athletes ?? []) {
    const athlete = logbook.athletes.add({ ...ATHLETE, ...draft });
    logbook.athletes.update(athlete.id, { archived });
    athletes.set(athlete.name, athlete);
  }
  for (const draft of plan.exercises ?? []) {
    exercises.set(draft.name, logbook.exercises.add({ ...EXERCISE, ...draft }));
  }

  function seedSet(
    session: SessionFacts,
    planned: SeedSet,
    place: number,
  ): Seeded['sessions'][0]['sets'][0] {
    const exercise = logbook.exercises.get(session.exerciseId)!;
    const set: SetFacts = {
      id: recording.newId(session.startedAt),
      sessionId: session.id,
      loadKg: planned.loadKg,
      bodyMassKg: logbook.athletes.get(session.athleteId)!.bodyMassKg,
      includeBodyMass: exercise.includeBodyMass,
      targetReps: planned.targetReps ?? null,
      startedAt: after(session.startedAt, place * SET_MS),
      endedAt: null,
      methodVersion: METHOD_VERSION,
      sampleRateHz: 100,
    };
    const traces = new Map<string, Trace>();
    const reps = planned.mpvs.map((mpv, at): RepFacts => {
      const id = recording.newId(session.startedAt);
      const { trace, ...figures } = liftOf(mpv, exercise.name);
      if (trace) traces.set(id, trace);
      return {
        ...figures,
        id,
        setId: set.id,
        recordedAt: after(set.startedAt, (at + 1) * REP_MS),
        hasGap: planned.gaps?.includes(at) ?? false,
        strayReason: planned.strays?.includes(at) ? 'short' : null,
        userChoice: planned.discarded?.includes(at) ? 'discard' : null,
      };
    });
    recording.saveReps(session, set, reps, traces);
    recording.endSet(set.id, after(set.startedAt, (reps.length + 1) * REP_MS));
    return { id: set.id, reps: reps.map(({ id }) => id) };
  }

  const now = Date.now();
  const sessions = (plan.sessions ?? []).map((planned, place, all) => {
    const {
      athlete,
      exercise,
      notes = '',
      sets,
      unfinished,
      startedAt: given,
      ...choices
    } = planned;
    if (!athletes.has(athlete))
      athletes.set(athlete, logbook.athletes.add({ ...ATHLETE, name: athlete }));
    if (!exercises.has(exercise))
      exercises.set(exercise, logbook.exercises.add({ ...EXERCISE, name: exercise }));
    const startedAt = new Date(given ?? now - (all.length - place) * HOUR_MS).toISOString();
    const session: SessionFacts = {
      id: recording.newId(startedAt),
      athleteId: athletes.get(athlete)!.id,
      exerciseId: exercises.get(exercise)!.id,
      startedAt,
      mode: 'auto',
      lossLimitPct: 20,
      restSec: 120,
      zone: null,
      ...choices,
    };
    const seeded = sets.map((set, at) => seedSet(session, set, at));
    if (!unfinished) recording.finishSession(session.id, after(startedAt, sets.length * SET_MS));
    logbook.sessions.saveNotes(session.id, notes);
    return { id: session.id, sets: seeded };
  });

  return { athletes: idsByName(athletes), exercises: idsByName(exercises), sessions };
}
