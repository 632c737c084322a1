import { useState, type ReactElement } from 'react';
import type { Choice } from './ChoiceList';
import { Row } from './Flex';
import { Pill, PillStrip } from './Pill';

interface ChoiceStripProps {
  /** Read out for the group; not drawn. */
  label: string;
  choices: readonly Choice[];
  chosenId: string;
  onChoose: (id: string) => void;
}

/** Pills of which one is chosen. The one chosen at first leads, so it never starts out of sight. */
export function ChoiceStrip({
  label,
  choices,
  chosenId,
  onChoose,
}: ChoiceStripProps): ReactElement {
  const [pinnedId, pin] = useState<string>();
  const leadId = pinnedId ?? chosenId;
  const choose = (id: string): void => {
    pin(leadId);
    onChoose(id);
  };
  const ordered = [
    ...choices.filter(({ id }) => id === leadId),
    ...choices.filter(({ id }) => id !== leadId),
  ];
  return (
    <PillStrip>
      <Row role="radiogroup" aria-label={label} gap="s">
        {ordered.map(({ id, name }) => (
          <Pill
            key={id}
            role="radio"
            label={name}
            on={id === chosenId}
            onPress={() => choose(id)}
          />
        ))}
      </Row>
    </PillStrip>
  );
}
