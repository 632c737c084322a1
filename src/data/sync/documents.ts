import { z } from 'zod';
import type { Entry } from '../store/entry';
import { isRoster, parentsOf } from '../store/kinds';
import { dayOf, dayOfTime, isDatedId } from '../store/layout';
import { athleteSchema, RECORD_SCHEMAS, type Kind, type RecordOf } from '@/domain/records';
import {
  CLOUD_FORMAT,
  MOST_SAMPLE_BYTES,
  type CloudDocument,
  type FoundDocument,
  type Marker,
} from '@/ports/cloud';

/** The cloud's version of a record. */
export type Remote = Omit<Entry, 'record'> & { record: RecordOf[Kind] | Marker };

const stampSchema = z.object({
  format: z.literal(CLOUD_FORMAT),
  revision: z.int().min(1),
  moves: z.int().min(0),
  sampleBytes: z.int().min(0).max(MOST_SAMPLE_BYTES),
  deleted: z.boolean(),
});
const markerSchema = athleteSchema
  .pick({ id: true, updatedAt: true })
  .extend({ deleted: z.literal(true) });

/** A record under another day's id would be stored where nothing looks for it. */
function isInItsDay(kind: Kind, record: Remote['record']): boolean {
  if (isRoster(kind)) return true;
  if (!isDatedId(record.id)) return false;
  if (record.deleted) return true;
  const day = dayOf(record.id);
  if ('athleteId' in record) return dayOfTime(record.startedAt) === day;
  return parentsOf(record).every(({ id }) => isDatedId(id) && dayOf(id) === day);
}

/** Null for a document that is malformed or of a newer format. */
export function readDocument(kind: Kind, { id, data }: FoundDocument): Remote | null {
  const stamp = stampSchema.safeParse(data).data;
  if (!stamp) return null;
  const record = (stamp.deleted ? markerSchema : RECORD_SCHEMAS[kind]).safeParse(data).data;
  if (record?.id !== id || !isInItsDay(kind, record)) return null;
  return { record, moves: stamp.moves, revision: stamp.revision, sampleBytes: stamp.sampleBytes };
}

/** The document that replaces the version that this entry last saw. */
export function nextDocument(
  { record, moves, revision }: Entry,
  sampleBytes: number,
): CloudDocument {
  const { id, updatedAt } = record;
  const content = record.deleted ? { id, updatedAt, deleted: true as const } : record;
  return { ...content, format: CLOUD_FORMAT, revision: revision + 1, moves, sampleBytes };
}
