import type { KeyValueStore, Storage } from '@/ports/storage';

export type StoredValue = string | Uint8Array;
export type StoredFiles = Map<string, Map<string, StoredValue>>;

export interface StorageCounts {
  keysRead: number;
  bytesRead: number;
  /** Names returned by `keys()`. */
  keysListed: number;
  keysWritten: number;
  bytesWritten: number;
  instancesOpened: number;
}

export interface MemoryStorage extends Storage {
  /** The contents, by instance and key. */
  files: StoredFiles;
  /** What was done since the last call. Bytes include the keys. */
  takeCounts(): StorageCounts;
  /** Instances used and not released since. */
  openInstances(): string[];
  /** Bytes of keys and values in the given instances, or in all. */
  size(instances?: readonly string[]): number;
  setDiskFull(full: boolean): void;
  /** Lets this many more writes through, then refuses all, as if the app had been killed. */
  dieAfter(writes: number): void;
}

const noCounts = (): StorageCounts => ({
  keysRead: 0,
  bytesRead: 0,
  keysListed: 0,
  keysWritten: 0,
  bytesWritten: 0,
  instancesOpened: 0,
});

/** To relaunch the app on the same contents, pass another storage's `files`. */
export function createMemoryStorage(
  files: StoredFiles = new Map(),
  onWrite?: (instance: string, key: string, value: StoredValue | undefined) => void,
): MemoryStorage {
  const opened = new Set<string>();
  let counts = noCounts();
  let writesLeft = Infinity;

  function open(name: string): KeyValueStore {
    const contents = files.get(name) ?? new Map<string, StoredValue>();
    files.set(name, contents);

    function file(): Map<string, StoredValue> {
      if (!opened.has(name)) counts.instancesOpened += 1;
      opened.add(name);
      return contents;
    }

    function read(key: string): StoredValue | undefined {
      const value = file().get(key);
      counts.keysRead += 1;
      counts.bytesRead += key.length + (value?.length ?? 0);
      return value;
    }

    function write(key: string, value?: StoredValue): void {
      if (writesLeft <= 0) throw new Error('No space left on the device.');
      writesLeft -= 1;
      if (value === undefined) file().delete(key);
      else file().set(key, value);
      counts.keysWritten += 1;
      counts.bytesWritten += key.length + (value?.length ?? 0);
      onWrite?.(name, key, value);
    }

    return {
      getText(key) {
        const value = read(key);
        return typeof value === 'string' ? value : undefined;
      },
      getBytes(key) {
        const value = read(key);
        return typeof value === 'string' ? undefined : value;
      },
      set: write,
      remove: (key) => write(key),
      keys() {
        counts.keysListed += file().size;
        return [...contents.keys()];
      },
      clear: () => [...file().keys()].forEach((key) => write(key)),
      release: () => void opened.delete(name),
    };
  }

  return {
    open,
    files,
    takeCounts() {
      const taken = counts;
      counts = noCounts();
      return taken;
    },
    openInstances: () => [...opened],
    size(instances = [...files.keys()]) {
      let bytes = 0;
      for (const name of instances) {
        files.get(name)?.forEach((value, key) => (bytes += key.length + value.length));
      }
      return bytes;
    },
    setDiskFull: (full) => void (writesLeft = full ? 0 : Infinity),
    dieAfter: (writes) => void (writesLeft = writes),
  };
}
