import { readPeriod } from './period';
import type { Logbook, SessionFilter } from '@/data/api';
import { recentPower, type Contender, type Measure } from '@/domain/strength/ranking';
import { CURRENT_WEEKS } from '@/domain/strength/recent';
import { oneRepMaxTrend, soundEstimate, type Dated } from '@/domain/strength/trends';

/** Those who trained an exercise in its last weeks and are not archived, for `rank`. */
export function readContenders(
  logbook: Logbook,
  exerciseId: string,
  weeks = CURRENT_WEEKS,
  measure: Measure = 'oneRepMax',
): { contenders: Contender[]; hasOlder: boolean } {
  const { sessions, athletes, exercises } = logbook;
  const mvtMs = exercises.get(exerciseId)?.mvtMs;
  if (!mvtMs) return { contenders: [], hasOlder: false };

  const resultOf = (filter: SessionFilter): Dated | null => {
    if (measure === 'power') return recentPower(sessions.scan(filter));
    // Most often the latest session is enough, and the others stay unread.
    const latest = soundEstimate(sessions.scan(filter), mvtMs);
    return latest ?? oneRepMaxTrend([...sessions.scan(filter)], mvtMs).at(-1) ?? null;
  };

  const { from, hasOlder } = readPeriod(logbook, { exerciseId }, weeks);
  const contenders = sessions.athleteIds({ exerciseId, from }).flatMap((athleteId) => {
    const athlete = athletes.get(athleteId);
    if (!athlete || athlete.archived) return [];
    return [{ athlete, result: resultOf({ athleteId, exerciseId, from }) }];
  });
  return { contenders, hasOlder };
}
