import type { Disk } from './disk';
import { SHELF } from './layout';

const PREFIX = 'unfinished/';

/** The sessions that this phone began. Never synced, so no other can resume or clear them away. */
export interface Unfinished {
  ids(): string[];
  has(sessionId: string): boolean;
  mark(sessionId: string, unfinished: boolean): void;
}

export function createUnfinished(disk: Disk): Unfinished {
  const has = (id: string): boolean => disk.text(SHELF.journal, PREFIX + id) !== undefined;
  return {
    ids: () => disk.keys(SHELF.journal, PREFIX),
    has,
    mark(id, unfinished) {
      if (has(id) !== unfinished) disk.write(SHELF.journal, PREFIX + id, unfinished ? '1' : null);
    },
  };
}
