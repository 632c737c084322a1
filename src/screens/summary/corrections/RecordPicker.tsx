import { useState, type ReactElement } from 'react';
import { ChoiceList, PickerField, Sheet } from '@/components/ui';

interface Named {
  id: string;
  name: string;
}

interface RecordPickerProps {
  label: string;
  choices: readonly Named[];
  chosen: Named | undefined;
  onChange: (id: string) => void;
}

/** Its list is mounted inside the sheet that holds the field, which is how iOS stacks two. */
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
        <Sheet list title={label} onClose={() => setOpen(false)}>
          <ChoiceList
            choices={choices}
            chosen={chosen ? [chosen.id] : []}
            onPress={(id) => {
              setOpen(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
