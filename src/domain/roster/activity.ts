import {
  differenceInCalendarISOWeeks,
  startOfDay,
  startOfISOWeek,
  subDays,
  subWeeks,
} from 'date-fns';
import type { SessionWithSets } from '../records';
import { totalReps } from '../sessionTotals';

export const TRAINED_WITHIN_DAYS = 7;
export const BLOCK_WEEKS = 12;
const LATEST_SESSIONS = 3;

export interface TrainingBlock {
  sessions: number;
  sets: number;
  reps: number;
  /** Oldest first; the last is this week. */
  repsByWeek: number[];
}

/** How many of these athletes trained today or in the six days before. */
export function countRecentlyActive(
  athletes: readonly { lastSessionAt: string | null }[],
  nowMs: number,
): number {
  const since = startOfDay(subDays(nowMs, TRAINED_WITHIN_DAYS - 1)).toISOString();
  return athletes.filter(({ lastSessionAt }) => lastSessionAt && lastSessionAt >= since).length;
}

/** The Monday on which the block that ends with this week began. */
export function blockStart(nowMs: number): string {
  return startOfISOWeek(subWeeks(nowMs, BLOCK_WEEKS - 1)).toISOString();
}

/** Totals the sessions since `start`. One dated ahead by another phone's clock counts this week. */
export function totalBlock(entries: Iterable<SessionWithSets>, start: string): TrainingBlock {
  const block = { sessions: 0, sets: 0, reps: 0, repsByWeek: Array<number>(BLOCK_WEEKS).fill(0) };
  for (const { session, sets } of entries) {
    const week = Math.min(differenceInCalendarISOWeeks(session.startedAt, start), BLOCK_WEEKS - 1);
    const reps = totalReps(sets);
    block.sessions += 1;
    block.sets += sets.length;
    block.reps += reps;
    block.repsByWeek[week] = (block.repsByWeek[week] ?? 0) + reps;
  }
  return block;
}

/** The first few of a newest-first scan. The rest stay unread. */
export function latestSessions(entries: Iterable<SessionWithSets>): SessionWithSets[] {
  const latest: SessionWithSets[] = [];
  for (const entry of entries) {
    if (latest.push(entry) === LATEST_SESSIONS) break;
  }
  return latest;
}
