import { isSameDay } from 'date-fns';
import type { SessionWithSets } from '@/domain/records';

export interface HistoryRow {
  entry: SessionWithSets;
  /** The first row of its day, by the phone's time zone. */
  opensDay: boolean;
}

/** Gives the first `count` rows of a scan, and reads each session once however often it is asked. */
export function lazyRows(scan: Iterator<SessionWithSets, void>): (count: number) => HistoryRow[] {
  const rows: HistoryRow[] = [];
  return (count) => {
    while (rows.length < count) {
      const { done, value: entry } = scan.next();
      if (done) break;
      const above = rows.at(-1)?.entry.session;
      const opensDay = !above || !isSameDay(above.startedAt, entry.session.startedAt);
      rows.push({ entry, opensDay });
    }
    return rows.slice(0, count);
  };
}
