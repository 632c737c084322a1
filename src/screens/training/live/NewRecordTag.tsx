import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/ui';
import type { LiftSet } from '@/domain/records';
import type { RecordKind } from '@/domain/strength/bests';
import { formatMass } from '@/domain/units';
import { readNewRecord } from '@/state/strength/bests';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

interface NewRecordTagProps {
  athleteId: string;
  exerciseId: string;
  set: LiftSet | null;
}

/** Names the record that the set being lifted has broken, if it has. */
export function NewRecordTag({
  athleteId,
  exerciseId,
  set,
}: NewRecordTagProps): ReactElement | null {
  const { massUnit } = useSettings();
  const kind = useLogbook((logbook) => readNewRecord(logbook, { athleteId, exerciseId }, set));
  if (!set || !kind) return null;
  const names: Record<RecordKind, string> = {
    load: 'heaviest load',
    velocity: `fastest at ${formatMass(set.loadKg, massUnit)}`,
    power: 'peak power',
  };
  return (
    <View role="status">
      <Tag icon={Trophy} label={`New record: ${names[kind]}`} ink="onFill" ground="fill" />
    </View>
  );
}
