import type { ReactElement } from 'react';

/** Asks for the body masses that are missing, and saves them. */
export function BodyMassSheet(_props: {
  athleteIds: readonly string[];
  reason: string;
  onDone: () => void;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
