import { median } from 'simple-statistics';
import { lastSession } from '../lookups';
import type { Logbook } from '@/data/api';
import { wasLifted } from '@/domain/sessionTotals';
import {
  ofLastVisit,
  ownFinishedSets,
  sessionIdsOf,
  type Workout,
} from '@/domain/training/workout';

/** Enough sets to outvote an odd one, and few enough to follow a change of technique. */
const SETS_FOR_RANGE = 9;

/** The load with which the athlete last began this exercise. */
export function lastOpeningLoadKg(
  logbook: Logbook,
  athleteId: string,
  exerciseId: string,
): number | null {
  return lastSession(logbook, { athleteId, exerciseId })?.sets[0]?.loadKg ?? null;
}

/** How far the bar travelled in the first lifter's recent sets of the workout's exercise. */
export function recentRangeM(logbook: Logbook, workout: Workout): number | null {
  const filter = { athleteId: workout.lifters[0].athleteId, exerciseId: workout.plan.exerciseId };
  const ranges: number[] = [];
  for (const { sets } of logbook.sessions.scan(filter)) {
    const lifted = ownFinishedSets(workout, sets).filter(wasLifted);
    ranges.push(...lifted.map((set) => set.rangeM));
    if (ranges.length >= SETS_FOR_RANGE) break;
  }
  return ranges.length > 0 ? median(ranges) : null;
}

/** The ids of a finished workout's sessions that were kept, from its last visit to the gym. */
export function sessionsToSumUp(logbook: Logbook, workout: Workout): string[] {
  const ids = [...workout.pastSessionIds, ...sessionIdsOf(workout.lifters)];
  const stored = ids.flatMap((id) => logbook.sessions.get(id)?.session ?? []);
  return ofLastVisit(stored).map(({ id }) => id);
}
