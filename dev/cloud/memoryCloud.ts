import { athleteSchema, RECORD_SCHEMAS, type Kind } from '@/domain/records';
import {
  CHUNK_BYTES,
  MOST_WRITES,
  type Cloud,
  type CloudDocument,
  type CloudWrite,
} from '@/ports/cloud';
import { z } from 'zod';

interface Stored {
  id: string;
  data: CloudDocument;
  /** Sorts as the server time and then the id. One commit shares one time, as in Firestore. */
  place: string;
}

export interface MemoryCloud extends Cloud {
  documents(kind: Kind): CloudDocument[];
  chunks: ReadonlyMap<string, Uint8Array>;
  /** Writes past the rules, as a console or a newer version of the app could. */
  plant(kind: Kind, id: string, data: object): void;
  /** Makes the rules also refuse these writes. */
  refuse(test: (write: CloudWrite) => boolean): void;
  /** Documents read and written since the last call, counted as Firestore bills them. */
  takeCounts(): { reads: number; writes: number };
}

const count = z.int().min(0);
const STAMP = { format: count, revision: count.min(1), moves: count, sampleBytes: count };
const { id: idSchema, updatedAt } = athleteSchema.shape;
const MARKER = z.strictObject({ ...STAMP, id: idSchema, updatedAt, deleted: z.literal(true) });
const LIVE = Object.fromEntries(
  Object.entries<z.ZodType>(RECORD_SCHEMAS).map(([kind, schema]) => [
    kind,
    z.strictObject({ ...(schema as z.ZodObject).shape, ...STAMP }),
  ]),
);

/** One account's cloud, which refuses what firestore.rules refuses. */
export function createMemoryCloud(uid = 'coach'): MemoryCloud {
  const collections: Record<string, Map<string, Stored>> = {};
  const collection = (kind: Kind): Map<string, Stored> => (collections[kind] ??= new Map());
  const chunks = new Map<string, Uint8Array>();
  let counts = { reads: 0, writes: 0 };
  let isRefused: (write: CloudWrite) => boolean = () => false;
  let time = 0;

  function isAllowed(write: CloudWrite): boolean {
    if (isRefused(write)) return false;
    if (write.collection === 'samples') return (write.bytes?.length ?? 0) <= CHUNK_BYTES;
    const { document: next } = write;
    const shape = next.deleted ? MARKER : LIVE[write.collection]!;
    if (next.id !== write.id || !shape.safeParse(next).success) return false;
    const last = collection(write.collection).get(write.id)?.data;
    return (
      !last ||
      (next.revision === last.revision + 1 &&
        next.updatedAt >= last.updatedAt &&
        next.format >= last.format)
    );
  }

  function store(kind: Kind, id: string, data: object): void {
    const place = `${String(time).padStart(12, '0')}/${id}`;
    collection(kind).set(id, { id, data: { ...data } as CloudDocument, place });
  }

  return {
    uid,
    async changes(kind, cursor, limit) {
      const documents = [...collection(kind).values()]
        .filter(({ place }) => place > (cursor ?? ''))
        .sort((a, b) => (a.place < b.place ? -1 : 1))
        .slice(0, limit);
      counts.reads += Math.max(1, documents.length);
      return { documents, cursor: documents.at(-1)?.place ?? null };
    },
    async find(kind, ids) {
      counts.reads += ids.length;
      return ids.flatMap((id) => collection(kind).get(id) ?? []);
    },
    async commit(writes) {
      if (writes.length > MOST_WRITES) throw new Error('Too many writes in one commit.');
      if (!writes.every(isAllowed)) return 'refused';
      time += 1;
      counts.writes += writes.length;
      for (const write of writes) {
        if (write.collection !== 'samples') store(write.collection, write.id, write.document);
        else if (write.bytes) chunks.set(write.id, write.bytes);
        else chunks.delete(write.id);
      }
      return 'stored';
    },
    async chunk(id) {
      counts.reads += 1;
      return chunks.get(id) ?? null;
    },

    documents: (kind) => [...collection(kind).values()].map(({ data }) => data),
    chunks,
    plant(kind, id, data) {
      time += 1;
      store(kind, id, data);
    },
    refuse: (test) => void (isRefused = test),
    takeCounts() {
      const taken = counts;
      counts = { reads: 0, writes: 0 };
      return taken;
    },
  };
}
