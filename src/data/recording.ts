import type { Logbook, SessionFacts } from './api';
import { alters, amend, bringBack, markUnsent, save } from './edits';
import { rederive, renumber, repsOf } from './figures';
import { afterSetLeft, clearIfEmpty, countMove } from './placing';
import { datedId, dayOfTime } from './store/layout';
import type { Store } from './store/store';
import { encodeTrace } from './store/traceCodec';
import { sweepOne } from './sweeper';
import { deriveSet, type RepFacts, type SetFacts } from '@/domain/deriveSet';

/** Sync may delete an athlete or exercise while the recorder is still using it. */
function keepAlive(store: Store, kind: 'athletes' | 'exercises', id: string): void {
  if (store.records.live(kind, id)) return;
  const entry = store.records.entry(kind, id) ?? store.lastSeen.get(id);
  if (!entry) throw new Error(`The session names none of the ${kind} on this phone.`);
  while (sweepOne(store));
  bringBack(store, kind, entry);
}

function saveSession(store: Store, session: SessionFacts): void {
  keepAlive(store, 'athletes', session.athleteId);
  keepAlive(store, 'exercises', session.exerciseId);
  const entry = store.records.entry('sessions', session.id);
  if (entry && !entry.record.deleted) return;
  store.unfinished.mark(session.id, true);
  if (entry) bringBack(store, 'sessions', entry);
  else save(store, 'sessions', { ...session, endedAt: null, notes: '', state: 'active' });
}

function saveSet(
  store: Store,
  set: SetFacts,
  reps: readonly RepFacts[],
  lossLimitPct: number,
): void {
  const { records } = store;
  const stored = records.live('sets', set.id);
  if (!stored && reps.length === 0) throw new Error('A new set needs a repetition.');
  const derived = deriveSet(set, reps, lossLimitPct);

  if (!stored) save(store, 'sets', { index: 1, ...derived.set });
  else if (alters(stored, set)) save(store, 'sets', { ...stored, ...set });
  reps.forEach((facts, place) => {
    const before = records.entry('reps', facts.id)?.record;
    if (!before || (!before.deleted && alters(before, facts)))
      save(store, 'reps', derived.reps[place]!);
  });
  if (stored && stored.sessionId !== set.sessionId) {
    countMove(store, set.id);
    afterSetLeft(store, stored.sessionId);
  }
  renumber(store, set.sessionId);
  rederive(store, set.id);
}

export function createRecording(store: Store): Logbook['recording'] {
  const { records, disk, samples } = store;
  return {
    newId: (sessionStartedAt) => datedId(dayOfTime(sessionStartedAt), store.randomId()),

    saveReps: (session, set, reps, traces) =>
      disk.transact(() => {
        const day = dayOfTime(session.startedAt);
        if ([session, set, ...reps].some(({ id }) => !id.startsWith(`${day}-`))) {
          throw new Error('Ids must come from newId, with the start of their own session.');
        }
        saveSession(store, session);
        saveSet(store, set, reps, session.lossLimitPct);
        traces.forEach((trace, repId) => {
          if (!records.live('reps', repId)) return;
          samples.set(repId, encodeTrace(trace));
          markUnsent(store, { kind: 'reps', id: repId });
        });
        return { set: records.live('sets', set.id)!, reps: repsOf(store, set.id) };
      }),

    endSet: (id, endedAt) => amend(store, 'sets', id, { endedAt }),

    finishSession: (id, endedAt) =>
      disk.transact(() => {
        amend(store, 'sessions', id, { endedAt, state: 'finished' });
        clearIfEmpty(store, id);
        store.unfinished.mark(id, false);
      }),
  };
}
