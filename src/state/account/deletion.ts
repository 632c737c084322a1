import type { AccountNeeds } from './accountState';
import { StorageFull } from '@/data/api';
import type { Pace } from '@/data/sync/api';
import type { Cloud } from '@/ports/cloud';

/** Brings down what only the cloud has, so that the phone's copy is whole without it. */
export async function downloadRest(
  { logbook, store }: AccountNeeds,
  cloud: Cloud,
  withSamples: boolean,
  pace: Pace,
): Promise<void> {
  const { sync } = logbook;
  await sync.pull(cloud, pace);
  const repIds = withSamples ? await sync.cloudOnlySamples(pace) : [];
  await sync.fetchSamples(cloud, repIds, pace, (done) =>
    store.setState({ deletion: { step: 'downloading', done, total: repIds.length } }),
  );
  // What waits in memory would go with the app, and the cloud's copy is about to go too.
  logbook.retryUnsaved();
  if (logbook.health().unsavedWrites > 0) throw new StorageFull();
}

/** Deletes the account, or goes on with a deletion that any phone began. The records stay here. */
export async function removeAccount(
  { backend: { accounts }, logbook, store }: AccountNeeds,
  userId: string,
  pace: Pace,
): Promise<void> {
  for (let removed = 0, done = false; !done;) {
    await pace();
    store.setState({ deletion: { step: 'removing', done: removed } });
    const share = await accounts.deleteSome(userId);
    removed += share.removed;
    done = share.done;
  }
  await logbook.sync.forgetAccount(pace);
  store.setState({ ended: 'deleted' });
  await accounts.signOut();
}
