import { amend } from './edits';
import type { Store } from './store/store';
import { deriveSet } from '@/domain/deriveSet';
import type { LiftSet, Repetition } from '@/domain/records';

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** In the order they were lifted. Only facts decide it, so every phone finds the same order. */
export function setsOf({ records }: Store, sessionId: string): LiftSet[] {
  return records
    .liveChildren('sets', sessionId)
    .sort((a, b) => compare(a.startedAt, b.startedAt) || compare(a.id, b.id));
}

export function shownSetsOf(store: Store, sessionId: string): LiftSet[] {
  return setsOf(store, sessionId).filter(({ id }) => !store.records.entry('sets', id)?.hollow);
}

export function repsOf({ records }: Store, setId: string): Repetition[] {
  return records
    .liveChildren('reps', setId)
    .sort(
      (a, b) => compare(a.recordedAt, b.recordedAt) || a.startMs - b.startMs || compare(a.id, b.id),
    );
}

/** Brings the figures of a set and of its repetitions in line with their facts. */
export function rederive(store: Store, setId: string, write = amend): void {
  const entry = store.records.entry('sets', setId);
  if (!entry || entry.record.deleted) return;
  const reps = repsOf(store, setId);
  const hollow = reps.length === 0 || undefined;
  if (entry.hollow !== hollow) {
    store.put('sets', { ...entry, hollow });
    renumber(store, entry.record.sessionId, write);
  }
  const session = store.records.entry('sessions', entry.record.sessionId)?.record;
  if (hollow || !session) return;
  const derived = deriveSet(store.records.live('sets', setId)!, reps, session.lossLimitPct);
  for (const rep of derived.reps) write(store, 'reps', rep.id, rep);
  write(store, 'sets', setId, derived.set);
}

export function renumber(store: Store, sessionId: string, write = amend): void {
  shownSetsOf(store, sessionId).forEach(({ id }, place) =>
    write(store, 'sets', id, { index: place + 1 }),
  );
}
