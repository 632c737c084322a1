import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Row, Txt } from '@/components/ui';
import type { LiftSet } from '@/domain/records';
import { setMassesForm } from '@/domain/setMassesForm';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';

export function MassesStep({ set, onDone }: { set: LiftSet; onDone: () => void }): ReactElement {
  const { logbook } = useServices();
  const { massUnit } = useSettings();
  const [{ texts, schema }] = useState(() => setMassesForm(set, massUnit));
  const { control, handleSubmit } = useForm({
    defaultValues: texts,
    resolver: zodResolver(schema),
  });
  const save = handleSubmit((masses) => {
    logbook.sets.correct(set.id, masses);
    onDone();
  });
  const mass = {
    control,
    grow: true,
    unit: massUnit,
    inputMode: 'decimal',
    selectTextOnFocus: true,
  } as const;

  return (
    <>
      <Row>
        <FormField name="loadKg" label="Load" {...mass} />
        <FormField name="bodyMassKg" label="Body mass" {...mass} />
      </Row>
      <Txt type="caption" colour="muted">
        {set.includeBodyMass
          ? 'Force and power follow the load and the body mass together.'
          : 'Force and power follow the load alone in this set.'}{' '}
        The athlete’s profile does not change.
      </Txt>
      <Button label="Save" onPress={save} />
    </>
  );
}
