import type { ReactElement } from 'react';
import { ChoiceList, type Choice } from './ChoiceList';
import { Sheet } from './Sheet';

interface ChoiceSheetProps {
  title: string;
  choices: readonly Choice[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
  onClose: () => void;
}

/** Picks one of a list, and closes as soon as it is picked. */
export function ChoiceSheet({
  title,
  choices,
  chosenId,
  onChoose,
  onClose,
}: ChoiceSheetProps): ReactElement {
  return (
    <Sheet list title={title} onClose={onClose}>
      <ChoiceList
        choices={choices}
        chosen={chosenId ? [chosenId] : []}
        onPress={(id) => {
          onClose();
          onChoose(id);
        }}
      />
    </Sheet>
  );
}
