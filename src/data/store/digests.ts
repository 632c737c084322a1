import type { z } from 'zod';
import type { Digest, Memo } from '../api';
import type { Changes } from './changes';
import type { Disk } from './disk';
import { SHELF } from './layout';

const BEFORE = 'before/';
const VALUE = 'value/';

export interface Digests {
  of<T>(athleteId: string, schema: z.ZodType<T>): Memo<Digest<T>>;
  /** Drops the athlete's digest if it covers a session that began at this time. */
  touch(athleteId: string, startedAt?: string): void;
  dropAll(): void;
}

export function createDigests(disk: Disk, changes: Changes): Digests {
  function write(athleteId: string, digest: Digest<unknown> | null): void {
    disk.write(SHELF.digests, BEFORE + athleteId, digest && digest.before);
    disk.write(SHELF.digests, VALUE + athleteId, digest && JSON.stringify(digest.value));
  }

  return {
    of: (athleteId, schema) => ({
      get() {
        const before = disk.text(SHELF.digests, BEFORE + athleteId);
        const text = disk.text(SHELF.digests, VALUE + athleteId);
        try {
          return before && text ? { before, value: schema.parse(JSON.parse(text)) } : null;
        } catch {
          // Damaged or of an older shape: either way its owner works it out again.
          return null;
        }
      },
      set: (digest) => changes.quietly(() => disk.transact(() => write(athleteId, digest))),
    }),
    touch(athleteId, startedAt = '') {
      if (startedAt < (disk.text(SHELF.digests, BEFORE + athleteId) ?? '')) write(athleteId, null);
    },
    dropAll: () => disk.keys(SHELF.digests, BEFORE).forEach((athleteId) => write(athleteId, null)),
  };
}
