import { hasSessions, lastSession } from '../lookups';
import type { Logbook, SessionFilter } from '@/data/api';
import { weeksBefore } from '@/domain/strength/recent';

export interface Period {
  /** Absent for all of history. */
  from?: string;
  hasOlder: boolean;
}

/** The weeks that end with the latest session, so that a break in training empties no chart. */
export function readPeriod(logbook: Logbook, filter: SessionFilter, weeks: number): Period {
  const latest = lastSession(logbook, filter);
  if (!latest || weeks === Infinity) return { hasOlder: false };
  const from = weeksBefore(latest.session.startedAt, weeks);
  return { from, hasOlder: hasSessions(logbook, { ...filter, to: from }) };
}
