import type { Storage } from '@/ports/storage';
import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';
import { createMemoryStorage, type StoredFiles, type StoredValue } from './memoryStorage';

export interface BrowserStorage extends Storage {
  setDiskFull(full: boolean): void;
  /** Resolves once every write so far would survive a reload. */
  flushed(): Promise<void>;
  /** Empties the database and stores nothing more. Reload the page afterwards. */
  erase(): Promise<void>;
}

type Place = [instance: string, key: string];

/** Serves reads from memory, as MMKV does, and copies each task's writes to IndexedDB. */
export async function openBrowserStorage(): Promise<BrowserStorage> {
  const database = createStore('tautline', 'storage');
  const files: StoredFiles = new Map();
  for (const [[instance, key], value] of await entries<Place, StoredValue>(database)) {
    files.set(instance, (files.get(instance) ?? new Map<string, StoredValue>()).set(key, value));
  }

  const waiting: [Place, StoredValue | undefined][] = [];
  let copied = Promise.resolve();
  let erased = false;

  function copyWaiting(table: IDBObjectStore): Promise<void> {
    for (const [place, value] of waiting.splice(0)) {
      if (value === undefined) table.delete(place);
      else table.put(value, place);
    }
    table.transaction.commit();
    return promisifyRequest(table.transaction);
  }

  const memory = createMemoryStorage(files, (instance, key, value) => {
    if (erased) return;
    if (waiting.push([[instance, key], value]) > 1) return;
    copied = Promise.resolve().then(() => database('readwrite', copyWaiting));
  });

  return {
    open: memory.open,
    setDiskFull: memory.setDiskFull,
    flushed: () => copied,
    async erase() {
      erased = true;
      await copied;
      await clear(database);
    },
  };
}
