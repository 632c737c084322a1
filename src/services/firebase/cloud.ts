import {
  Bytes,
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { answerWithin, codeOf } from './request';
import type { Kind } from '@/domain/records';
import type { Cloud, CloudWrite, FoundDocument } from '@/ports/cloud';

const PATIENCE_MS = 30_000;
/** An upload gets longer, by its size, so that a poor connection still gets through. */
const SLOWEST_BYTES_PER_MS = 20;
const BYTES_PER_DOCUMENT = 1500;
/** Firestore's limit for an `in` filter. */
const IDS_PER_QUERY = 30;

function asFound(snapshot: QueryDocumentSnapshot): FoundDocument {
  const { syncedAt: _, ...data } = snapshot.data();
  return { id: snapshot.id, data };
}

/** The documents of a commit share one time, so a cursor holds the id too. */
function cursorAt(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return [seconds, nanoseconds, snapshot.id].join('/');
}

function afterCursor(cursor: string): QueryConstraint {
  const [seconds, nanoseconds, id] = cursor.split('/');
  return startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id);
}

const sizeOf = (write: CloudWrite): number =>
  write.collection === 'samples' ? (write.bytes?.length ?? 0) : BYTES_PER_DOCUMENT;

/** Firestore Lite has no cache or queue of its own, so each call is answered by the server or fails. */
export function createCloud(firestore: Firestore, uid: string): Cloud {
  const user = doc(firestore, 'users', uid);

  async function select(kind: Kind, ...how: QueryConstraint[]): Promise<QueryDocumentSnapshot[]> {
    return (await answerWithin(PATIENCE_MS, getDocs(query(collection(user, kind), ...how)))).docs;
  }

  async function tryCommit(writes: readonly CloudWrite[]): Promise<boolean> {
    const syncedAt = serverTimestamp();
    // `syncedAt` is when a commit arrived, so a slow one could land behind a cursor. The rules let
    // this clock move only forwards, which refuses a commit that another has overtaken.
    const batch = writeBatch(firestore).set(doc(user, 'sync', 'clock'), { syncedAt });
    for (const write of writes) {
      const target = doc(user, write.collection, write.id);
      if (write.collection !== 'samples') batch.set(target, { ...write.document, syncedAt });
      else if (write.bytes) batch.set(target, { bytes: Bytes.fromUint8Array(write.bytes) });
      else batch.delete(target);
    }
    const size = writes.reduce((sum, write) => sum + sizeOf(write), 0);
    try {
      await answerWithin(PATIENCE_MS + size / SLOWEST_BYTES_PER_MS, batch.commit());
      return true;
    } catch (error) {
      if (codeOf(error) === 'permission-denied') return false;
      throw error;
    }
  }

  return {
    uid,

    async changes(kind, cursor, most) {
      const page = await select(
        kind,
        // Leaves out a document whose `syncedAt` is not a time, which no cursor could name.
        where('syncedAt', '>=', new Timestamp(0, 0)),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(cursor === null ? [] : [afterCursor(cursor)]),
        limit(most),
      );
      const last = page.at(-1);
      return { documents: page.map(asFound), cursor: last ? cursorAt(last) : null };
    },

    async find(kind, ids) {
      const found: FoundDocument[] = [];
      for (let from = 0; from < ids.length; from += IDS_PER_QUERY) {
        const some = ids.slice(from, from + IDS_PER_QUERY);
        found.push(...(await select(kind, where(documentId(), 'in', some))).map(asFound));
      }
      return found;
    },

    async commit(writes) {
      // The first refusal may be the clock's.
      return (await tryCommit(writes)) || (await tryCommit(writes)) ? 'stored' : 'refused';
    },

    async chunk(id) {
      const snapshot = await answerWithin(PATIENCE_MS, getDoc(doc(user, 'samples', id)));
      const bytes: unknown = snapshot.get('bytes');
      return bytes instanceof Bytes ? bytes.toUint8Array() : null;
    },
  };
}
