import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { MassesStep } from './MassesStep';
import { MoveStep } from './MoveStep';
import { SplitStep } from './SplitStep';
import { ItemRow, Notice, RowGroup, Sheet, showToast, useAsk } from '@/components/ui';
import type { Destination } from '@/domain/movedSet';
import type { LiftSet, SessionWithSets } from '@/domain/records';
import { useServices } from '@/state/services';

const VERBS = { menu: 'Correct', masses: 'Correct', split: 'Split', move: 'Move' };

interface CorrectionSheetProps {
  entry: SessionWithSets;
  set: LiftSet;
  /** The session is still being recorded on this phone. */
  recording: boolean;
  /** Moving the only set ends this session, so typed notes are stored first and go along. */
  saveNotes: (then: () => void) => void;
  onClose: () => void;
  onSessionGone: (movedToId?: string) => void;
}

export function CorrectionSheet({
  entry,
  set,
  recording,
  saveNotes,
  onClose,
  onSessionGone,
}: CorrectionSheetProps): ReactElement {
  const { logbook } = useServices();
  const ask = useAsk();
  const [step, setStep] = useState<keyof typeof VERBS>('menu');
  const onlySet = entry.sets.length === 1;

  function moveNow({ athlete, exercise }: Destination): void {
    try {
      const sessionId = logbook.sets.move(set.id, {
        athleteId: athlete.id,
        exerciseId: exercise.id,
      });
      if (onlySet) onSessionGone(sessionId);
      showToast(`Moved to ${athlete.name}, ${exercise.name}`);
    } catch (refusal) {
      showToast(`Not moved. ${(refusal as Error).message}`);
    }
  }

  function move(to: Destination): void {
    onClose();
    saveNotes(() => moveNow(to));
  }

  async function remove(): Promise<void> {
    onClose();
    const sure = await ask({
      title: `Delete set ${set.index}?`,
      message: onlySet
        ? 'It is the only set, so the session and its notes go too. This cannot be undone.'
        : 'Its repetitions go too. This cannot be undone.',
      yes: 'Delete',
      danger: true,
    });
    if (!sure) return;
    if (onlySet) onSessionGone();
    logbook.sets.remove(set.id);
  }

  return (
    <Sheet title={`${VERBS[step]} set ${set.index}`} onClose={onClose}>
      {step === 'menu' && recording && (
        <Notice
          title="This session is not finished"
          message="Finish it to split, move or delete a set."
        />
      )}
      {step === 'menu' && (
        <RowGroup>
          <ItemRow
            icon={Weight}
            title="Change load or body mass"
            onPress={() => setStep('masses')}
          />
          <ItemRow
            icon={Scissors}
            title="Split in two"
            disabled={recording}
            onPress={() => setStep('split')}
          />
          <ItemRow
            icon={ArrowRightLeft}
            title="Move to another athlete or exercise"
            disabled={recording}
            onPress={() => setStep('move')}
          />
          <ItemRow
            danger
            icon={Trash2}
            title="Delete set"
            disabled={recording}
            trailing={null}
            onPress={remove}
          />
        </RowGroup>
      )}
      {step === 'masses' && <MassesStep set={set} onDone={onClose} />}
      {step === 'split' && <SplitStep session={entry.session} set={set} onDone={onClose} />}
      {step === 'move' && <MoveStep session={entry.session} set={set} onMove={move} />}
    </Sheet>
  );
}
