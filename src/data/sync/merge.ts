import { alters } from '../edits';
import type { Entry } from '../store/entry';
import { isRoster } from '../store/kinds';
import type { Remote } from './documents';
import type { Kind, LiftSet, RecordOf } from '@/domain/records';

type AnyRecord = RecordOf[Kind];

/** What moving a set decides. */
function placeOf(record: AnyRecord): Partial<LiftSet> | { setId: string } {
  if ('setId' in record) return { setId: record.setId };
  if (!('sessionId' in record)) return {};
  const { sessionId, bodyMassKg, includeBodyMass } = record;
  return { sessionId, bodyMassKg, includeBodyMass };
}

/** Ending a set or session is no edit, and no edit undoes it. */
function endingOf(record: AnyRecord, other: AnyRecord): object {
  if (!('endedAt' in record && 'endedAt' in other)) return {};
  if (!record.endedAt || record.endedAt <= (other.endedAt ?? '')) return {};
  return { endedAt: record.endedAt, ...('state' in record && { state: record.state }) };
}

/** The later edit, in the place where it was last moved to. The cloud wins a tie. */
function contentOf(kind: Kind, local: Entry, remote: Remote): AnyRecord {
  if (remote.record.deleted) return local.record;
  const [mine, theirs] = [local.record, remote.record];
  const edited = !(mine.deleted && isRoster(kind)) && mine.updatedAt > theirs.updatedAt;
  const [later, earlier] = edited ? [mine, theirs] : [theirs, mine];
  const placed = local.moves === remote.moves ? later : local.moves > remote.moves ? mine : theirs;
  return { ...later, ...placeOf(placed), ...endingOf(earlier, later) } as AnyRecord;
}

function isDeleted(kind: Kind, local: Entry, remote: Remote): boolean {
  if (local.record.deleted === remote.record.deleted) return local.record.deleted;
  const [gone, live] = local.record.deleted ? [local, remote] : [remote, local];
  if (live.moves !== gone.moves) return gone.moves > live.moves;
  // An edit to one part of a deleted session would bring back a stump of it, and its athlete.
  return !isRoster(kind) || gone.record.updatedAt >= live.record.updatedAt;
}

/** Merges the cloud's version into the phone's. `ahead` means that there is still something to send. */
export function merge(
  kind: Kind,
  local: Entry,
  remote: Remote,
  unsent: boolean,
): { entry: Entry; ahead: boolean } {
  const moves = Math.max(local.moves, remote.moves);
  const isLater = local.record.updatedAt > remote.record.updatedAt;
  const { updatedAt } = (isLater ? local : remote).record;
  const deleted = unsent ? isDeleted(kind, local, remote) : remote.record.deleted;
  const differs = deleted
    ? !remote.record.deleted
    : isLater || (unsent && alters<object>(remote.record, local.record));
  return {
    entry: { ...remote, moves, record: { ...contentOf(kind, local, remote), deleted, updatedAt } },
    ahead: differs || moves > remote.moves,
  };
}
