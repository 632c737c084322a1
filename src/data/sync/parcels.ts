import { alters } from '../edits';
import type { Entry } from '../store/entry';
import { CHILDREN_FIRST, type Ref } from '../store/kinds';
import type { Store } from '../store/store';
import { nextDocument } from './documents';
import { chunkWrites, samplesToSend } from './rawSamples';
import type { CloudWrite } from '@/ports/cloud';

export type Snapshot = Ref & { entry: Entry };

/** One record as it is sent, with the chunks that must change together with it. */
export interface Parcel extends Snapshot {
  /** What the cloud will hold of its samples, and how much of that travels now. */
  sampleBytes: number;
  carriedBytes: number;
  writes: CloudWrite[];
}

/** The records as they all are at this one moment, children first. */
export function snapshot(store: Store, refs: readonly Ref[]): Snapshot[] {
  const taken: Snapshot[] = [];
  for (const kind of CHILDREN_FIRST) {
    for (const ref of refs.filter((one) => one.kind === kind)) {
      const entry = store.records.entry(kind, ref.id);
      if (entry) taken.push({ kind, id: ref.id, entry });
      // Otherwise it is damaged, and has been reported as that.
      else for (const list of [store.unsent, store.refused]) list.mark(ref, false);
    }
  }
  return taken;
}

export function pack(store: Store, taken: Snapshot): Parcel {
  const { kind, id, entry } = taken;
  const { deleted } = entry.record;
  const coded = deleted ? null : samplesToSend(store, taken);
  const sampleBytes = deleted ? 0 : (coded?.length ?? entry.sampleBytes);
  const writes: CloudWrite[] = [
    { collection: kind, id, document: nextDocument(entry, sampleBytes) },
    ...(coded || deleted ? chunkWrites(id, entry.sampleBytes, coded) : []),
  ];
  return { ...taken, sampleBytes, carriedBytes: coded?.length ?? 0, writes };
}

/** A record that has changed since its snapshot stays unsent. */
export function acknowledge(store: Store, parcel: Parcel): void {
  const { kind, id, entry: sent, sampleBytes } = parcel;
  const entry = store.records.entry(kind, id);
  if (!entry) return;
  const changed = entry.moves !== sent.moves || alters(entry.record, sent.record);
  const placedHere = changed ? entry.placedHere : undefined;
  store.put(kind, { ...entry, revision: sent.revision + 1, sampleBytes, placedHere });
  store.unsent.mark(parcel, changed || samplesToSend(store, parcel) !== null);
  store.refused.mark(parcel, false);
  if (entry.record.deleted) store.unsettled.mark(parcel);
}
