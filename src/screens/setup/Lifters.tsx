import { useState, type ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { AthleteSheet } from '../roster/AthleteSheet';
import { LoadField } from '../training/LoadField';
import type { SetupControl } from './useSetupForm';
import { PickerField } from '@/components/ui';
import { countOf } from '@/domain/format';
import { useLogbook } from '@/state/useLogbook';

function useLifters(control: SetupControl): { id: string; name: string }[] {
  const lifters = useWatch({ control, name: 'lifters' });
  return useLogbook((logbook) =>
    lifters.map(({ athleteId: id }) => ({ id, name: logbook.athletes.get(id)?.name ?? '' })),
  );
}

interface LifterPickerProps {
  control: SetupControl;
  onChoose: (athleteIds: string[]) => void;
}

export function LifterPicker({ control, onChoose }: LifterPickerProps): ReactElement {
  const lifters = useLifters(control);
  const { errors } = useFormState({ control, name: 'lifters' });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label="Athlete"
        placeholder="Choose one or more"
        value={
          lifters.length > 1
            ? `${countOf(lifters.length, 'athlete')}, taking turns`
            : lifters[0]?.name
        }
        error={(errors.lifters?.root ?? errors.lifters)?.message}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <AthleteSheet
          chosen={lifters.map(({ id }) => id)}
          onClose={() => setPicking(false)}
          onDone={(athleteIds) => {
            setPicking(false);
            onChoose(athleteIds);
          }}
        />
      )}
    </>
  );
}

export function LifterLoads({ control }: { control: SetupControl }): ReactElement[] {
  const lifters = useLifters(control);
  return lifters.map(({ id, name }, place) => (
    <Controller
      key={`${place} ${id}`}
      control={control}
      name={`lifters.${place}.load`}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <LoadField
          ref={ref}
          label={lifters.length > 1 ? `Load for ${name}` : 'Load'}
          value={value}
          error={fieldState.error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    />
  ));
}
