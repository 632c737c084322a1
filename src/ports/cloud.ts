import type { Kind, RecordOf } from '@/domain/records';

/*
 * A record is the document users/{uid}/{kind}/{id}. The adapter adds `syncedAt`, the server's time,
 * to each one that it writes, and takes it off each one that it reads. Raw samples are the
 * documents users/{uid}/samples/{chunk id}, each with one bytes field.
 *
 * Sync relies on the rules to refuse:
 *  - an update whose `revision` is not the stored one plus 1, so that no phone replaces a version
 *    that it has not merged (a new document may have any revision from 1);
 *  - an update with an older `updatedAt` or `format` (equal ones are fine);
 *  - removing a record's document, which only ever becomes a marker (chunks may be removed);
 *  - any shape but the two below.
 */

export const CLOUD_FORMAT = 1;
/** Firestore passes each byte as an argument, and the stack of Hermes holds about 128,000. */
export const CHUNK_BYTES = 62_500;
/** Of samples, for one repetition and for one commit. */
export const MOST_SAMPLE_BYTES = 40 * CHUNK_BYTES;
/** In one commit, chunks included. The SDK encodes a commit in one go, which must not delay a cue. */
export const MOST_WRITES = 50;

interface CloudStamp {
  format: number;
  /** Counts the writes of this document. */
  revision: number;
  /** How often a set, or a repetition's set, has been moved. Otherwise 0. */
  moves: number;
  /** The length of a repetition's coded samples in the cloud. Otherwise 0. */
  sampleBytes: number;
}

/** All that stays of a deleted record. A live version may take its place again. */
export interface Marker {
  id: string;
  updatedAt: string;
  deleted: true;
}

/** A record, whose `deleted` is false, or a marker. */
export type CloudDocument = (RecordOf[Kind] | Marker) & CloudStamp;

export type CloudWrite =
  | { collection: Kind; id: string; document: CloudDocument }
  /** Null removes the chunk, which need not exist. */
  | { collection: 'samples'; id: string; bytes: Uint8Array | null };

/** A document as it was found. Sync checks it. */
export interface FoundDocument {
  id: string;
  data: unknown;
}

interface ChangePage {
  documents: FoundDocument[];
  /** Names the last document, in a form of the adapter's choice. Null for an empty page. */
  cursor: string | null;
}

/** One account's documents. Each call asks the server, never a cache, and rejects if it cannot. */
export interface Cloud {
  uid: string;
  /**
   * At most `limit` documents after the cursor, by `syncedAt` and then id. Once a cursor has been
   * given out, no later commit may sort before it.
   */
  changes(kind: Kind, cursor: string | null, limit: number): Promise<ChangePage>;
  /** Leaves out those that do not exist. */
  find(kind: Kind, ids: readonly string[]): Promise<FoundDocument[]>;
  /** All or nothing. After a rejection, the writes may or may not have been stored. */
  commit(writes: readonly CloudWrite[]): Promise<'stored' | 'refused'>;
  chunk(id: string): Promise<Uint8Array | null>;
}
