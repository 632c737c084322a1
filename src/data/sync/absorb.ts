import { alters, type amend } from '../edits';
import { rederive, renumber } from '../figures';
import type { Entry } from '../store/entry';
import { parentsOf, type Ref } from '../store/kinds';
import { SHELF } from '../store/layout';
import type { Store } from '../store/store';
import { readDocument, type Remote } from './documents';
import { merge } from './merge';
import { samplesToSend } from './rawSamples';
import type { Kind, RecordOf } from '@/domain/records';
import type { FoundDocument } from '@/ports/cloud';

const UNREADABLE = 'unreadable/';
const unreadableKey = ({ kind, id }: Ref): string => `${UNREADABLE}${kind}/${id}`;

export const isUnreadable = ({ disk }: Store, ref: Ref): boolean =>
  disk.text(SHELF.sync, unreadableKey(ref)) !== undefined;
export const countUnreadable = ({ disk }: Store): number =>
  disk.keys(SHELF.sync, UNREADABLE).length;

/** Every phone works the figures out again after a merge, so the result need not be sent. */
const keepToPhone: typeof amend = (store, kind, id, change) => {
  const entry = store.records.entry(kind, id)!;
  if (!alters(entry.record, change)) return;
  store.put(kind, { ...entry, record: { ...entry.record, ...change } });
};

/** Returns the record as it was and as it is now, if it changed. */
function absorbOne(store: Store, ref: Ref, remote: Remote): RecordOf[Kind][] {
  const local = store.records.entry(ref.kind, ref.id);
  if (local ? local.revision === remote.revision : remote.record.deleted) return [];
  const { entry, ahead } = local
    ? merge(ref.kind, local, remote, store.unsent.has(ref))
    : { entry: remote as Entry, ahead: false };
  store.put(ref.kind, entry);
  store.unsent.mark(ref, ahead || samplesToSend(store, ref) !== null);
  store.refused.mark(ref, false);
  if (entry.record.deleted) store.unsettled.mark(ref);
  return local ? [local.record, entry.record] : [entry.record];
}

function flagIfUnsettled(store: Store, parent: Ref, childKind: Kind): void {
  const record = store.records.entry(parent.kind, parent.id)?.record;
  if (!record) return;
  const emptied =
    childKind !== 'sessions' && store.records.liveChildren(childKind, parent.id).length === 0;
  if (record.deleted || emptied) store.unsettled.mark(parent);
}

/** Merges documents of one kind into the phone, and brings the figures in line. */
export function absorb(store: Store, kind: Kind, documents: readonly FoundDocument[]): void {
  const changed = documents.flatMap((found) => {
    const ref = { kind, id: found.id };
    const remote = readDocument(kind, found);
    if (isUnreadable(store, ref) !== !remote) {
      store.disk.write(SHELF.sync, unreadableKey(ref), remote ? null : '1');
      if (!remote) store.faults.report(new Error(`A document in ${kind} is unreadable.`), 'sync');
    }
    return remote ? absorbOne(store, ref, remote) : [];
  });

  const parents = new Map(changed.flatMap(parentsOf).map((parent) => [parent.id, parent]));
  for (const parent of parents.values()) {
    flagIfUnsettled(store, parent, kind);
    if (kind === 'reps') rederive(store, parent.id, keepToPhone);
    if (kind === 'sets') renumber(store, parent.id, keepToPhone);
  }
  for (const id of new Set(changed.map((record) => record.id))) {
    if (kind === 'sets') rederive(store, id, keepToPhone);
    if (kind !== 'sessions') continue;
    for (const set of store.records.liveChildren('sets', id)) rederive(store, set.id, keepToPhone);
  }
}
