import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { SetupControl } from './useSetupForm';
import { Button, FormField, Labelled, Panel, Row, Segmented, Txt } from '@/components/ui';
import { HEADLINES } from '@/domain/headline';
import { useLogbook } from '@/state/useLogbook';

const MODES = [
  { value: 'auto', label: 'Automatic', hint: 'Repetitions are counted as they happen.' },
  { value: 'lab', label: 'Lab', hint: 'You press Record and Stop for each repetition.' },
] as const;

export function PlanFields({ control }: { control: SetupControl }): ReactElement {
  const { field: mode } = useController({ control, name: 'mode' });
  return (
    <Panel>
      <Labelled label="Mode" hint={MODES.find(({ value }) => value === mode.value)?.hint}>
        <Segmented label="Mode" options={MODES} value={mode.value} onChange={mode.onChange} />
      </Labelled>
      <FormField
        control={control}
        name="lossLimit"
        label="Velocity-loss limit"
        hint="A long tone says stop when a repetition is this much slower than the best."
        inputMode="numeric"
        unit="%"
      />
      <Row>
        <FormField
          grow
          control={control}
          name="targetReps"
          label="Target reps"
          placeholder="Optional"
          inputMode="numeric"
        />
        <FormField grow control={control} name="rest" label="Rest" inputMode="numeric" unit="s" />
      </Row>
      <ZoneFields control={control} />
    </Panel>
  );
}

function ZoneFields({ control }: { control: SetupControl }): ReactElement {
  const [from, to, exerciseId] = useWatch({ control, name: ['zoneFrom', 'zoneTo', 'exerciseId'] });
  const headline = useLogbook((logbook) => logbook.exercises.get(exerciseId)?.headline);
  const [wanted, setWanted] = useState(false);
  const want = (): void => setWanted(true);
  if (!wanted && !from && !to)
    return <Button small kind="soft" icon={Target} label="Add a velocity zone" onPress={want} />;
  return (
    <>
      <Row>
        <FormField
          grow
          control={control}
          name="zoneFrom"
          label="Zone from"
          inputMode="decimal"
          unit="m/s"
          onFocus={want}
        />
        <FormField
          grow
          control={control}
          name="zoneTo"
          label="Zone to"
          inputMode="decimal"
          unit="m/s"
          onFocus={want}
        />
      </Row>
      <Txt type="caption" colour="muted">
        {`${HEADLINES[headline ?? 'propulsive'].label} under the zone gets a cue of its own. Leave both empty for no zone.`}
      </Txt>
    </>
  );
}
