import { hasSessions, lastSession } from '../lookups';
import type { Logbook } from '@/data/api';
import type { Exercise } from '@/domain/records';

/** One athlete in one exercise. */
export interface Subject {
  athleteId: string;
  exerciseId: string;
}

/** The exercises that an athlete, or anyone, has sessions of, and the one to show. */
export function readTrained(
  logbook: Logbook,
  { athleteId, exerciseId }: Partial<Subject>,
): { exercises: Exercise[]; shown: Exercise | undefined } {
  const isTrained = (id: string): boolean =>
    athleteId
      ? logbook.athletes.exerciseIds(athleteId).includes(id)
      : hasSessions(logbook, { exerciseId: id });
  const exercises = logbook.exercises.list().filter(({ id }) => id === exerciseId || isTrained(id));
  const find = (wanted?: string): Exercise | undefined => exercises.find(({ id }) => id === wanted);
  const shown = find(exerciseId) ?? find(lastSession(logbook, { athleteId })?.session.exerciseId);
  return { exercises, shown };
}
