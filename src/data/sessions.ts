import type { Logbook } from './api';
import { edit, removeSession } from './edits';
import { shownSetsOf } from './figures';
import type { Store } from './store/store';
import type { Session, SessionWithSets } from '@/domain/records';

export function createSessions(store: Store): Logbook['sessions'] {
  const { records, calendar, disk } = store;

  /** Sync brings a session in parts. It is shown once it has an athlete, an exercise and a set. */
  function whole(session: Session | null): SessionWithSets | null {
    if (!session || !records.live('athletes', session.athleteId)) return null;
    if (!records.live('exercises', session.exerciseId)) return null;
    const sets = shownSetsOf(store, session.id);
    return sets.length > 0 ? { session, sets } : null;
  }

  const get = (id: string): SessionWithSets | null => whole(records.live('sessions', id));

  return {
    get,
    *scan(filter = {}) {
      for (const { id } of calendar.sessions(filter)) {
        const found = get(id);
        if (found) yield found;
      }
    },
    athleteIds(filter) {
      const ids = new Set([...calendar.sessions(filter)].map(({ athleteId }) => athleteId));
      return [...ids].filter((id) => records.live('athletes', id));
    },
    unfinished: () => store.unfinished.ids().flatMap((id) => get(id)?.session ?? []),
    digest: store.digests.of,
    saveNotes: (id, notes) => edit(store, 'sessions', id, { notes }),
    remove(id) {
      if (records.live('sessions', id)) disk.transact(() => removeSession(store, id));
    },
  };
}
