import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { LoadField } from '../LoadField';
import { sized } from '../sized';
import { useLoadText } from '../useLoadText';
import { Button, Column, Row, Sheet, Txt } from '@/components/ui';
import { formatMass } from '@/domain/units';
import { useServices } from '@/state/services';
import type { Turn } from '@/state/training/useLineUp';
import { useSettings } from '@/state/useSettings';

interface LifterCapsuleProps {
  turn: Turn;
  exerciseName: string;
  /** Nobody has said yet who is lifting. */
  unclaimed: boolean;
  scale: number;
}

/** Who is lifting what. The load can be corrected here. */
export function LifterCapsule({
  turn,
  exerciseName,
  unclaimed,
  scale,
}: LifterCapsuleProps): ReactElement {
  const { massUnit } = useSettings();
  const [editing, setEditing] = useState(false);
  const load = formatMass(turn.loadKg, massUnit);
  return (
    <Row>
      <Column grow>
        <Txt role="heading" type="title" numberOfLines={2} style={sized(28 * scale)}>
          {unclaimed ? 'Who is lifting?' : turn.name}
        </Txt>
        <Txt colour="muted" numberOfLines={1} style={scale > 1 && sized(15 * scale)}>
          {unclaimed ? exerciseName : `Set ${turn.sets.length + 1} · ${exerciseName}`}
        </Txt>
      </Column>
      {!unclaimed && (
        <Button
          small={scale < 1.2}
          kind="plain"
          icon={Pencil}
          label={load}
          aria-label={`${load}, change the load`}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <LoadSheet turn={turn} onClose={() => setEditing(false)} />}
    </Row>
  );
}

function LoadSheet({ turn, onClose }: { turn: Turn; onClose: () => void }): ReactElement {
  const { training } = useServices();
  const { typedKg, field } = useLoadText(turn.athleteId, turn.loadKg);
  const save = (): void => {
    if (typedKg === null) return;
    training.setLoad(turn.athleteId, typedKg);
    onClose();
  };
  return (
    <Sheet
      title="Load of this set"
      onClose={onClose}
      footer={<Button label="Save" disabled={typedKg === null} onPress={save} />}
    >
      <LoadField label="Load" onSubmitEditing={save} {...field} />
    </Sheet>
  );
}
