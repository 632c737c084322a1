import type { ReactElement } from 'react';

/** Picks one athlete or several, by name or by group. */
export function AthleteSheet(_props: {
  chosen: readonly string[];
  hidden?: readonly string[];
  onDone: (athleteIds: string[]) => void;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
