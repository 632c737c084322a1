import type { Logbook } from './api';
import { alters, amend, removeOne, save } from './edits';
import { rederive, renumber, repsOf, setsOf } from './figures';
import { datedId, dayOfTime, SHELF } from './store/layout';
import type { Store } from './store/store';
import { encodeTrace } from './store/traceCodec';
import { deriveSet } from '@/domain/deriveSet';

/** Never synced, so that only the phone that began a session can resume it. */
const UNFINISHED = 'unfinished/';

export const unfinishedIds = ({ disk }: Store): string[] => disk.keys(SHELF.journal, UNFINISHED);

export function createRecording(store: Store): Logbook['recording'] {
  const { records, disk, samples } = store;
  return {
    newId: (sessionStartedAt) => datedId(dayOfTime(sessionStartedAt), store.randomId()),

    saveReps: (session, set, reps, traces) =>
      disk.transact(() => {
        const stored = records.live('sets', set.id);
        const derived = deriveSet(set, reps, session.lossLimitPct);
        if (!stored && reps.length === 0) throw new Error('A new set needs a repetition.');
        // A set that has been moved meanwhile stays where it was put.
        const moved = stored !== null && stored.sessionId !== session.id;

        if (!moved && !records.live('sessions', session.id)) {
          save(store, 'sessions', { ...session, endedAt: null, notes: '', state: 'active' });
          disk.write(SHELF.journal, UNFINISHED + session.id, '1');
        }
        if (!stored || (!moved && alters(stored, set))) {
          save(store, 'sets', { index: stored?.index ?? 1, ...derived.set });
          renumber(store, session.id);
        }
        reps.forEach((facts, place) => {
          const before = records.entry('reps', facts.id)?.record;
          if (before?.deleted) return;
          if (!before || alters(before, facts)) save(store, 'reps', derived.reps[place]!);
        });
        traces.forEach((trace, repId) => {
          if (records.live('reps', repId)) samples.set(repId, encodeTrace(trace));
        });
        rederive(store, set.id);
        return { set: records.live('sets', set.id)!, reps: repsOf(store, set.id) };
      }),

    endSet: (id, endedAt) => amend(store, 'sets', id, { endedAt }),

    finishSession: (id, endedAt) =>
      disk.transact(() => {
        if (!records.entry('sessions', id)) return;
        amend(store, 'sessions', id, { endedAt, state: 'finished' });
        if (setsOf(store, id).length === 0) removeOne(store, 'sessions', id);
        disk.write(SHELF.journal, UNFINISHED + id, null);
      }),
  };
}
