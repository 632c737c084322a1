import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useAsk, useLeaveGuard } from '@/components/ui';
import {
  exerciseFormSchema,
  exerciseValues,
  followName,
  namesake,
  type ExerciseEntry,
  type ExerciseValues,
} from '@/domain/exerciseForm';
import type { Exercise } from '@/domain/records';
import { useServices } from '@/state/services';

interface ExerciseFormControls {
  control: Control<ExerciseValues, unknown, ExerciseEntry>;
  rename: (name: string) => void;
  save: () => Promise<void>;
  remove: (exercise: Exercise) => Promise<void>;
}

export function useExerciseForm(
  edited: Exercise | null,
  exercises: readonly Exercise[],
): ExerciseFormControls {
  const { logbook } = useServices();
  const ask = useAsk();
  const { control, getValues, setValue, handleSubmit } = useForm({
    defaultValues: exerciseValues(edited),
    resolver: zodResolver(exerciseFormSchema(exercises, edited)),
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const leave = useLeaveGuard(isDirty);

  const rename = (name: string): void => {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const values = edited ? { ...getValues(), name } : followName(getValues(), name, exercises);
    for (const key of ['name', 'mvtMs', 'includeBodyMass', 'headline'] as const) {
      setValue(key, values[key], options);
    }
  };

  const store = (entry: ExerciseEntry): void => {
    const existing = edited ?? namesake(entry.name, logbook.exercises.list());
    if (existing) logbook.exercises.update(existing.id, { ...entry, retired: false });
    else logbook.exercises.add(entry);
    leave();
  };

  const remove = async ({ id, name }: Exercise): Promise<void> => {
    const sure = await ask({
      title: `Delete ${name}?`,
      message: 'It leaves your list. Sessions already recorded with it stay in History.',
      yes: 'Delete',
      danger: true,
    });
    if (!sure) return;
    logbook.exercises.remove(id);
    leave();
  };

  return { control, rename, remove, save: () => handleSubmit(store)() };
}
