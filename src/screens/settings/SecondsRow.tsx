import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, ItemRow, Segmented, Sheet, type Glyph } from '@/components/ui';
import { numberField } from '@/domain/fields';
import { formatSeconds } from '@/domain/format';
import type { Bounds } from '@/domain/records';

interface SecondsProps {
  title: string;
  hint: string;
  bounds: Bounds;
  /** The times that take one tap. */
  usual: readonly number[];
  seconds: number;
  onChange: (seconds: number) => void;
}

const shown = (seconds: number): string => (seconds < 60 ? `${seconds} s` : formatSeconds(seconds));

/** A setting that is a length of time, changed in a sheet. */
export function SecondsRow({ icon, ...setting }: SecondsProps & { icon: Glyph }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemRow
        icon={icon}
        title={setting.title}
        value={shown(setting.seconds)}
        onPress={() => setOpen(true)}
      />
      {open && <SecondsSheet {...setting} onClose={() => setOpen(false)} />}
    </>
  );
}

function SecondsSheet({
  title,
  hint,
  bounds,
  usual,
  seconds,
  onChange,
  onClose,
}: SecondsProps & { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { seconds: String(seconds) },
    resolver: zodResolver(
      z.object({ seconds: numberField({ ...bounds, unit: 's', whole: true }) }),
    ),
  });
  const choose = (chosen: number): void => {
    onChange(chosen);
    onClose();
  };
  const save = (): Promise<void> => handleSubmit((typed) => choose(typed.seconds))();

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Save" onPress={save} />}>
      <Segmented
        label="Usual times"
        options={usual.map((value) => ({ value, label: shown(value) }))}
        value={seconds}
        onChange={choose}
      />
      <FormField
        control={control}
        name="seconds"
        label="Seconds"
        inputMode="numeric"
        unit="s"
        hint={hint}
        selectTextOnFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
