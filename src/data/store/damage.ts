import type { Changes } from './changes';
import type { Disk } from './disk';
import { SHELF } from './layout';
import type { FaultReporter } from '@/ports/faults';

const COPY = 'copy/';

/** Who has yet to deal with a damaged value: the user, by reading of it, or sync, by mending it. */
type Audience = 'user' | 'sync';

export interface Damage {
  /** Keeps a copy and reports it, once. `cause` must not quote the value. */
  setAside(shelf: string, key: string, text: string, cause: string): void;
  /** Leaves nothing of a value that was set aside. */
  forget(shelf: string, key: string): void;
  /** As "shelf/key". */
  newTo(audience: Audience): string[];
  seenBy(audience: Audience, places?: readonly string[]): void;
}

export function createDamage(disk: Disk, faults: FaultReporter, changes: Changes): Damage {
  const newTo = (audience: Audience): string[] => disk.keys(SHELF.damaged, `${audience}/`);
  return {
    setAside(shelf, key, text, cause) {
      const place = `${shelf}/${key}`;
      if (disk.text(SHELF.damaged, COPY + place) === text) return;
      faults.report(new Error(`Could not read ${place}: ${cause}.`), 'storage');
      changes.quietly(() =>
        disk.transact(() => {
          disk.write(SHELF.damaged, COPY + place, text);
          disk.write(SHELF.damaged, `user/${place}`, '1');
          disk.write(SHELF.damaged, `sync/${place}`, '1');
        }),
      );
      void Promise.resolve().then(changes.announce);
    },
    forget(shelf, key) {
      const place = `${shelf}/${key}`;
      if (disk.text(SHELF.damaged, COPY + place) === undefined) return;
      for (const prefix of [COPY, 'user/', 'sync/'])
        disk.write(SHELF.damaged, prefix + place, null);
    },
    newTo,
    seenBy: (audience, places = newTo(audience)) =>
      disk.transact(() => {
        for (const place of places) disk.write(SHELF.damaged, `${audience}/${place}`, null);
      }),
  };
}
