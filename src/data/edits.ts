import { NEVER_SYNCED, type Entry } from './store/entry';
import { isRoster, parentsOf, type Ref } from './store/kinds';
import { SHELF } from './store/layout';
import type { Store } from './store/store';
import type { Kind, RecordOf } from '@/domain/records';

export const OWNER_KEY = 'owner';

type Unstamped<K extends Kind> = Omit<RecordOf[K], 'updatedAt' | 'deleted'> & { id: string };

/** The account that the phone's records belong to. With none, there is no cloud to tell. */
export const ownerOf = ({ disk }: Store): string | null => disk.text(SHELF.sync, OWNER_KEY) ?? null;

const justAfter = (instant: string): string => new Date(Date.parse(instant) + 1).toISOString();

/** Now, or later if need be: an edit outranks the version that it edits, whatever the clock says. */
function stampOver(store: Store, before: Entry | null): string {
  const now = new Date(store.now()).toISOString();
  return before && before.record.updatedAt >= now ? justAfter(before.record.updatedAt) : now;
}

/** Whether applying `change` would alter `record`. */
export function alters<T extends object>(record: T, change: Partial<T>): boolean {
  return (Object.keys(change) as (keyof T)[]).some(
    (key) =>
      change[key] !== record[key] && JSON.stringify(change[key]) !== JSON.stringify(record[key]),
  );
}

export function markUnsent(store: Store, ref: Ref): void {
  if (ownerOf(store)) store.unsent.mark(ref);
}

/** Stores a change made on this phone, for sync to send. */
export function putLocal<K extends Kind>(store: Store, kind: K, entry: Entry<K>): void {
  const { id } = entry.record;
  const before = store.records.entry(kind, id);
  const placed = before && alters(parentsOf(before.record), parentsOf(entry.record));
  store.put(kind, placed ? { ...entry, placedHere: true } : entry);
  markUnsent(store, { kind, id });
}

/** Stores a new record, or a new version of one. */
export function save<K extends Kind>(store: Store, kind: K, content: Unstamped<K>): RecordOf[K] {
  const before = store.records.entry(kind, content.id);
  const record = { ...content, updatedAt: stampOver(store, before), deleted: false } as RecordOf[K];
  store.disk.transact(() => putLocal(store, kind, { ...NEVER_SYNCED, ...before, record }));
  return record;
}

/** A person's edit. Does nothing if the record is gone or would stay the same. */
export function edit<K extends Kind>(
  store: Store,
  kind: K,
  id: string,
  change: Partial<RecordOf[K]>,
): void {
  const record = store.records.live(kind, id);
  const given = Object.fromEntries(
    Object.entries(change).filter(([, value]) => value !== undefined),
  );
  if (record && alters<object>(record, given)) save(store, kind, { ...record, ...given });
}

/** A change that keeps `updatedAt`, so that it cannot outrank a person's edit on another phone. */
export function amend<K extends Kind>(
  store: Store,
  kind: K,
  id: string,
  change: Partial<RecordOf[K]>,
): void {
  const entry = store.records.entry(kind, id);
  if (!entry || !alters(entry.record, change)) return;
  store.disk.transact(() =>
    putLocal(store, kind, { ...entry, record: { ...entry.record, ...change } }),
  );
}

/** Deletes one record: softly if a cloud has yet to hear of it, and otherwise for good. */
export function removeOne(store: Store, kind: Kind, id: string): void {
  const entry = store.records.entry(kind, id);
  if (!entry || entry.record.deleted) return;
  if (!ownerOf(store)) return store.purge({ kind, id });
  // Time decides a delete only on the roster. Other records keep the time of their last edit.
  const updatedAt = isRoster(kind) ? stampOver(store, entry) : entry.record.updatedAt;
  putLocal(store, kind, { ...entry, record: { ...entry.record, deleted: true, updatedAt } });
}

/** Outranks the delete and no later edit. An exercise comes back retired. */
export function bringBack(store: Store, kind: Kind, entry: Entry): void {
  const { record } = entry;
  const updatedAt = isRoster(kind) ? justAfter(record.updatedAt) : record.updatedAt;
  const retired = 'retired' in record && { retired: true };
  // The phone that was recording it may have purged it, and then would never finish it.
  const stranded = 'state' in record && !store.unfinished.has(record.id);
  const finished = stranded && {
    state: 'finished' as const,
    endedAt: record.endedAt ?? record.startedAt,
  };
  putLocal(store, kind, {
    ...entry,
    record: { ...record, ...retired, ...finished, deleted: false, updatedAt },
  });
}

/** Covers the set at the place where this phone sees it, though sync may be halfway through a move. */
export function removeSet(store: Store, id: string): void {
  const { moves } = store.records.entry('sets', id)!;
  for (const rep of store.records.liveChildren('reps', id)) {
    const entry = store.records.entry('reps', rep.id)!;
    if (entry.moves < moves) store.put('reps', { ...entry, moves });
    if (entry.moves <= moves || !ownerOf(store)) removeOne(store, 'reps', rep.id);
  }
  removeOne(store, 'sets', id);
}

export function removeSession(store: Store, id: string): void {
  for (const set of store.records.liveChildren('sets', id)) removeSet(store, set.id);
  removeOne(store, 'sessions', id);
}
