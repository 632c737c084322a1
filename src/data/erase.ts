import { StorageFull } from './api';
import { SHELF } from './store/layout';
import type { Store } from './store/store';

const ERASING = 'erasing';

/** With the roster gone the phone looks empty. The lists of the other shelves go last. */
function shelvesToErase({ disk, unsent, unsettled }: Store): string[] {
  const dated = [...disk.keys(SHELF.catalogue), ...unsent.days(), ...unsettled.days()];
  const { roster, digests, damaged, sync, backlog, catalogue, journal } = SHELF;
  return [
    ...new Set([
      roster,
      ...dated.sort().reverse(),
      digests,
      damaged,
      sync,
      backlog,
      catalogue,
      journal,
    ]),
  ];
}

/** Called at launch too, so that a kill cannot leave a phone half erased. */
export function finishErasing(store: Store): void {
  if (store.disk.text(SHELF.journal, ERASING)) shelvesToErase(store).forEach(store.disk.clear);
}

export async function erasePhone(store: Store, pace: () => Promise<void>): Promise<void> {
  const { disk, changes } = store;
  await pace();
  disk.write(SHELF.journal, ERASING, '1');
  if (disk.unsavedWrites() > 0) {
    disk.write(SHELF.journal, ERASING, null);
    throw new StorageFull();
  }
  try {
    for (const shelf of shelvesToErase(store)) {
      disk.clear(shelf);
      await pace();
    }
  } finally {
    finishErasing(store);
    changes.announce();
  }
}
