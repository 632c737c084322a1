import type { Logbook } from './api';
import { edit, removeOne, removeSession, save } from './edits';
import { SHELF, shortId } from './store/layout';
import type { Store } from './store/store';
import type { RecordOf } from '@/domain/records';
import { foldText } from '@/domain/search';

function byName<K extends 'athletes' | 'exercises'>({ records }: Store, kind: K): RecordOf[K][] {
  // Sorting plain keys is many times quicker on Hermes than calling localeCompare.
  const keyed = new Map<string, RecordOf[K]>();
  for (const id of records.ids(kind, SHELF.roster)) {
    const record = records.live(kind, id);
    if (record) keyed.set(`${foldText(record.name)}\0${id}`, record);
  }
  return [...keyed.keys()].sort().map((key) => keyed.get(key)!);
}

function identity({ randomId, now }: Store): { id: string; createdAt: string } {
  return { id: shortId(randomId()), createdAt: new Date(now()).toISOString() };
}

export function createAthletes(store: Store): Logbook['athletes'] {
  const { records, calendar, disk } = store;
  const add: Logbook['athletes']['add'] = (draft) =>
    save(store, 'athletes', { ...draft, ...identity(store), archived: false });

  return {
    list: () =>
      byName(store, 'athletes').map((athlete) => ({
        ...athlete,
        lastSessionAt: calendar.lastSessionAt(athlete.id),
      })),
    get: (id) => records.live('athletes', id),
    exerciseIds: calendar.exerciseIds,
    add,
    addMany: (drafts) => disk.transact(() => drafts.forEach(add)),
    update: (id, change) => edit(store, 'athletes', id, change),
    remove: (athleteId) =>
      disk.transact(() => {
        // From the oldest, so that the last session's date is looked for only once.
        const sessions = [...calendar.sessions({ athleteId })].reverse();
        for (const { id } of sessions) removeSession(store, id);
        removeOne(store, 'athletes', athleteId);
      }),
  };
}

export function createExercises(store: Store): Logbook['exercises'] {
  const { records, calendar, disk } = store;
  return {
    list: () => byName(store, 'exercises'),
    get: (id) => records.live('exercises', id),
    add: (draft) => save(store, 'exercises', { ...draft, ...identity(store), retired: false }),
    update: (id, change) => edit(store, 'exercises', id, change),
    remove: (id) =>
      disk.transact(() => {
        if (calendar.sessions({ exerciseId: id }).next().done) removeOne(store, 'exercises', id);
        else edit(store, 'exercises', id, { retired: true });
      }),
  };
}
