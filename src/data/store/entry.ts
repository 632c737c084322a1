import { z } from 'zod';
import { RECORD_SCHEMAS, type Kind, type RecordOf } from '@/domain/records';

/** A record, and what sync knows about it. The cloud port explains the three numbers. */
export interface Entry<K extends Kind = Kind> {
  record: RecordOf[K];
  moves: number;
  /** These two describe the cloud's copy as last seen, and are 0 when there is none. */
  revision: number;
  sampleBytes: number;
  /** A set of which sync has brought no repetition yet. It is not shown. */
  hollow?: true;
  /** A move or split on this phone gave it its parent, and the cloud has yet to hear of that. */
  placedHere?: true;
}

export const NEVER_SYNCED = { moves: 0, revision: 0, sampleBytes: 0 };

function entrySchema<K extends Kind>(kind: K): z.ZodType<Entry<K>> {
  return z.object({
    record: RECORD_SCHEMAS[kind] as z.ZodType,
    moves: z.number(),
    revision: z.number(),
    sampleBytes: z.number(),
    placedHere: z.literal(true).optional(),
    hollow: z.literal(true).optional(),
  }) as z.ZodType<Entry<K>>;
}

export const ENTRY_SCHEMAS: { [K in Kind]: z.ZodType<Entry<K>> } = {
  athletes: entrySchema('athletes'),
  exercises: entrySchema('exercises'),
  sessions: entrySchema('sessions'),
  sets: entrySchema('sets'),
  reps: entrySchema('reps'),
};

const LONG_AGO = '1970-01-01T00:00:00.000Z';
const BLANKS: { [K in Kind]?: Partial<RecordOf[K]> } = {
  athletes: {
    name: 'Unknown athlete',
    bodyMassKg: null,
    birthYear: null,
    notes: '',
    groups: [],
    archived: false,
  },
  exercises: {
    name: 'Unknown exercise',
    mvtMs: 0.3,
    includeBodyMass: false,
    headline: 'propulsive',
    retired: false,
  },
};

/** Keeps the sessions of a damaged athlete or exercise in view. Any real version outranks it. */
export function blankEntry<K extends Kind>(kind: K, id: string): Entry<K> | null {
  const record = { ...BLANKS[kind], id, updatedAt: LONG_AGO, createdAt: LONG_AGO, deleted: false };
  return ENTRY_SCHEMAS[kind].safeParse({ ...NEVER_SYNCED, record }).data ?? null;
}
