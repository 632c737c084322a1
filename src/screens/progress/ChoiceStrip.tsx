import { useState, type ReactElement } from 'react';
import { Pill, PillStrip, Row } from '@/components/ui';

interface ChoiceStripProps<Id> {
  /** Read out for the group; not drawn. */
  label: string;
  choices: readonly { id: Id; name: string }[];
  chosenId: Id;
  onChoose: (id: Id) => void;
}

/** Pills of which one is chosen. The one chosen at first leads, so it never starts out of sight. */
export function ChoiceStrip<Id extends string | number>({
  label,
  choices,
  chosenId,
  onChoose,
}: ChoiceStripProps<Id>): ReactElement {
  const [leadId] = useState(chosenId);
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
            onPress={() => onChoose(id)}
          />
        ))}
      </Row>
    </PillStrip>
  );
}
