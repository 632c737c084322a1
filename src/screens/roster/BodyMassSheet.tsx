import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Sheet, Txt } from '@/components/ui';
import { bodyMassField, optionalField } from '@/domain/fields';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';

interface BodyMassSheetProps {
  /** Those of them who have a body mass are not asked. */
  athleteIds: readonly string[];
  /** A sentence that says what needs the body mass. */
  reason: string;
  /** Lets a field stay empty, where the caller can go on without some of the masses. */
  optional?: boolean;
  onDone: () => void;
  onClose: () => void;
}

/** Asks for the body masses that are missing, and saves them. */
export function BodyMassSheet({
  athleteIds,
  reason,
  optional,
  onDone,
  onClose,
}: BodyMassSheetProps): ReactElement {
  const { athletes } = useServices().logbook;
  const { massUnit } = useSettings();
  const [asked] = useState(() =>
    athleteIds
      .flatMap((id) => athletes.get(id) ?? [])
      .filter(({ bodyMassKg }) => bodyMassKg === null),
  );
  const mass = optional ? optionalField(bodyMassField(massUnit)) : bodyMassField(massUnit);
  const { control, handleSubmit } = useForm({
    defaultValues: { masses: asked.map(() => '') },
    resolver: zodResolver(z.object({ masses: z.array(mass) })),
  });

  const save = handleSubmit(({ masses }) => {
    asked.forEach(({ id }, place) => {
      const bodyMassKg = masses[place];
      if (bodyMassKg) athletes.update(id, { bodyMassKg });
    });
    onDone();
  });

  return (
    <Sheet title="Body mass" onClose={onClose} footer={<Button label="Save" onPress={save} />}>
      <Txt colour="muted">{reason}</Txt>
      {asked.map(({ id, name }, place) => (
        <FormField
          key={id}
          control={control}
          name={`masses.${place}`}
          label={name}
          autoFocus={place === 0}
          inputMode="decimal"
          unit={massUnit}
        />
      ))}
    </Sheet>
  );
}
