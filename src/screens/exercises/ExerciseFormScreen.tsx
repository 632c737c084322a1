import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { LiftSuggestions } from './LiftSuggestions';
import { useExerciseForm } from './useExerciseForm';
import {
  Button,
  FormField,
  Labelled,
  Notice,
  Page,
  RowGroup,
  Segmented,
  SquareButton,
  SwitchRow,
} from '@/components/ui';
import { liftNamedIn } from '@/domain/commonLifts';
import { namesake } from '@/domain/exerciseForm';
import { parseDecimal } from '@/domain/fields';
import { formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import { exerciseSchema, type Exercise } from '@/domain/records';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { useLogbook } from '@/state/useLogbook';

const HEADLINE_OPTIONS = exerciseSchema.shape.headline.options.map((value) => ({
  value,
  label: HEADLINES[value].short,
}));

const HEADLINE_HINTS: Record<Exercise['headline'], string> = {
  propulsive: 'The large figure during a set. Propulsive suits squats, presses and pulls.',
  mean: 'The large figure during a set. Velocity loss still uses the propulsive velocity.',
  peak: 'Peak suits jumps and Olympic lifts. Velocity loss still uses the propulsive velocity.',
};

function thresholdHint(name: string, threshold: string): string {
  const lift = liftNamedIn(name);
  if (!lift) return 'The velocity of a maximal lift. The 1RM estimate is read at this velocity.';
  const subject =
    parseDecimal(threshold) === lift.mvtMs ? 'This' : `${formatVelocity(lift.mvtMs)} m/s`;
  return `${subject} is the published velocity of a ${lift.name.toLowerCase()} 1RM (${lift.source}).`;
}

export function ExerciseFormScreen({ id }: { id?: string }): ReactElement {
  const exercises = useLogbook((logbook) => logbook.exercises.list());
  // Read once, so that the form stays in place while it leaves after a delete.
  const [edited = null] = useState(() => exercises.find((exercise) => exercise.id === id));
  if (id && !edited) return <MissingScreen what="exercise" />;
  return <ExerciseForm edited={edited} exercises={exercises} />;
}

interface ExerciseFormProps {
  edited: Exercise | null;
  exercises: readonly Exercise[];
}

function ExerciseForm({ edited, exercises }: ExerciseFormProps): ReactElement {
  const { control, rename, save, remove } = useExerciseForm(edited, exercises);
  const [name, threshold] = useWatch({ control, name: ['name', 'mvtMs'] });
  const { field: bodyMass } = useController({ control, name: 'includeBodyMass' });
  const { field: headline } = useController({ control, name: 'headline' });
  const returning = !edited && namesake(name, exercises)?.retired;

  return (
    <Page
      title={edited ? 'Edit exercise' : 'New exercise'}
      actions={
        edited && (
          <SquareButton
            icon={Trash}
            colour="danger"
            label="Delete exercise"
            onPress={() => remove(edited)}
          />
        )
      }
      footer={<Button label="Save exercise" onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={!edited}
        autoCorrect={false}
        onChangeText={rename}
      />
      {!edited && <LiftSuggestions typed={name} exercises={exercises} onPick={rename} />}
      {returning && (
        <Notice
          icon={RotateCcw}
          title="You deleted this exercise earlier"
          message="Saving brings it back, joined to its past sessions."
        />
      )}
      <FormField
        control={control}
        name="mvtMs"
        label="Minimum velocity threshold"
        inputMode="decimal"
        unit="m/s"
        hint={thresholdHint(name, threshold)}
      />
      <Labelled label="Headline velocity" hint={HEADLINE_HINTS[headline.value]}>
        <Segmented
          label="Headline velocity"
          options={HEADLINE_OPTIONS}
          value={headline.value}
          onChange={headline.onChange}
        />
      </Labelled>
      <RowGroup>
        <SwitchRow
          title="Body mass counts"
          detail={`Adds the athlete to the moving mass, as in jumps and pull-ups.${edited ? ' Past sets keep theirs.' : ''}`}
          on={bodyMass.value}
          onChange={bodyMass.onChange}
        />
      </RowGroup>
    </Page>
  );
}
