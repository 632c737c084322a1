import type { ReactElement } from 'react';
import type { Zone } from '@/domain/records';
/** Today's readiness and the next load, for the rest screen. */
export function RestAdvice(_props: {
  athleteId: string;
  exerciseId: string;
  sessionId: string;
  zone: Zone | null;
  loadKg: number;
  onUseLoad: (loadKg: number) => void;
}): ReactElement | null {
  return null;
}
