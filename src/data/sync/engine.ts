import { ownerOf } from '../edits';
import { erasePhone } from '../erase';
import type { Store } from '../store/store';
import { countUnreadable } from './absorb';
import type { Sync, SyncProblems } from './api';
import { jobOf, type CloudJob, type Job } from './job';
import { mend } from './mend';
import { adopt, forgetAccount, heldByAnother } from './ownership';
import { pull } from './pull';
import { pushRecords } from './push';
import { cloudOnlySamples, fetchSamples, listEarlierSamples, samplesPlace } from './rawSamples';
import { settle } from './settle';

/** Two rounds are usual. Should other phones keep overtaking this one, the rest stays pending. */
const MOST_ROUNDS = 10;

async function join(job: Job, uid: string): Promise<void> {
  const { store, pace } = job;
  await pace();
  if (heldByAnother(store, uid)) throw new Error('The phone holds another account’s records.');
  if ((ownerOf(store) ?? uid) !== uid) await erasePhone(store, pace);
  await adopt(job, uid);
}

async function begin(job: CloudJob): Promise<void> {
  await join(job, job.cloud.uid);
  await mend(job);
}

async function pullOnly(job: CloudJob): Promise<void> {
  await begin(job);
  await pull(job);
  await settle(job);
}

async function run(job: CloudJob): Promise<SyncProblems> {
  const { store } = job;
  await begin(job);
  await listEarlierSamples(job);

  for (let round = 1, again = true; again && round <= MOST_ROUNDS; round++) {
    await pull(job);
    await settle(job);
    again =
      (round === 1 && (await pushRecords(job, 'refused'))) || (await pushRecords(job, 'unsent'));
  }
  return { refused: store.refused.count(), unreadable: countUnreadable(store) };
}

export function createSync(store: Store): Sync {
  let last: Promise<unknown> = Promise.resolve();
  /** Starts once the work before it is over. A failure of that work went to its own caller. */
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => (last = last.then(work, work));

  return {
    join: (uid, pace) => inTurn(() => join(jobOf(store, pace), uid)),
    run: (cloud, pace) => inTurn(() => run({ ...jobOf(store, pace), cloud })),
    pull: (cloud, pace) => inTurn(() => pullOnly({ ...jobOf(store, pace), cloud })),
    pendingCount: () => (ownerOf(store) ? store.unsent.count() : 0),
    heldByAnother: (uid) => heldByAnother(store, uid),
    forgetAccount: (pace) => inTurn(() => forgetAccount(jobOf(store, pace))),
    erasePhone: (pace) => inTurn(() => erasePhone(store, pace)),
    samplesPlace: (repId) => samplesPlace(store, repId),
    async fetchSamples(cloud, repIds, pace, onProgress) {
      if (ownerOf(store) === cloud.uid)
        await fetchSamples({ ...jobOf(store, pace), cloud }, repIds, onProgress);
    },
    cloudOnlySamples: (pace) => cloudOnlySamples(jobOf(store, pace)),
  };
}
