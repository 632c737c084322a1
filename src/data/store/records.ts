import { z } from 'zod';
import type { Disk } from './disk';
import { isRoster, parentsOf, shelfOf } from './kinds';
import { isDatedId, SHELF } from './layout';
import type { Values } from './values';
import { RECORD_SCHEMAS, type Kind, type RecordOf } from '@/domain/records';

/** A record, and what sync knows about it. The cloud port explains the three numbers. */
export interface Entry<K extends Kind = Kind> {
  record: RecordOf[K];
  moves: number;
  /** These two describe the cloud's copy as last seen, and are 0 when there is none. */
  revision: number;
  sampleBytes: number;
}

/** Stored records, deleted ones included, and for each parent the list of its children. */
export interface Records {
  entry<K extends Kind>(kind: K, id: string): Entry<K> | null;
  /** Null for a deleted record too. */
  live<K extends Kind>(kind: K, id: string): RecordOf[K] | null;
  ids(kind: Kind, shelf: string): string[];
  /** An athlete or exercise has a list for each month. */
  childIds(kind: Kind, parentId: string, month?: string): readonly string[];
  liveChildren<K extends Kind>(kind: K, parentId: string): RecordOf[K][];
  /** Throws if the record breaks its schema. */
  put<K extends Kind>(kind: K, entry: Entry<K>): void;
  purge(kind: Kind, id: string): void;
}

function entrySchema<K extends Kind>(kind: K): z.ZodType<Entry<K>> {
  const count = z.number();
  const record: z.ZodType = RECORD_SCHEMAS[kind];
  return z.object({ record, moves: count, revision: count, sampleBytes: count }) as z.ZodType<
    Entry<K>
  >;
}

const ENTRY_SCHEMAS: { [K in Kind]: z.ZodType<Entry<K>> } = {
  athletes: entrySchema('athletes'),
  exercises: entrySchema('exercises'),
  sessions: entrySchema('sessions'),
  sets: entrySchema('sets'),
  reps: entrySchema('reps'),
};
const idsSchema = z.array(z.string());
const listKey = (parentId: string): string => `children/${parentId}`;
const parentIds = (entry: Entry | null): string[] =>
  entry ? parentsOf(entry.record).map(({ id }) => id) : [];

export function createRecords(disk: Disk, values: Values): Records {
  const ids: Records['ids'] = (kind, shelf) => disk.keys(shelf, `${kind}/`);

  const entry: Records['entry'] = (kind, id) =>
    isRoster(kind) || isDatedId(id)
      ? values.read(shelfOf(kind, id), `${kind}/${id}`, ENTRY_SCHEMAS[kind])
      : null;

  const live: Records['live'] = (kind, id) => {
    const record = entry(kind, id)?.record;
    return record && !record.deleted ? record : null;
  };

  const childIds: Records['childIds'] = (kind, parentId, month = parentId) => {
    const shelf = shelfOf(kind, month);
    const listed = values.read(shelf, listKey(parentId), idsSchema);
    if (listed || disk.text(shelf, listKey(parentId)) === undefined) return listed ?? [];
    // The list is damaged, but each child names its parents.
    return ids(kind, shelf).filter((id) => parentIds(entry(kind, id)).includes(parentId));
  };

  function replace(kind: Kind, id: string, next: Entry | null): void {
    const shelf = shelfOf(kind, id);
    const [before, after] = [parentIds(entry(kind, id)), parentIds(next)];
    values.write(shelf, `${kind}/${id}`, next);
    for (const parentId of [...before, ...after]) {
      if (before.includes(parentId) && after.includes(parentId)) continue;
      const list = childIds(kind, parentId, id).filter((other) => other !== id);
      if (after.includes(parentId)) list.push(id);
      values.write(shelf, listKey(parentId), list.length > 0 ? list : null);
    }
  }

  return {
    entry,
    live,
    ids,
    childIds,
    liveChildren: (kind, parentId) =>
      childIds(kind, parentId).flatMap((id) => live(kind, id) ?? []),
    put(kind, next) {
      const shelf = shelfOf(kind, next.record.id);
      if (!disk.text(SHELF.catalogue, shelf)) disk.write(SHELF.catalogue, shelf, '1');
      replace(kind, next.record.id, ENTRY_SCHEMAS[kind].parse(next));
    },
    purge: (kind, id) => replace(kind, id, null),
  };
}
