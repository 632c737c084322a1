import type { Logbook } from './api';
import { amend, edit, removeSet, save } from './edits';
import { rederive, renumber, repsOf, setsOf } from './figures';
import { afterSetLeft, countMove, movesOf } from './placing';
import { datedId, dayOf, monthOf } from './store/layout';
import type { Store } from './store/store';
import { bodyMassAfterMove } from '@/domain/movedSet';
import { LIMITS, type LiftSet, type Session } from '@/domain/records';
import { SAME_VISIT_MS } from '@/domain/training/workout';

type Lifter = Pick<Session, 'athleteId' | 'exerciseId'>;

export function createSets(store: Store): Logbook['sets'] {
  const { records, disk } = store;
  const idBeside = (id: string): string => datedId(dayOf(id), store.randomId());

  function change(id: string, work: (set: LiftSet) => void): void {
    const set = records.live('sets', id);
    if (set) disk.transact(() => work(set));
  }

  /** The lifter's session of that day that began nearest to the set, or else a new one. */
  function sessionFor(to: Lifter, set: LiftSet, from: Session): Session {
    // A session's notes go along with its last set.
    const notes = setsOf(store, from.id).length === 1 ? from.notes : '';
    const joined = (session: Session): string =>
      [session.notes, notes].filter(Boolean).join('\n\n');
    const distance = ({ startedAt }: Session): number =>
      Math.abs(Date.parse(startedAt) - Date.parse(set.startedAt));
    const [nearest] = records
      .childIds('sessions', to.athleteId, monthOf(from.id))
      .filter((id) => dayOf(id) === dayOf(from.id))
      .flatMap((id) => records.live('sessions', id) ?? [])
      .filter(({ exerciseId, mode }) => exerciseId === to.exerciseId && mode === from.mode)
      .filter((session) => distance(session) <= SAME_VISIT_MS)
      .filter((session) => joined(session).length <= LIMITS.notesLength.max)
      .sort((a, b) => distance(a) - distance(b));
    if (nearest) {
      edit(store, 'sessions', nearest.id, { notes: joined(nearest) });
      return nearest;
    }
    const endedAt = from.endedAt ?? set.endedAt ?? set.startedAt;
    const id = idBeside(from.id);
    return save(store, 'sessions', { ...from, ...to, id, notes, state: 'finished', endedAt });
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
        const [setId, moves] = [idBeside(id), movesOf(store, id)];
        save(store, 'sets', { ...set, id: setId, startedAt: reps[at]!.recordedAt });
        for (const rep of reps.slice(at)) amend(store, 'reps', rep.id, { setId });
        store.put('sets', { ...records.entry('sets', setId)!, moves });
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
        if (!set.endedAt && from.state === 'active' && !store.unfinished.has(from.id)) {
          throw new Error('This set is still being recorded on another phone.');
        }

        const sessionId = sessionFor(to, set, from).id;
        edit(store, 'sets', id, {
          sessionId,
          ...bodyMassAfterMove(set, from, { athlete, exercise }),
        });
        countMove(store, id);
        rederive(store, id);
        renumber(store, sessionId);
        afterSetLeft(store, from.id);
        return sessionId;
      }),

    remove: (id) =>
      change(id, ({ sessionId }) => {
        removeSet(store, id);
        afterSetLeft(store, sessionId);
      }),
  };
}

export function createReps(store: Store): Logbook['reps'] {
  const { records, disk, samples } = store;
  return {
    get: (id) => records.live('reps', id),
    trace: (id) => records.live('reps', id) && samples.trace(id),
    choose: (id, userChoice) =>
      disk.transact(() => {
        const rep = records.live('reps', id);
        if (!rep) return;
        edit(store, 'reps', id, { userChoice });
        rederive(store, rep.setId);
      }),
  };
}
