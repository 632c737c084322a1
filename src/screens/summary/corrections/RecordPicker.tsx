import { useState, type ReactElement } from 'react';
import { ChoiceSheet, PickerField, type Choice } from '@/components/ui';

interface RecordPickerProps {
  label: string;
  choices: readonly Choice[];
  chosen: Choice | undefined;
  onChange: (id: string) => void;
}

export function RecordPicker({
  label,
  choices,
  chosen,
  onChange,
}: RecordPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={chosen?.name}
        placeholder="Choose"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          choices={choices}
          chosenId={chosen?.id}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
