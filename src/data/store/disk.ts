import { interruptedChange, writeChange, type Value, type Write } from './journal';
import type { Shelves } from './shelves';
import type { FaultReporter } from '@/ports/faults';

/** Writes held in memory, by shelf and key. */
type Layer = Map<string, Map<string, Value>>;

/** Storage in which a change is whole or absent, and a refused write waits in memory. */
export interface Disk {
  text(shelf: string, key: string): string | undefined;
  bytes(shelf: string, key: string): Uint8Array | undefined;
  /** The keys that begin with the prefix, without it. */
  keys(shelf: string, prefix?: string): string[];
  write(shelf: string, key: string, value: Value): void;
  /** All that `work` writes is one change. If it throws, nothing is written. */
  transact<T>(work: () => T): T;
  /** Empties a shelf at once, outside any change. No write may be waiting. */
  clear(shelf: string): void;
  unsavedWrites(): number;
  retry(): void;
}

function hold(layer: Layer, [shelf, key, value]: Write): void {
  layer.set(shelf, (layer.get(shelf) ?? new Map<string, Value>()).set(key, value));
}

function writesOf(layer: Layer): Write[] {
  const writes: Write[] = [];
  layer.forEach((values, shelf) =>
    values.forEach((value, key) => writes.push([shelf, key, value])),
  );
  return writes;
}

export function createDisk(shelves: Shelves, faults: FaultReporter, changed: () => void): Disk {
  const queue: Write[][] = [];
  const queued: Layer = new Map();
  let draft: Layer | null = null;
  let failing = false;

  function flush(): void {
    try {
      for (let change = queue[0]; change; change = queue[0]) {
        writeChange(shelves, change);
        queue.shift();
      }
      queued.clear();
      failing = false;
    } catch (error) {
      if (!failing) faults.report(error, 'storage');
      failing = true;
    }
  }

  function commit(change: Write[]): void {
    queue.push(change);
    flush();
    if (failing) change.forEach((write) => hold(queued, write));
  }

  function transact<T>(work: (layer: Layer) => T): T {
    if (draft) return work(draft);
    const layer: Layer = (draft = new Map());
    let result: T;
    try {
      result = work(layer);
    } catch (error) {
      layer.forEach((_, shelf) => shelves(shelf).parsed.clear());
      throw error;
    } finally {
      draft = null;
    }
    if (layer.size > 0) {
      commit(writesOf(layer));
      changed();
    }
    return result;
  }

  function held(shelf: string, key: string): Value | undefined {
    const drafted = draft?.get(shelf)?.get(key);
    return drafted === undefined ? queued.get(shelf)?.get(key) : drafted;
  }

  try {
    commit(interruptedChange(shelves));
  } catch (error) {
    // The parser's own message would quote the journal, names included.
    faults.report(new Error(`The journal is unreadable: ${(error as Error).name}.`), 'storage');
  }

  return {
    text(shelf, key) {
      const value = held(shelf, key);
      if (value === undefined) return shelves(shelf).file.getText(key);
      return typeof value === 'string' ? value : undefined;
    },
    bytes(shelf, key) {
      const value = held(shelf, key);
      if (value === undefined) return shelves(shelf).file.getBytes(key);
      return value === null || typeof value === 'string' ? undefined : value;
    },
    keys(shelf, prefix = '') {
      let keys = shelves(shelf).file.keys();
      for (const values of [queued.get(shelf), draft?.get(shelf)]) {
        if (!values) continue;
        keys = [...new Set([...keys, ...values.keys()])].filter((key) => values.get(key) !== null);
      }
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    write(shelf, key, value) {
      shelves(shelf).parsed.delete(key);
      transact((layer) => hold(layer, [shelf, key, value]));
    },
    transact,
    clear(shelf) {
      shelves(shelf).file.clear();
      shelves(shelf).parsed.clear();
    },
    unsavedWrites: () => queue.reduce((count, change) => count + change.length, 0),
    retry() {
      if (!failing) return;
      flush();
      if (!failing) changed();
    },
  };
}
