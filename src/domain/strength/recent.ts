import { millisecondsInWeek } from 'date-fns/constants';
import type { SessionWithSets } from '../records';
import { wasLifted } from '../sessionTotals';
import { ENOUGH_LOADS } from './line';
import { countLoads, pointsOf } from './points';

/** Sessions within this many weeks may share one line. */
const PROFILE_WEEKS = 4;
/** Training within this many weeks still says something about an athlete's present strength. */
export const CURRENT_WEEKS = 12;

export function weeksBefore(instant: string, weeks: number): string {
  return new Date(Date.parse(instant) - weeks * millisecondsInWeek).toISOString();
}

/** The four weeks that end with the latest session, however long ago that was. */
export function* lastWeeksOfTraining(
  newestFirst: Iterable<SessionWithSets>,
): Generator<SessionWithSets, void> {
  let from: string | undefined;
  for (const entry of newestFirst) {
    if (!entry.sets.some(wasLifted)) continue;
    from ??= weeksBefore(entry.session.startedAt, PROFILE_WEEKS);
    if (entry.session.startedAt < from) return;
    yield entry;
  }
}

/** The latest session with three loads, so that old warm-ups do not swamp it; else all four weeks. */
export function defaultChoice(newestFirst: Iterable<SessionWithSets>): SessionWithSets[] {
  const weeks: SessionWithSets[] = [];
  for (const entry of lastWeeksOfTraining(newestFirst)) {
    if (countLoads(pointsOf([entry])) >= ENOUGH_LOADS) return [entry];
    weeks.push(entry);
  }
  return weeks;
}
