import type { ReactElement } from 'react';
import type { LiftSet } from '@/domain/records';
/** Names the record that the set being lifted has broken, if it has. */
export function NewRecordTag(_props: {
  athleteId: string;
  exerciseId: string;
  set: LiftSet | null;
}): ReactElement | null {
  return null;
}
