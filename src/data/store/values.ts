import type { z } from 'zod';
import type { Damage } from './damage';
import type { Disk } from './disk';
import type { Shelves } from './shelves';

/** Every value is stored as the JSON `[format, value]`. */
const FORMAT = 1;

/** Checked values over the disk's text. */
export interface Values {
  /**
   * The same object until it changes. Null when it is missing or of a newer format, and when it is
   * damaged, unless `ifDamaged` gives something to use in its place.
   */
  read<T>(shelf: string, key: string, schema: z.ZodType<T>, ifDamaged?: () => T | null): T | null;
  /** Null removes the key. A value of a newer format is never replaced or removed. */
  write(shelf: string, key: string, value: unknown): void;
}

const isNewer = (text = ''): boolean => Number(/^\[(\d+),/.exec(text)?.[1]) > FORMAT;

export function createValues(shelves: Shelves, disk: Disk, damage: Damage): Values {
  const parse: Values['read'] = (shelf, key, schema, ifDamaged) => {
    const text = disk.text(shelf, key);
    if (text === undefined) return null;
    try {
      const stored = JSON.parse(text) as unknown[];
      if (stored[0] !== FORMAT) throw new RangeError();
      return schema.parse(stored[1]);
    } catch (error) {
      damage.setAside(shelf, key, text, isNewer(text) ? 'newer format' : (error as Error).name);
      return isNewer(text) ? null : (ifDamaged?.() ?? null);
    }
  };

  return {
    read<T>(shelf: string, key: string, schema: z.ZodType<T>, ifDamaged?: () => T | null) {
      const { parsed } = shelves(shelf);
      let value = parsed.get(key) as T | null | undefined;
      if (value === undefined) parsed.set(key, (value = parse(shelf, key, schema, ifDamaged)));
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
  };
}
