import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, Storage } from '@/ports/storage';

function openInstance(id: string): KeyValueStore {
  // By default MMKV empties a whole file whose checksum is wrong.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getText: (key) => mmkv.getString(key),
    getBytes(key) {
      const buffer = mmkv.getBuffer(key);
      return buffer && new Uint8Array(buffer);
    },
    set: (key, value) => mmkv.set(key, typeof value === 'string' ? value : value.slice().buffer),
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
