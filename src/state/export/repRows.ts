import type { Logbook } from '@/data/api';
import type { RepRow } from '@/domain/csv/columns';
import { isoDay } from '@/domain/csv/fileName';
import { countReps } from '@/domain/velocityLoss';

/** The rows of each set in turn. What sync deletes along the way is passed over. */
export function* rowsBySet(
  logbook: Logbook,
  sessions: readonly { id: string }[],
  withDiscarded: boolean,
): Generator<RepRow[]> {
  for (const { id } of sessions) {
    const found = logbook.sessions.get(id);
    if (!found) continue;
    const { session } = found;
    const athlete = logbook.athletes.get(session.athleteId);
    const exercise = logbook.exercises.get(session.exerciseId);
    if (!athlete || !exercise) continue;
    const day = isoDay(session.startedAt);

    for (const { id: setId } of found.sets) {
      const stored = logbook.sets.get(setId);
      if (!stored) continue;
      const { set, reps } = stored;
      const counted = new Map(countReps(reps).map((one) => [one.rep, one]));
      yield reps
        .filter((rep) => withDiscarded || !rep.discarded)
        .map((rep) => ({ athlete, exercise, session, day, set, rep, counted: counted.get(rep) }));
    }
  }
}
