import type { Disk } from './disk';
import { isRoster, type Ref } from './kinds';
import { dayShelf, SHELF } from './layout';
import type { Kind } from '@/domain/records';

/**
 * A stored set of records that sync has work on. A flag lies on its record's day shelf (or the
 * roster), and the sync shelf only counts them, so no shelf grows with a long backlog.
 */
export interface Worklist {
  has(ref: Ref): boolean;
  mark(ref: Ref, listed?: boolean): void;
  count(): number;
  /** The shelves that have flags: days from the oldest, then the roster. */
  shelves(): string[];
  on(shelf: string): Ref[];
}

export function createWorklist(disk: Disk, name: string): Worklist {
  const prefix = `${name}/`;
  const homeOf = ({ kind, id }: Ref): string => (isRoster(kind) ? SHELF.roster : dayShelf(id));
  const keyOf = ({ kind, id }: Ref): string => `${prefix}${kind}/${id}`;
  const has = (ref: Ref): boolean => disk.text(homeOf(ref), keyOf(ref)) !== undefined;
  const countOn = (shelf: string): number => Number(disk.text(SHELF.sync, prefix + shelf)) || 0;
  const shelves = (): string[] => disk.keys(SHELF.sync, prefix).sort();

  return {
    has,
    shelves,
    mark(ref, listed = true) {
      if (has(ref) === listed) return;
      const count = countOn(homeOf(ref)) + (listed ? 1 : -1);
      disk.write(homeOf(ref), keyOf(ref), listed ? '1' : null);
      disk.write(SHELF.sync, prefix + homeOf(ref), count > 0 ? String(count) : null);
    },
    count: () => shelves().reduce((sum, shelf) => sum + countOn(shelf), 0),
    on: (shelf) =>
      disk.keys(shelf, prefix).map((key) => {
        const [kind, id] = key.split('/') as [Kind, string];
        return { kind, id };
      }),
  };
}
