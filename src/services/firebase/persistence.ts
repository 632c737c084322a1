import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { Storage } from '@/ports/storage';

/** Keeps the sign-in across restarts, in a storage file of its own. */
export function persistenceIn(storage: Storage): Persistence {
  const file = storage.open('sign-in');
  return getReactNativePersistence({
    getItem: async (key) => file.getText(key) ?? null,
    setItem: async (key, value) => file.set(key, value),
    removeItem: async (key) => file.remove(key),
  });
}
