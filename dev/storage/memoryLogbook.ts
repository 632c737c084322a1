import type { Logbook } from '@/data/api';
import { createLogbook } from '@/data/logbook';
import type { StoreOptions } from '@/data/store/store';
import { createMemoryStorage } from './memoryStorage';

/** A logbook for tests. A reported fault throws, unless `faults` is given. */
export function createMemoryLogbook(options: Partial<StoreOptions> = {}): Logbook {
  return createLogbook({
    storage: createMemoryStorage(),
    randomId: () => crypto.randomUUID(),
    faults: {
      report(error) {
        throw error;
      },
    },
    ...options,
  });
}
