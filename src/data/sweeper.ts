import { removeOne, removeSession } from './edits';
import { SHELF } from './store/layout';
import type { Store } from './store/store';

/*
 * Deleting years of sessions takes seconds. So only the athlete goes at once, which hides them, and
 * they follow one at a time. The list is stored, so a launch goes on where a kill left off.
 */
const SWEEPING = 'sweeping/';

/** Removes one session of a deleted athlete. Returns false when there was nothing to do. */
export function sweepOne(store: Store): boolean {
  const { disk, calendar, changes } = store;
  const [athleteId] = disk.keys(SHELF.journal, SWEEPING);
  if (!athleteId) return false;
  const [session] = calendar.sessions({ athleteId });
  if (session) changes.quietly(() => disk.transact(() => removeSession(store, session.id)));
  else disk.write(SHELF.journal, SWEEPING + athleteId, null);
  return true;
}

export function sweepInBackground(store: Store): void {
  if (store.disk.keys(SHELF.journal, SWEEPING).length === 0) return;
  store.defer(() => {
    sweepOne(store);
    sweepInBackground(store);
  });
}

export function removeAthlete(store: Store, id: string): void {
  if (!store.records.live('athletes', id)) return;
  store.disk.transact(() => {
    removeOne(store, 'athletes', id);
    store.disk.write(SHELF.journal, SWEEPING + id, '1');
  });
  sweepInBackground(store);
}
