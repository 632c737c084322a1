import { createCalendar, type Calendar } from './calendar';
import { createChanges, type Changes } from './changes';
import { createDamage, type Damage } from './damage';
import { createDigests, type Digests } from './digests';
import { createDisk, type Disk } from './disk';
import type { Entry } from './entry';
import { isRoster, shelfOf, type Ref } from './kinds';
import { createRecords, type Records } from './records';
import { createSamples, type Samples } from './samples';
import { createShelves } from './shelves';
import { createUnfinished, type Unfinished } from './unfinished';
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
  /** Runs work soon, after the screen has had its turn. */
  defer?: (work: () => void) => void;
}

/** The parts that the logbook and sync share. */
export interface Store extends Required<Omit<StoreOptions, 'storage'>> {
  changes: Changes;
  disk: Disk;
  damage: Damage;
  values: Values;
  records: Omit<Records, 'put'>;
  calendar: Calendar;
  samples: Samples;
  digests: Digests;
  unfinished: Unfinished;
  /** Records with a change that the cloud has not acknowledged. */
  unsent: Worklist;
  /** Records that a merge may have left to be purged, cleared away or brought back. */
  unsettled: Worklist;
  /** Unsent records that the rules refused. */
  refused: Worklist;
  /** Athletes and exercises purged since launch, by id, in case a session still needs one. */
  lastSeen: ReadonlyMap<string, Entry>;
  /** Stores an entry as it is given, and keeps the indexes in step. */
  put<K extends Kind>(kind: K, entry: Entry<K>): void;
  /** Leaves nothing of one record. */
  purge(ref: Ref): void;
}

/** What screens see of an entry. Sending it to the cloud changes none of that. */
const shownOf = (entry: Entry | null): string => JSON.stringify([entry?.record, entry?.hollow]);

export function createStore(options: StoreOptions): Store {
  const {
    storage,
    randomId,
    faults,
    now = Date.now,
    defer = (work) => void setTimeout(work),
  } = options;
  const changes = createChanges();
  const shelves = createShelves(storage);
  const disk = createDisk(shelves, faults, changes.announce);
  const damage = createDamage(disk, faults, changes);
  const values = createValues(shelves, disk, damage);
  const records = createRecords(disk, values);
  const calendar = createCalendar(disk, values, records);
  const samples = createSamples(disk, damage);
  const digests = createDigests(disk, changes);
  const unfinished = createUnfinished(disk);
  const unsent = createWorklist(disk, 'unsent');
  const unsettled = createWorklist(disk, 'unsettled');
  const refused = createWorklist(disk, 'refused');
  const lastSeen = new Map<string, Entry>();

  function withIndexes({ kind, id }: Ref, change: () => void): void {
    const [before, entry] = [records.live(kind, id), records.entry(kind, id)];
    change();
    if (kind === 'reps' || shownOf(entry) === shownOf(records.entry(kind, id))) return;
    const after = records.live(kind, id);
    for (const record of [before, after]) {
      const session =
        record && 'sessionId' in record ? records.live('sessions', record.sessionId) : record;
      if (session && 'athleteId' in session) digests.touch(session.athleteId, session.startedAt);
    }
    const cameOrWent = before && after ? null : (before ?? after);
    if (!cameOrWent) return;
    if ('athleteId' in cameOrWent) calendar.refresh(cameOrWent);
    if (kind === 'athletes') digests.touch(id);
    // Sessions stay hidden while sync has yet to bring their exercise.
    if (kind === 'exercises' && !calendar.sessions({ exerciseId: id }).next().done)
      digests.dropAll();
  }

  return {
    randomId,
    faults,
    now,
    defer,
    changes,
    disk,
    damage,
    values,
    records,
    calendar,
    samples,
    digests,
    unfinished,
    unsent,
    unsettled,
    refused,
    lastSeen,
    put: (kind, entry) =>
      withIndexes({ kind, id: entry.record.id }, () => records.put(kind, entry.record.id, entry)),
    purge(ref) {
      const entry = records.entry(ref.kind, ref.id);
      if (entry && isRoster(ref.kind)) lastSeen.set(ref.id, entry);
      withIndexes(ref, () => records.put(ref.kind, ref.id, null));
      damage.forget(shelfOf(ref.kind, ref.id), `${ref.kind}/${ref.id}`);
      if (ref.kind === 'reps') samples.purge(ref.id);
      if (ref.kind === 'sessions') unfinished.mark(ref.id, false);
      for (const list of [unsent, unsettled, refused]) list.mark(ref, false);
    },
  };
}
