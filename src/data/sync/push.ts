import { PARENTS_FIRST, type Ref } from '../store/kinds';
import { SHELF } from '../store/layout';
import { absorb, isUnreadable } from './absorb';
import { inSlices, type CloudJob } from './job';
import { acknowledge, pack, snapshot, type Parcel, type Snapshot } from './parcels';
import { MOST_SAMPLE_BYTES, MOST_WRITES } from '@/ports/cloud';

/** With this many in a row, the rules are refusing more than the odd record. */
const MOST_REFUSALS = 25;

interface Push extends CloudJob {
  stored: boolean;
  /** Another phone wrote first. No parent may go before this phone has pulled again. */
  overtaken: boolean;
  refusalsInARow: number;
}

const isOver = (push: Push): boolean => push.overtaken || push.refusalsInARow >= MOST_REFUSALS;

/** A refusal does not say why. Merges the cloud's versions, and tells whether any was new. */
async function mergeLatest(job: CloudJob, batch: readonly Parcel[]): Promise<boolean> {
  const { store, cloud } = job;
  for (const kind of PARENTS_FIRST) {
    const ids = batch.filter((parcel) => parcel.kind === kind).map(({ id }) => id);
    if (ids.length === 0) continue;
    await inSlices(job, await cloud.find(kind, ids), (slice) => absorb(store, kind, slice));
  }
  return batch.some(
    (parcel) =>
      store.records.entry(parcel.kind, parcel.id)?.revision !== parcel.entry.revision ||
      isUnreadable(store, parcel),
  );
}

/** A refused batch is halved until the records at fault stand alone. */
async function send(push: Push, batch: readonly Parcel[], isPart = false): Promise<void> {
  if (batch.length === 0 || isOver(push)) return;
  const { store, cloud, pace } = push;
  await pace();
  if ((await cloud.commit(batch.flatMap(({ writes }) => writes))) === 'stored') {
    push.stored = true;
    push.refusalsInARow = 0;
    await inSlices(push, batch, (slice) => slice.forEach((parcel) => acknowledge(store, parcel)));
  } else if ((!isPart || batch.length === 1) && (await mergeLatest(push, batch))) {
    push.overtaken = true;
  } else if (batch.length === 1) {
    push.refusalsInARow += 1;
    store.refused.mark(batch[0]!);
  } else {
    await send(push, batch.slice(0, batch.length >> 1), true);
    await send(push, batch.slice(batch.length >> 1), true);
  }
}

/** Sends the records refused before, or else the others. Returns whether a pull should follow. */
export async function pushRecords(job: CloudJob, list: 'unsent' | 'refused'): Promise<boolean> {
  const { store } = job;
  const push: Push = { ...job, stored: false, overtaken: false, refusalsInARow: 0 };
  const dueOn = (shelf: string): Ref[] =>
    store[list]
      .on(shelf)
      .filter(
        (ref) => (list === 'refused' || !store.refused.has(ref)) && !isUnreadable(store, ref),
      );

  const batch: Parcel[] = [];
  let [writes, bytes] = [0, 0];
  async function add(records: readonly Snapshot[]): Promise<void> {
    for (const record of records) {
      if (isOver(push)) return;
      const parcel = pack(store, record);
      writes += parcel.writes.length;
      bytes += parcel.carriedBytes;
      if (writes > MOST_WRITES || bytes > MOST_SAMPLE_BYTES) {
        await send(push, batch.splice(0));
        [writes, bytes] = [parcel.writes.length, parcel.carriedBytes];
      }
      batch.push(parcel);
    }
  }

  await job.pace();
  // Live athletes and exercises go first, so that other phones can show each day as it arrives.
  const days = store[list].days();
  const roster = snapshot(store, dueOn(SHELF.roster));
  await add(roster.filter(({ entry }) => !entry.record.deleted));
  for (const day of days) {
    if (isOver(push)) break;
    // Parsing is the slow part, so it is done in slices before the day's snapshot.
    await inSlices(job, dueOn(day), (slice) => {
      for (const { kind, id } of slice) store.records.entry(kind, id);
    });
    await add(snapshot(store, dueOn(day)));
  }
  await add(roster.filter(({ entry }) => entry.record.deleted));
  await send(push, batch);
  return push.stored || push.overtaken;
}
