import { readPeriod } from './period';
import type { Logbook } from '@/data/api';
import type { SessionWithSets } from '@/domain/records';
import type { Contender } from '@/domain/strength/ranking';
import { CURRENT_WEEKS } from '@/domain/strength/recent';
import { oneRepMaxTrend, soundEstimate } from '@/domain/strength/trends';

/** Those who trained an exercise in its last weeks and are not archived, for `rank`. */
export function readContenders(
  logbook: Logbook,
  exerciseId: string,
  weeks = CURRENT_WEEKS,
): { contenders: Contender[]; hasOlder: boolean } {
  const exercise = logbook.exercises.get(exerciseId);
  const { from, hasOlder } = readPeriod(logbook, { exerciseId }, weeks);
  const byAthlete = new Map<string, SessionWithSets[]>();
  for (const entry of logbook.sessions.scan({ exerciseId, from })) {
    const { athleteId } = entry.session;
    byAthlete.set(athleteId, [...(byAthlete.get(athleteId) ?? []), entry]);
  }

  const contenders = [...byAthlete].flatMap(([athleteId, sessions]) => {
    const athlete = logbook.athletes.get(athleteId);
    if (!exercise || !athlete || athlete.archived) return [];
    const { mvtMs } = exercise;
    const estimate = soundEstimate(sessions, mvtMs) ?? oneRepMaxTrend(sessions, mvtMs).at(-1);
    return [{ athlete, estimate: estimate ?? null }];
  });
  return { contenders, hasOlder };
}
