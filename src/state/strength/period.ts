import type { Logbook, SessionFilter } from '@/data/api';
import { weeksBefore } from '@/domain/strength/recent';

export interface Period {
  /** Absent for all of history. */
  from?: string;
  hasOlder: boolean;
}

/** The weeks that end with the latest session, so that a break in training empties no chart. */
export function readPeriod({ sessions }: Logbook, filter: SessionFilter, weeks: number): Period {
  const latest = sessions.scan(filter).next().value;
  if (!latest || weeks === Infinity) return { hasOlder: false };
  const from = weeksBefore(latest.session.startedAt, weeks);
  return { from, hasOlder: !sessions.scan({ ...filter, to: from }).next().done };
}
