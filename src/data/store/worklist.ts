import type { Disk } from './disk';
import { isRoster, type Ref } from './kinds';
import { dayShelf, SHELF } from './layout';
import type { Kind } from '@/domain/records';

const TOTAL = 'total';

/**
 * A stored set of records that sync has work on. A flag lies on its record's day shelf (or the
 * roster), and the backlog shelf only counts them, so no shelf grows with the history.
 */
export interface Worklist {
  has(ref: Ref): boolean;
  mark(ref: Ref, listed?: boolean): void;
  count(): number;
  /** The day shelves that have flags, newest first. */
  days(): string[];
  on(shelf: string): Ref[];
}

export function createWorklist(disk: Disk, name: string): Worklist {
  const prefix = `${name}/`;
  const homeOf = ({ kind, id }: Ref): string => (isRoster(kind) ? SHELF.roster : dayShelf(id));
  const keyOf = ({ kind, id }: Ref): string => `${prefix}${kind}/${id}`;
  const has = (ref: Ref): boolean => disk.text(homeOf(ref), keyOf(ref)) !== undefined;
  const countOn = (shelf: string): number => Number(disk.text(SHELF.backlog, prefix + shelf)) || 0;

  function addToCount(shelf: string, step: number): void {
    const count = countOn(shelf) + step;
    disk.write(SHELF.backlog, prefix + shelf, count > 0 ? String(count) : null);
  }

  return {
    has,
    mark(ref, listed = true) {
      if (has(ref) === listed) return;
      disk.transact(() => {
        disk.write(homeOf(ref), keyOf(ref), listed ? '1' : null);
        for (const shelf of [homeOf(ref), TOTAL]) addToCount(shelf, listed ? 1 : -1);
      });
    },
    count: () => countOn(TOTAL),
    days: () =>
      disk
        .keys(SHELF.backlog, prefix + dayShelf(''))
        .map(dayShelf)
        .sort()
        .reverse(),
    on: (shelf) =>
      (countOn(shelf) > 0 ? disk.keys(shelf, prefix) : []).map((key) => {
        const [kind, id] = key.split('/') as [Kind, string];
        return { kind, id };
      }),
  };
}
