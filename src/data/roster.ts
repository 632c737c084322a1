import type { Logbook } from './api';
import { edit, removeOne, save } from './edits';
import { SHELF, shortId } from './store/layout';
import type { Store } from './store/store';
import { removeAthlete } from './sweeper';
import type { RecordOf } from '@/domain/records';
import { foldText } from '@/domain/search';

function listByName<K extends 'athletes' | 'exercises'>(
  { records }: Store,
  kind: K,
): () => RecordOf[K][] {
  // Hermes hands localeCompare and normalize to the platform, so each name is folded only once.
  const sortKeys = new WeakMap<object, string>();
  return () => {
    const keyed = new Map<string, RecordOf[K]>();
    for (const id of records.ids(kind, SHELF.roster)) {
      const record = records.live(kind, id);
      if (!record) continue;
      if (!sortKeys.has(record)) sortKeys.set(record, `${foldText(record.name)}\0${id}`);
      keyed.set(sortKeys.get(record)!, record);
    }
    return [...keyed.keys()].sort().map((key) => keyed.get(key)!);
  };
}

function identity({ randomId, now }: Store): { id: string; createdAt: string } {
  return { id: shortId(randomId()), createdAt: new Date(now()).toISOString() };
}

export function createAthletes(store: Store): Logbook['athletes'] {
  const { records, calendar, disk } = store;
  const byName = listByName(store, 'athletes');
  const add: Logbook['athletes']['add'] = (draft) =>
    save(store, 'athletes', { ...draft, ...identity(store), archived: false });

  return {
    list: () =>
      byName().map((athlete) => ({
        ...athlete,
        lastSessionAt: calendar.lastSessionAt(athlete.id),
      })),
    get: (id) => records.live('athletes', id),
    exerciseIds: calendar.exerciseIds,
    add,
    addMany: (drafts) => disk.transact(() => drafts.forEach(add)),
    update: (id, change) => edit(store, 'athletes', id, change),
    remove: (id) => removeAthlete(store, id),
  };
}

export function createExercises(store: Store): Logbook['exercises'] {
  const { records, calendar, disk } = store;
  return {
    list: listByName(store, 'exercises'),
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
