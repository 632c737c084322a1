import type { z } from 'zod';
import type { Changes } from './changes';
import type { Disk } from './disk';
import { SHELF } from './layout';
import type { Shelves } from './shelves';
import type { FaultReporter } from '@/ports/faults';

/** Every value is stored as the JSON `[format, value]`. */
const FORMAT = 1;
const COPY = 'copy/';
const UNSEEN = 'unseen/';

/** Checked values over the disk's text. */
export interface Values {
  /** Null when it is missing, damaged or of a newer format. The same object until it changes. */
  read<T>(shelf: string, key: string, schema: z.ZodType<T>): T | null;
  /** Null removes the key. A value of a newer format is never replaced or removed. */
  write(shelf: string, key: string, value: unknown): void;
  damagedCount(): number;
  acknowledgeDamage(): void;
}

const isNewer = (text = ''): boolean => Number(/^\[(\d+),/.exec(text)?.[1]) > FORMAT;

export function createValues(
  shelves: Shelves,
  disk: Disk,
  faults: FaultReporter,
  changes: Changes,
): Values {
  function setAside(place: string, text: string, cause: string): void {
    if (disk.text(SHELF.damaged, COPY + place) === text) return;
    faults.report(new Error(`Could not read ${place}: ${cause}.`), 'storage');
    changes.quietly(() =>
      disk.transact(() => {
        disk.write(SHELF.damaged, COPY + place, text);
        disk.write(SHELF.damaged, UNSEEN + place, '1');
      }),
    );
    void Promise.resolve().then(changes.announce);
  }

  function parse<T>(shelf: string, key: string, schema: z.ZodType<T>): T | null {
    const text = disk.text(shelf, key);
    if (text === undefined) return null;
    try {
      const stored = JSON.parse(text) as unknown[];
      if (stored[0] !== FORMAT) throw new RangeError();
      return schema.parse(stored[1]);
    } catch (error) {
      // Only the error's name: its message may quote the record.
      setAside(`${shelf}/${key}`, text, isNewer(text) ? 'newer format' : (error as Error).name);
      return null;
    }
  }

  return {
    read<T>(shelf: string, key: string, schema: z.ZodType<T>) {
      const { parsed } = shelves(shelf);
      let value = parsed.get(key) as T | null | undefined;
      if (value === undefined) parsed.set(key, (value = parse(shelf, key, schema)));
      return value;
    },
    write(shelf, key, value) {
      const before = disk.text(shelf, key);
      const text = value === null ? undefined : JSON.stringify([FORMAT, value]);
      if (text === before || isNewer(before)) return;
      disk.transact(() => {
        disk.write(shelf, key, text ?? null);
        shelves(shelf).parsed.set(key, value);
      });
    },
    damagedCount: () => disk.keys(SHELF.damaged, UNSEEN).length,
    acknowledgeDamage: () =>
      disk.transact(() => {
        for (const place of disk.keys(SHELF.damaged, UNSEEN)) {
          disk.write(SHELF.damaged, UNSEEN + place, null);
        }
      }),
  };
}
