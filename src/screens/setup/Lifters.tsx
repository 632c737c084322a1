import { Fragment, useState, type ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { AthleteSheet } from '../roster/AthleteSheet';
import { LoadField } from '../training/LoadField';
import type { SetupControl } from './useSetupForm';
import { Button, PickerField } from '@/components/ui';
import { loadField } from '@/domain/fields';
import { countOf } from '@/domain/format';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

function useLifters(control: SetupControl): { id: string; name: string; load: string }[] {
  const lifters = useWatch({ control, name: 'lifters' });
  return useLogbook((logbook) =>
    lifters.map(({ athleteId: id, load }) => ({
      id,
      load,
      name: logbook.athletes.get(id)?.name ?? '',
    })),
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

interface LifterLoadsProps {
  control: SetupControl;
  onFill: (load: string) => void;
}

export function LifterLoads({ control, onFill }: LifterLoadsProps): ReactElement[] {
  const lifters = useLifters(control);
  const { massUnit } = useSettings();
  const withoutLoad = lifters.filter(({ load }) => !load).length;
  return lifters.map(({ id, name, load }, place) => (
    <Fragment key={`${place} ${id}`}>
      <Controller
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
      {place === 0 && withoutLoad > 1 && loadField(massUnit).safeParse(load).success && (
        <Button
          small
          kind="soft"
          label={`Use ${load} ${massUnit} for ${withoutLoad} more`}
          onPress={() => onFill(load)}
        />
      )}
    </Fragment>
  ));
}
