import type { Subject } from './subject';
import type { Logbook } from '@/data/api';
import type { LiftSet } from '@/domain/records';
import {
  brokenRecord,
  NO_BESTS,
  withSets,
  type Bests,
  type RecordKind,
} from '@/domain/strength/bests';

/** The all-time records, without those of `exceptSessionId`. */
export function readBests(logbook: Logbook, subject: Subject, exceptSessionId?: string): Bests {
  const exercise = logbook.exercises.get(subject.exerciseId);
  if (!exercise) return NO_BESTS;
  const sets = [...logbook.sessions.scan(subject)]
    .reverse()
    .flatMap((entry) => (entry.session.id === exceptSessionId ? [] : entry.sets));
  return withSets(NO_BESTS, sets, exercise.headline);
}

/** The record that the set being lifted has broken so far. */
export function readNewRecord(
  logbook: Logbook,
  subject: Subject,
  set: LiftSet | null,
): RecordKind | null {
  // Read before the first repetition too, so that any slow work is over by then.
  const sessions = readBests(logbook, subject, set?.sessionId);
  const exercise = logbook.exercises.get(subject.exerciseId);
  if (!set || !exercise) return null;
  const sets = logbook.sessions.get(set.sessionId)?.sets.filter(({ id }) => id !== set.id) ?? [];
  return brokenRecord(set, { sessions, sets }, exercise.headline);
}
