import { startOfDay } from 'date-fns';
import { readBests } from './bests';
import type { Subject } from './subject';
import type { Logbook } from '@/data/api';
import type { Zone } from '@/domain/records';
import { advise, type Advice } from '@/domain/strength/advice';
import { heaviestOf } from '@/domain/strength/bests';
import { CURRENT_WEEKS, lastWeeksOfTraining, weeksBefore } from '@/domain/strength/recent';

/** Readiness and the next load. "Today" is the day on which the session began. */
export function readAdvice(
  logbook: Logbook,
  subject: Subject,
  sessionId: string,
  zone: Zone | null,
): Advice | null {
  const { sessions, exercises, settings } = logbook;
  const exercise = exercises.get(subject.exerciseId);
  if (!exercise) return null;
  // A session is stored only with its first repetition.
  const midnight = startOfDay(
    sessions.get(sessionId)?.session.startedAt ?? Date.now(),
  ).toISOString();
  const from = weeksBefore(midnight, CURRENT_WEEKS);
  return advise({
    exercise,
    zone,
    today: [...sessions.scan({ ...subject, from: midnight })],
    earlierDays: [...lastWeeksOfTraining(sessions.scan({ ...subject, from, to: midnight }))],
    liftedKg: heaviestOf(readBests(logbook, subject))?.loadKg ?? 0,
    unit: settings.get().massUnit,
  });
}
