import { alters } from '../edits';
import type { Entry } from '../store/entry';
import { CHILDREN_FIRST, type Ref } from '../store/kinds';
import type { Store } from '../store/store';
import { nextDocument } from './documents';
import { chunkWrites, samplesToSend } from './rawSamples';
import type { CloudWrite } from '@/ports/cloud';

/** One record as it is sent, with the chunks that must change together with it. */
export interface Parcel extends Ref {
  entry: Entry;
  /** What the cloud will hold of its samples, and how much of that travels now. */
  sampleBytes: number;
  carriedBytes: number;
  writes: CloudWrite[];
}

function pack(store: Store, ref: Ref): Parcel[] {
  const entry = store.records.entry(ref.kind, ref.id);
  if (!entry) {
    // It is damaged, and has been reported as that.
    store.unsent.mark(ref, false);
    store.refused.mark(ref, false);
    return [];
  }
  const { deleted } = entry.record;
  const coded = samplesToSend(store, ref);
  const sampleBytes = deleted ? 0 : (coded?.length ?? entry.sampleBytes);
  const writes: CloudWrite[] = [
    { collection: ref.kind, id: ref.id, document: nextDocument(entry, sampleBytes) },
    ...(coded || deleted ? chunkWrites(ref.id, entry.sampleBytes, coded) : []),
  ];
  return [{ ...ref, entry, sampleBytes, carriedBytes: coded?.length ?? 0, writes }];
}

/** The records as they are at this one moment, children first. */
export function packAll(store: Store, refs: readonly Ref[]): Parcel[] {
  return CHILDREN_FIRST.flatMap((kind) => refs.filter((ref) => ref.kind === kind)).flatMap((ref) =>
    pack(store, ref),
  );
}

/** A record that has changed since it was packed stays unsent. */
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
