import type { ReactElement } from 'react';
import type { SessionWithSets } from '@/domain/records';
/** One session as a list row that opens its summary. */
export function SessionCard(_props: {
  entry: SessionWithSets;
  lead: 'athlete' | 'day';
}): ReactElement | null {
  return null;
}
