import { OWNER_KEY, ownerOf } from '../edits';
import { PARENTS_FIRST, type Ref } from '../store/kinds';
import { SHELF } from '../store/layout';
import type { Store } from '../store/store';
import { inSlices, type Job } from './job';
import { settle } from './settle';

/** Present until every record has been listed as unsent to a new account. */
const LISTING = 'listing';

const refsOn = ({ records }: Store, shelf: string): Ref[] =>
  PARENTS_FIRST.flatMap((kind) => records.ids(kind, shelf).map((id) => ({ kind, id })));

export function heldByAnother(store: Store, uid: string): boolean {
  return (ownerOf(store) ?? uid) !== uid && refsOn(store, SHELF.roster).length > 0;
}

/** Gives a phone with no owner to this account, or goes on with that after a kill. */
export async function adopt(job: Job, uid: string): Promise<void> {
  const { store } = job;
  const { disk, records } = store;
  if (!ownerOf(store)) {
    disk.transact(() => {
      disk.write(SHELF.sync, OWNER_KEY, uid);
      disk.write(SHELF.sync, LISTING, '1');
    });
  }
  if (!disk.text(SHELF.sync, LISTING)) return;

  function list(ref: Ref): void {
    const entry = records.entry(ref.kind, ref.id);
    if (entry?.revision) store.put(ref.kind, { ...entry, revision: 0, sampleBytes: 0 });
    if (entry) store.unsent.mark(ref);
  }
  for (const shelf of disk.keys(SHELF.catalogue)) {
    await inSlices(job, refsOn(store, shelf), (slice) => slice.forEach(list));
  }
  disk.write(SHELF.sync, LISTING, null);
}

export async function forgetAccount(job: Job): Promise<void> {
  const { store } = job;
  const { disk, records, unsent, refused } = store;
  await settle(job);

  function purgeIfDeleted(ref: Ref): void {
    refused.mark(ref, false);
    if (records.entry(ref.kind, ref.id)?.record.deleted) store.purge(ref);
  }
  for (const shelf of [...unsent.days(), SHELF.roster]) {
    await inSlices(job, unsent.on(shelf), (slice) => slice.forEach(purgeIfDeleted));
  }
  disk.transact(() => {
    for (const key of disk.keys(SHELF.sync)) disk.write(SHELF.sync, key, null);
  });
}
