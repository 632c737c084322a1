import type { KeyValueStore, Storage } from '@/ports/storage';

/** How many shelves of a family stay open. Opening one more releases the one longest unused. */
const MOST_OPEN: Record<string, number> = { month: 24, day: 6 };

interface OpenShelf {
  file: KeyValueStore;
  /** Values already parsed, by key. They go when the shelf is released. */
  parsed: Map<string, unknown>;
}

export type Shelves = (name: string) => OpenShelf;

export function createShelves(storage: Storage): Shelves {
  const open = new Map<string, OpenShelf & { family: string; usedAt: number }>();
  let uses = 0;

  function makeRoom(family: string): void {
    const kin = [...open].filter(([, shelf]) => shelf.family === family);
    if (kin.length < (MOST_OPEN[family] ?? Infinity)) return;
    const [name, oldest] = kin.reduce((a, b) => (a[1].usedAt < b[1].usedAt ? a : b));
    open.delete(name);
    oldest.file.release();
  }

  return (name) => {
    let shelf = open.get(name);
    if (!shelf) {
      const family = name.replace(/-.*/, '');
      makeRoom(family);
      shelf = { file: storage.open(name), parsed: new Map(), family, usedAt: 0 };
      open.set(name, shelf);
    }
    shelf.usedAt = ++uses;
    return shelf;
  };
}
