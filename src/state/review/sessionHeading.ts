import type { Logbook } from '@/data/api';
import type { Exercise, Session } from '@/domain/records';

export interface SessionHeading {
  athleteName: string;
  exerciseName: string;
  headline: Exercise['headline'];
}

/** Who lifted what. A session stays readable when sync has brought it ahead of those records. */
export function headingOf(logbook: Logbook, session: Session): SessionHeading {
  const exercise = logbook.exercises.get(session.exerciseId);
  return {
    athleteName: logbook.athletes.get(session.athleteId)?.name ?? 'Unknown athlete',
    exerciseName: exercise?.name ?? 'Unknown exercise',
    headline: exercise?.headline ?? 'propulsive',
  };
}
