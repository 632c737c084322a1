import type { AccountNeeds } from './accountState';
import type { Pace } from '@/data/sync/api';
import type { Cloud } from '@/ports/cloud';

/** Brings down what only the cloud has, so that the phone's copy is whole without it. */
export async function downloadRest(
  { logbook: { sync }, store }: AccountNeeds,
  cloud: Cloud,
  withSamples: boolean,
  pace: Pace,
): Promise<void> {
  await sync.pull(cloud, pace);
  if (!withSamples) return;
  const repIds = await sync.cloudOnlySamples(pace);
  await sync.fetchSamples(cloud, repIds, pace, (done) =>
    store.setState({ deletion: { step: 'downloading', done, total: repIds.length } }),
  );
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
