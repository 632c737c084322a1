import { z } from 'zod';
import type { Disk } from './disk';
import { blankEntry, ENTRY_SCHEMAS, type Entry } from './entry';
import { isRoster, parentsOf, shelfOf } from './kinds';
import { isDatedId, SHELF } from './layout';
import type { Values } from './values';
import type { Kind, RecordOf } from '@/domain/records';

/** Stored records, deleted ones included, and for each parent the list of its children. */
export interface Records {
  entry<K extends Kind>(kind: K, id: string): Entry<K> | null;
  /** Null for a deleted record too. */
  live<K extends Kind>(kind: K, id: string): RecordOf[K] | null;
  ids(kind: Kind, shelf: string): string[];
  /** An athlete or exercise has a list for each month. */
  childIds(kind: Kind, parentId: string, month?: string): readonly string[];
  liveChildren<K extends Kind>(kind: K, parentId: string): RecordOf[K][];
  /** Null removes the record. Throws if it breaks its schema. */
  put<K extends Kind>(kind: K, id: string, entry: Entry<K> | null): void;
}

const idsSchema = z.array(z.string());
const listKey = (parentId: string): string => `children/${parentId}`;
const parentIds = (entry: Entry | null): string[] =>
  entry ? parentsOf(entry.record).map(({ id }) => id) : [];

export function createRecords(disk: Disk, values: Values): Records {
  const ids: Records['ids'] = (kind, shelf) => disk.keys(shelf, `${kind}/`);

  const entry: Records['entry'] = (kind, id) => {
    if (!isRoster(kind) && !isDatedId(id)) return null;
    const schema = ENTRY_SCHEMAS[kind];
    return values.read(shelfOf(kind, id), `${kind}/${id}`, schema, () => blankEntry(kind, id));
  };

  const live: Records['live'] = (kind, id) => {
    const record = entry(kind, id)?.record;
    return record && !record.deleted ? record : null;
  };

  const childIds: Records['childIds'] = (kind, parentId, month = parentId) => {
    const shelf = shelfOf(kind, month);
    const rebuild = (): string[] =>
      ids(kind, shelf).filter((id) => parentIds(entry(kind, id)).includes(parentId));
    return values.read(shelf, listKey(parentId), idsSchema, rebuild) ?? [];
  };

  return {
    entry,
    live,
    ids,
    childIds,
    liveChildren: (kind, parentId) =>
      childIds(kind, parentId)
        .map((id) => live(kind, id))
        .filter((child) => child !== null),
    put(kind, id, next) {
      const shelf = shelfOf(kind, id);
      const [before, after] = [parentIds(entry(kind, id)), parentIds(next)];
      if (!disk.text(SHELF.catalogue, shelf)) disk.write(SHELF.catalogue, shelf, '1');
      values.write(shelf, `${kind}/${id}`, next && ENTRY_SCHEMAS[kind].parse(next));
      for (const parentId of [...before, ...after]) {
        if (before.includes(parentId) && after.includes(parentId)) continue;
        const list = childIds(kind, parentId, id).filter((other) => other !== id);
        if (after.includes(parentId)) list.push(id);
        values.write(shelf, listKey(parentId), list.length > 0 ? list : null);
      }
    },
  };
}
