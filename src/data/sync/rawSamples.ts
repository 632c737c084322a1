import { ownerOf } from '../edits';
import { settingsOf } from '../preferences';
import type { Ref } from '../store/kinds';
import { dayShelf, SHELF } from '../store/layout';
import type { Store } from '../store/store';
import { decodeTrace } from '../store/traceCodec';
import type { Sync } from './api';
import { checkRoom, inSlices, type CloudJob, type Job } from './job';
import { CHUNK_BYTES, MOST_SAMPLE_BYTES, type CloudWrite } from '@/ports/cloud';

/** Present while every repetition with samples to send is listed as unsent. */
const LISTED = 'samplesListed';
const FETCHED_AT_ONCE = 20;

const dayShelves = ({ disk }: Store): string[] =>
  disk.keys(SHELF.catalogue, dayShelf('')).map(dayShelf);
const bytesInCloud = ({ records }: Store, repId: string): number =>
  records.entry('reps', repId)?.sampleBytes ?? 0;
const chunkIds = (repId: string, bytes: number): string[] =>
  Array.from({ length: Math.ceil(bytes / CHUNK_BYTES) }, (_, place) => `${repId}_${place}`);

/** Samples only ever grow, as when a stalled lift goes on, so the longer copy is the later one. */
export function samplesToSend(store: Store, { kind, id }: Ref): Uint8Array | null {
  if (kind !== 'reps' || !store.records.live(kind, id)) return null;
  if (!settingsOf(store).syncRaw) {
    if (store.disk.text(SHELF.sync, LISTED)) store.disk.write(SHELF.sync, LISTED, null);
    return null;
  }
  const coded = store.samples.get(id);
  if (!coded || coded.length > MOST_SAMPLE_BYTES) return null;
  return coded.length > bytesInCloud(store, id) ? coded : null;
}

/** Replaces the `before` bytes that the cloud has with `coded`, or removes them. */
export function chunkWrites(repId: string, before: number, coded: Uint8Array | null): CloudWrite[] {
  return chunkIds(repId, coded?.length ?? before).map((id, place) => ({
    collection: 'samples',
    id,
    bytes: coded?.slice(place * CHUNK_BYTES, (place + 1) * CHUNK_BYTES) ?? null,
  }));
}

/** Once "sync raw" has been turned on, lists the earlier repetitions too. */
export async function listEarlierSamples(job: Job): Promise<void> {
  const { store } = job;
  if (!settingsOf(store).syncRaw || store.disk.text(SHELF.sync, LISTED)) return;
  let stayedOn = true;
  for (const shelf of dayShelves(store)) {
    const refs = store.samples.repIds(shelf).map((id): Ref => ({ kind: 'reps', id }));
    await inSlices(job, refs, (slice) => {
      stayedOn &&= settingsOf(store).syncRaw;
      for (const ref of slice) if (samplesToSend(store, ref)) store.unsent.mark(ref);
    });
    await job.pace();
  }
  if (stayedOn) store.disk.write(SHELF.sync, LISTED, '1');
}

export function samplesPlace(store: Store, repId: string): ReturnType<Sync['samplesPlace']> {
  if (!store.records.live('reps', repId)) return 'nowhere';
  const here = store.samples.get(repId)?.length ?? 0;
  if (ownerOf(store) && bytesInCloud(store, repId) > here) return 'cloud';
  return here > 0 ? 'phone' : 'nowhere';
}

export async function cloudOnlySamples(job: Job): Promise<string[]> {
  const { store } = job;
  const found: string[] = [];
  for (const shelf of dayShelves(store)) {
    const here = new Set(store.samples.repIds(shelf));
    const missing = store.records.ids('reps', shelf).filter((id) => !here.has(id));
    await inSlices(job, missing, (slice) => {
      found.push(...slice.filter((id) => samplesPlace(store, id) === 'cloud'));
    });
    await job.pace();
  }
  return found;
}

async function download({ store, cloud }: CloudJob, repId: string): Promise<Uint8Array | null> {
  const coded = new Uint8Array(bytesInCloud(store, repId));
  const chunks = await Promise.all(chunkIds(repId, coded.length).map((id) => cloud.chunk(id)));
  // Another phone may have deleted the repetition since the last pull.
  if (chunks.reduce((sum, chunk) => sum + (chunk?.length ?? NaN), 0) !== coded.length) return null;
  chunks.reduce((at, chunk) => (coded.set(chunk!, at), at + chunk!.length), 0);
  if (decodeTrace(coded)) return coded;
  store.faults.report(new Error(`The cloud's samples of ${repId} are unreadable.`), 'sync');
  return null;
}

export async function fetchSamples(
  job: CloudJob,
  repIds: readonly string[],
  onProgress?: (done: number) => void,
): Promise<void> {
  const { store } = job;
  const wanted = (id: string): boolean => samplesPlace(store, id) === 'cloud';
  for (let at = 0; at < repIds.length; at += FETCHED_AT_ONCE) {
    checkRoom(store);
    const ids = repIds.slice(at, at + FETCHED_AT_ONCE);
    const fetched = await Promise.all(
      ids.filter(wanted).map(async (id) => ({ id, coded: await download(job, id) })),
    );
    await inSlices(job, fetched, (slice) => {
      for (const { id, coded } of slice) if (coded && wanted(id)) store.samples.set(id, coded);
    });
    onProgress?.(at + ids.length);
  }
}
