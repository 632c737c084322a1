import { alters } from '../edits';
import type { Entry } from '../store/entry';
import { isRoster } from '../store/kinds';
import type { Remote } from './documents';
import type { Kind, RecordOf } from '@/domain/records';

type AnyRecord = RecordOf[Kind];

interface Merged {
  entry: Entry;
  /** There is still something to send. */
  ahead: boolean;
}

/** What a move or a split decides. */
function placeOf(record: AnyRecord): object {
  if ('setId' in record) return { setId: record.setId };
  if (!('sessionId' in record)) return {};
  const { sessionId, bodyMassKg, includeBodyMass } = record;
  return { sessionId, bodyMassKg, includeBodyMass };
}

/** A phone insists only on a place that it chose itself, since only then has it all the parents. */
function keepsPlace(kind: Kind, local: Entry, remote: Remote): boolean {
  if (local.moves !== remote.moves) return local.moves > remote.moves;
  if (!local.placedHere) return false;
  return kind === 'reps' || local.record.updatedAt > remote.record.updatedAt;
}

/** Ending a set or session is no edit, and no edit undoes it. */
function endingOf(record: AnyRecord, other: AnyRecord): object {
  if (!('endedAt' in record && 'endedAt' in other)) return {};
  if (!record.endedAt || record.endedAt <= (other.endedAt ?? '')) return {};
  return { endedAt: record.endedAt, ...('state' in record && { state: record.state }) };
}

/** The later edit. The cloud wins a tie, and a marker leaves the phone's content until it is purged. */
function contentOf(kind: Kind, local: Entry, remote: Remote): AnyRecord {
  if (remote.record.deleted) return local.record;
  const [mine, theirs] = [local.record, remote.record];
  const edited = mine.updatedAt > theirs.updatedAt && !(mine.deleted && isRoster(kind));
  const [later, earlier] = edited ? [mine, theirs] : [theirs, mine];
  const place = placeOf(keepsPlace(kind, local, remote) ? mine : theirs);
  return { ...later, ...place, ...endingOf(earlier, later) };
}

function isDeleted(kind: Kind, local: Entry, remote: Remote): boolean {
  if (local.record.deleted === remote.record.deleted) return local.record.deleted;
  const [gone, live] = local.record.deleted ? [local, remote] : [remote, local];
  if (live.moves !== gone.moves) return gone.moves > live.moves;
  // An edit to one part of a deleted session would bring back a stump of it, and its athlete.
  return !isRoster(kind) || gone.record.updatedAt >= live.record.updatedAt;
}

/** Merges the cloud's version into the phone's, which may or may not have an unsent change. */
export function merge(kind: Kind, local: Entry, remote: Remote, unsent: boolean): Merged {
  const moves = Math.max(local.moves, remote.moves);
  const isLater = local.record.updatedAt > remote.record.updatedAt;
  const { updatedAt } = (isLater ? local : remote).record;
  const deleted = unsent ? isDeleted(kind, local, remote) : remote.record.deleted;
  const record = { ...contentOf(kind, local, remote), deleted, updatedAt };
  const lacks = (version: object): boolean => alters<object>(remote.record, version);
  // An unsent record that lost still goes, to give the cloud the figures worked out after the merge.
  const differs = deleted
    ? !remote.record.deleted
    : lacks(record) || (unsent && lacks(local.record));
  const ahead = differs || moves > remote.moves;
  const placedHere = (ahead && keepsPlace(kind, local, remote)) || undefined;
  return { entry: { ...remote, record, moves, placedHere }, ahead };
}
