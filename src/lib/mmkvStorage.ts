import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, Storage } from '@/ports/storage';

function openInstance(id: string): KeyValueStore {
  // By default MMKV empties a whole file whose checksum is wrong.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  // The library calls this on each return to the foreground, which would load every released file
  // again. It looks for writes by other processes, and this app has none.
  Object.defineProperty(mmkv, 'checkContentChanged', { value: () => {} });

  return {
    getText: (key) => mmkv.getString(key),
    getBytes(key) {
      const buffer = mmkv.getBuffer(key);
      return buffer && new Uint8Array(buffer);
    },
    set(key, value) {
      try {
        mmkv.set(key, typeof value === 'string' ? value : value.slice().buffer);
      } catch (error) {
        // A file that could not be created on a full disk is tried again only after a release.
        if (mmkv.length === 0) mmkv.trim();
        throw error;
      }
    },
    remove(key) {
      // A removal is appended to the file, so it can fail too, but MMKV only returns false.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Failed to remove "${key}".`);
    },
    keys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
    release: () => mmkv.trim(),
  };
}

export function createMmkvStorage(): Storage {
  // Each createMMKV adds app-state listeners, so an instance is made only once.
  const instances = new Map<string, KeyValueStore>();
  return {
    open(name) {
      const instance = instances.get(name) ?? openInstance(name);
      instances.set(name, instance);
      return instance;
    },
  };
}
