import { StorageFull } from '../api';
import type { Store } from '../store/store';
import { sweepOne } from '../sweeper';
import type { Pace } from './api';
import type { Cloud } from '@/ports/cloud';

/** How many records are handled between two yields: a few frames' worth on a phone. */
const SLICE = 25;
const MOST_UNSAVED_WRITES = 20_000;

export interface Job {
  store: Store;
  pace: Pace;
}

export interface CloudJob extends Job {
  cloud: Cloud;
}

/** Each slice first lets a delete finish, so that the delete covers nothing that arrives after it. */
export function jobOf(store: Store, pace: Pace): Job {
  return {
    store,
    async pace() {
      do await pace();
      while (sweepOne(store));
    },
  };
}

/** On a full disk, what is downloaded waits in memory, so only so much may come. */
export function checkRoom({ disk }: Store): void {
  if (disk.unsavedWrites() > MOST_UNSAVED_WRITES) throw new StorageFull();
}

/** Works through the items in order. Each slice is one stored change, after one `pace`. */
export async function inSlices<T>(
  { store, pace }: Job,
  items: readonly T[],
  work: (slice: T[]) => void,
): Promise<void> {
  for (let at = 0; at < items.length; at += SLICE) {
    await pace();
    store.disk.transact(() => work(items.slice(at, at + SLICE)));
  }
}
