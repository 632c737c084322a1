import { createCalendar, type Calendar } from './calendar';
import { createChanges, type Changes } from './changes';
import { createDisk, type Disk } from './disk';
import type { Ref } from './kinds';
import { createRecords, type Entry, type Records } from './records';
import { createSamples, type Samples } from './samples';
import { createShelves } from './shelves';
import { createValues, type Values } from './values';
import { createWorklist, type Worklist } from './worklist';
import type { Kind } from '@/domain/records';
import type { FaultReporter } from '@/ports/faults';
import type { Storage } from '@/ports/storage';

export interface StoreOptions {
  storage: Storage;
  /** A UUID, or any text whose last 16 letters and digits are unique. */
  randomId: () => string;
  faults: FaultReporter;
  now?: () => number;
}

/** The parts that the logbook and sync share. */
export interface Store extends Required<Omit<StoreOptions, 'storage'>> {
  changes: Changes;
  disk: Disk;
  values: Values;
  records: Omit<Records, 'put' | 'purge'>;
  calendar: Calendar;
  samples: Samples;
  /** Records with a change that the cloud has not acknowledged. */
  unsent: Worklist;
  /** Records that a merge may have left to be purged, cleared away or brought back. */
  unsettled: Worklist;
  /** Stores an entry as it is given, and keeps the indexes in step. */
  put<K extends Kind>(kind: K, entry: Entry<K>): void;
  /** Leaves nothing of one record. */
  purge(ref: Ref): void;
}

export function createStore({ storage, randomId, faults, now = Date.now }: StoreOptions): Store {
  const changes = createChanges();
  const shelves = createShelves(storage);
  const disk = createDisk(shelves, faults, changes.announce);
  const values = createValues(shelves, disk, faults, changes.deferred);
  const records = createRecords(disk, values);
  const calendar = createCalendar(disk, values, records);
  const samples = createSamples(disk);
  const unsent = createWorklist(disk, 'unsent');
  const unsettled = createWorklist(disk, 'unsettled');

  function withCalendar({ kind, id }: Ref, change: () => void): void {
    if (kind !== 'sessions') return change();
    const before = records.live(kind, id);
    change();
    const after = records.live(kind, id);
    if (before && !after) calendar.refresh(before);
    if (after && !before) calendar.refresh(after);
  }

  return {
    ...{ randomId, faults, now, changes, disk, values, records, calendar, samples },
    unsent,
    unsettled,
    put: (kind, entry) =>
      withCalendar({ kind, id: entry.record.id }, () => records.put(kind, entry)),
    purge(ref) {
      withCalendar(ref, () => records.purge(ref.kind, ref.id));
      if (ref.kind === 'reps') samples.set(ref.id, null);
      unsent.mark(ref, false);
      unsettled.mark(ref, false);
    },
  };
}
