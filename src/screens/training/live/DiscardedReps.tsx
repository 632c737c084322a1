import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Pill, PillStrip } from '@/components/ui';
import { canRestore, discardReason } from '@/domain/discardReason';
import { formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise, Repetition } from '@/domain/records';
import { useServices } from '@/state/services';

interface DiscardedRepsProps {
  reps: readonly Repetition[];
  headline: Exercise['headline'];
}

/** Movements that do not count, newest first. A tap brings one back. */
export function DiscardedReps({ reps, headline }: DiscardedRepsProps): ReactElement | null {
  const { training } = useServices();
  const restorable = reps.filter((rep) => rep.discarded && canRestore(rep)).reverse();
  if (restorable.length === 0) return null;
  return (
    <PillStrip>
      {restorable.map((rep) => {
        const velocity = formatVelocity(rep[HEADLINES[headline].ofRep]);
        const reason = discardReason(rep).toLowerCase();
        return (
          <Pill
            key={rep.id}
            icon={Undo2}
            label={`Restore ${velocity} (${reason})`}
            onPress={() => training.choose(rep.id, 'keep')}
          />
        );
      })}
    </PillStrip>
  );
}
