import type { Logbook } from './api';
import { edit, putLocal, removeOne, removeSet, save } from './edits';
import { rederive, renumber, repsOf, setsOf } from './figures';
import type { Ref } from './store/kinds';
import { datedId, dayOf, monthOf } from './store/layout';
import type { Store } from './store/store';
import { decodeTrace } from './store/traceCodec';
import type { LiftSet, Session } from '@/domain/records';

type Lifter = Pick<Session, 'athleteId' | 'exerciseId'>;

/** A moved set joins a session that began within this time of it. */
const SAME_VISIT_MS = 3 * 60 * 60 * 1000;

export function createSets(store: Store): Logbook['sets'] {
  const { records, disk } = store;
  const idBeside = (id: string): string => datedId(dayOf(id), store.randomId());

  function change(id: string, work: (set: LiftSet) => void): void {
    const set = records.live('sets', id);
    if (set) disk.transact(() => work(set));
  }

  function afterSetLeft(sessionId: string): void {
    if (setsOf(store, sessionId).length === 0) removeOne(store, 'sessions', sessionId);
    else renumber(store, sessionId);
  }

  const withReps = (setId: string): Ref[] => [
    { kind: 'sets', id: setId },
    ...repsOf(store, setId).map(({ id }): Ref => ({ kind: 'reps', id })),
  ];
  const movesOf = (setId: string): number =>
    Math.max(...withReps(setId).map(({ kind, id }) => records.entry(kind, id)!.moves));
  const setMoves = ({ kind, id }: Ref, moves: number): void =>
    putLocal(store, kind, { ...records.entry(kind, id)!, moves });

  /** The lifter's session of that day that began nearest to the set, or else a new one. */
  function sessionFor(to: Lifter, set: LiftSet, from: Session): Session {
    const distance = ({ startedAt }: Session): number =>
      Math.abs(Date.parse(startedAt) - Date.parse(set.startedAt));
    const [nearest] = (records.childIds('sessions', to.athleteId, monthOf(from.id)) ?? [])
      .filter((id) => dayOf(id) === dayOf(from.id))
      .flatMap((id) => records.live('sessions', id) ?? [])
      .filter(({ exerciseId, mode }) => exerciseId === to.exerciseId && mode === from.mode)
      .filter((session) => distance(session) <= SAME_VISIT_MS)
      .sort((a, b) => distance(a) - distance(b));
    if (nearest) return nearest;
    const endedAt = from.endedAt ?? set.endedAt ?? set.startedAt;
    const id = idBeside(from.id);
    return save(store, 'sessions', { ...from, ...to, id, notes: '', state: 'finished', endedAt });
  }

  return {
    get(id) {
      const set = records.live('sets', id);
      return set && { set, reps: repsOf(store, id) };
    },

    correct: (id, masses) =>
      change(id, () => {
        edit(store, 'sets', id, masses);
        rederive(store, id);
      }),

    split: (id, firstRepId) =>
      change(id, (set) => {
        const reps = repsOf(store, id);
        const at = reps.findIndex((rep) => rep.id === firstRepId);
        if (at < 1) return;
        const setId = idBeside(id);
        save(store, 'sets', { ...set, id: setId, startedAt: reps[at]!.recordedAt });
        setMoves({ kind: 'sets', id: setId }, movesOf(id));
        for (const rep of reps.slice(at)) edit(store, 'reps', rep.id, { setId });
        rederive(store, id);
        rederive(store, setId);
        renumber(store, set.sessionId);
      }),

    move: (id, to) =>
      disk.transact(() => {
        const set = records.live('sets', id);
        const from = set && records.live('sessions', set.sessionId);
        const athlete = records.live('athletes', to.athleteId);
        const exercise = records.live('exercises', to.exerciseId);
        if (!set || !from || !athlete || !exercise) {
          throw new Error('The set, athlete or exercise has been deleted.');
        }
        if (from.athleteId === athlete.id && from.exerciseId === exercise.id) return from.id;

        const sessionId = sessionFor(to, set, from).id;
        edit(store, 'sets', id, {
          sessionId,
          bodyMassKg: (from.athleteId === athlete.id ? set.bodyMassKg : null) ?? athlete.bodyMassKg,
          includeBodyMass: (from.exerciseId === exercise.id ? set : exercise).includeBodyMass,
        });
        const moves = movesOf(id) + 1;
        for (const ref of withReps(id)) setMoves(ref, moves);
        rederive(store, id);
        renumber(store, sessionId);
        afterSetLeft(from.id);
        return sessionId;
      }),

    remove: (id) =>
      change(id, ({ sessionId }) => {
        removeSet(store, id);
        afterSetLeft(sessionId);
      }),
  };
}

export function createReps(store: Store): Logbook['reps'] {
  const { records, disk, samples, faults } = store;
  return {
    get: (id) => records.live('reps', id),
    trace(id) {
      const coded = records.live('reps', id) && samples.get(id);
      if (!coded) return null;
      const trace = decodeTrace(coded);
      if (!trace) faults.report(new Error(`Could not read the samples of ${id}.`), 'storage');
      return trace;
    },
    choose: (id, userChoice) =>
      disk.transact(() => {
        const rep = records.live('reps', id);
        if (!rep) return;
        edit(store, 'reps', id, { userChoice });
        rederive(store, rep.setId);
      }),
  };
}
