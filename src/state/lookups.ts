import type { Logbook, SessionFilter } from '@/data/api';
import type { Exercise, SessionWithSets } from '@/domain/records';

/** Those that a new session can use. */
export function activeExercises(logbook: Logbook): Exercise[] {
  return logbook.exercises.list().filter(({ retired }) => !retired);
}

export function lastSession(logbook: Logbook, filter?: SessionFilter): SessionWithSets | null {
  for (const entry of logbook.sessions.scan(filter)) return entry;
  return null;
}

export function hasSessions(logbook: Logbook, filter?: SessionFilter): boolean {
  return lastSession(logbook, filter) !== null;
}
