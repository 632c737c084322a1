import type { Logbook } from '@/data/api';
import type { Exercise, Session } from '@/domain/records';

export interface SessionHeading {
  athleteName: string;
  exerciseName: string;
  headline: Exercise['headline'];
}

/** Who lifted what. A row can outlive a deleted athlete by one render, hence the blanks. */
export function headingOf(logbook: Logbook, session: Session): SessionHeading {
  const exercise = logbook.exercises.get(session.exerciseId);
  return {
    athleteName: logbook.athletes.get(session.athleteId)?.name ?? '',
    exerciseName: exercise?.name ?? '',
    headline: exercise?.headline ?? 'propulsive',
  };
}
