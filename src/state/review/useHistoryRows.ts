import { useState } from 'react';
import { useLogbook } from '../useLogbook';
import { lazyRows, type HistoryRow } from './historyRows';

const PAGE_SIZE = 20;

/** The newest sessions, and the way to read a page of older ones. */
export function useHistoryRows(
  athleteId?: string,
  exerciseId?: string,
): { rows: HistoryRow[]; readMore: () => void } {
  const [wanted, setWanted] = useState(PAGE_SIZE);
  const firstRows = useLogbook((logbook) =>
    lazyRows(logbook.sessions.scan({ athleteId, exerciseId })),
  );
  const rows = firstRows(wanted);
  return { rows, readMore: () => setWanted(rows.length + PAGE_SIZE) };
}
