import { putLocal, removeOne } from './edits';
import { renumber, repsOf, setsOf } from './figures';
import type { Ref } from './store/kinds';
import type { Store } from './store/store';

export function clearIfEmpty(store: Store, sessionId: string): void {
  const session = store.records.live('sessions', sessionId);
  if (!session || setsOf(store, sessionId).length > 0) return;
  if (session.state === 'finished' || store.unfinished.has(sessionId)) {
    removeOne(store, 'sessions', sessionId);
  }
}

export function afterSetLeft(store: Store, sessionId: string): void {
  renumber(store, sessionId);
  clearIfEmpty(store, sessionId);
}

const withReps = (store: Store, setId: string): Ref[] => [
  { kind: 'sets', id: setId },
  ...repsOf(store, setId).map(({ id }): Ref => ({ kind: 'reps', id })),
];

export function movesOf(store: Store, setId: string): number {
  return Math.max(
    ...withReps(store, setId).map(({ kind, id }) => store.records.entry(kind, id)!.moves),
  );
}

/** A higher count takes a set and its repetitions out of the reach of a delete at the old place. */
export function countMove(store: Store, setId: string): void {
  const moves = movesOf(store, setId) + 1;
  for (const { kind, id } of withReps(store, setId)) {
    putLocal(store, kind, { ...store.records.entry(kind, id)!, moves });
  }
}
