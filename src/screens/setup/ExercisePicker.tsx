import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SetupControl } from './useSetupForm';
import { Button, ChoiceList, PickerField, Sheet } from '@/components/ui';
import { activeExercises } from '@/state/lookups';
import { useLogbook } from '@/state/useLogbook';

interface ExercisePickerProps {
  control: SetupControl;
  onChoose: (exerciseId: string) => void;
}

export function ExercisePicker({ control, onChoose }: ExercisePickerProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'exerciseId' });
  const exercises = useLogbook(activeExercises);
  const [picking, setPicking] = useState(false);

  // On the way back from the exercise form, the one that was not listed before is the new one.
  const listedBefore = useRef<string[] | null>(null);
  useFocusEffect(() => {
    const added = exercises.find(({ id }) => listedBefore.current?.includes(id) === false);
    if (!added) return;
    listedBefore.current = null;
    onChoose(added.id);
  });
  const add = (): void => {
    listedBefore.current = exercises.map(({ id }) => id);
    setPicking(false);
    router.navigate('/exercise-form');
  };

  return (
    <>
      <PickerField
        label="Exercise"
        placeholder={exercises.length > 0 ? 'Choose an exercise' : 'Add your first exercise'}
        value={exercises.find(({ id }) => id === field.value)?.name}
        error={fieldState.error?.message}
        onPress={exercises.length > 0 ? () => setPicking(true) : add}
      />
      {picking && (
        <Sheet
          list
          title="Exercise"
          onClose={() => setPicking(false)}
          footer={<Button kind="soft" icon={Plus} label="New exercise" onPress={add} />}
        >
          <ChoiceList
            choices={exercises}
            chosen={[field.value]}
            onPress={(id) => {
              setPicking(false);
              onChoose(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
