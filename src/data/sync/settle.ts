import { bringBack, removeOne } from '../edits';
import { rederive, renumber } from '../figures';
import { clearIfEmpty, movesOf } from '../placing';
import { CHILDREN_FIRST, parentsOf, type Ref } from '../store/kinds';
import { SHELF } from '../store/layout';
import type { Store } from '../store/store';
import { inSlices, type Job } from './job';

/** Whether a live repetition hangs from this record. */
function isNeeded(store: Store, { kind, id }: Ref): boolean {
  const { records, calendar } = store;
  if (kind === 'reps') return false;
  if (kind === 'sets') return records.liveChildren('reps', id).length > 0;
  if (kind === 'sessions') {
    return records
      .liveChildren('sets', id)
      .some((set) => isNeeded(store, { kind: 'sets', id: set.id }));
  }
  for (const session of calendar.sessions({
    [kind === 'athletes' ? 'athleteId' : 'exerciseId']: id,
  })) {
    if (isNeeded(store, { kind: 'sessions', id: session.id })) return true;
  }
  return false;
}

function settleOne(store: Store, ref: Ref): void {
  const { records, unsent, unsettled } = store;
  const { kind, id } = ref;
  const entry = records.entry(kind, id);
  unsettled.mark(ref, false);
  if (!entry) return;

  if (!entry.record.deleted) {
    if (kind === 'sessions') clearIfEmpty(store, id);
    if (kind === 'sets' && !isNeeded(store, ref)) removeOne(store, kind, id);
  } else if (!isNeeded(store, ref)) {
    if (!unsent.has(ref)) store.purge(ref);
  } else if (kind !== 'sets' || movesOf(store, id) === entry.moves) {
    // Otherwise its repetitions have been moved, and the set's new place has yet to arrive.
    bringBack(store, kind, entry);
  }

  if (entry.record.deleted === !records.live(kind, id)) return;
  for (const parent of parentsOf(entry.record)) unsettled.mark(parent);
  if (!('sessionId' in entry.record)) return;
  rederive(store, id);
  renumber(store, entry.record.sessionId);
}

/**
 * After a whole pull: a deleted record that a live repetition needs comes back, any other is purged
 * once the cloud has its marker, and a set or session that has lost its last child is deleted.
 */
export async function settle(job: Job): Promise<void> {
  const { store } = job;
  for (const shelf of [...store.unsettled.days(), SHELF.roster]) {
    for (const kind of CHILDREN_FIRST) {
      const refs = store.unsettled.on(shelf).filter((ref) => ref.kind === kind);
      await inSlices(job, refs, (slice) => slice.forEach((ref) => settleOne(store, ref)));
    }
  }
}
