import type { ReactElement } from 'react';

/** The exercises that an athlete has done, each with its trends and records. */
export function AthleteProgress(_props: { athleteId: string }): ReactElement | null {
  return null;
}
