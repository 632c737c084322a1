import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type Control, type UseFormHandleSubmit } from 'react-hook-form';
import { useLeaveGuard } from '@/components/ui';
import { keepTyped, setupSchema, type Setup, type SetupText } from '@/domain/training/setupForm';
import { useServices } from '@/state/services';
import { openingAthleteIds, rememberedSetup } from '@/state/training/rememberedSetup';
import { useSettings } from '@/state/useSettings';

export type SetupControl = Control<SetupText, unknown, Setup>;

interface SetupForm {
  control: SetupControl;
  handleSubmit: UseFormHandleSubmit<SetupText, Setup>;
  /** Each brings back what was chosen last time, in the fields that the user has not changed. */
  chooseAthletes(athleteIds: readonly string[]): void;
  chooseExercise(exerciseId: string): void;
  /** Gives this load to every lifter who has none yet. */
  fillLoads(load: string): void;
}

export function useSetupForm(
  linkedAthleteIds: readonly string[],
  nextExercise: boolean,
): SetupForm {
  const { logbook } = useServices();
  const { massUnit } = useSettings();
  const [chosenExerciseId, setChosenExerciseId] = useState(nextExercise ? '' : undefined);
  const [suggested, setSuggested] = useState(() =>
    rememberedSetup(logbook, openingAthleteIds(logbook, linkedAthleteIds), chosenExerciseId),
  );
  const { control, handleSubmit, getValues, setValue, reset } = useForm<SetupText, unknown, Setup>({
    resolver: zodResolver(setupSchema(massUnit)),
    defaultValues: suggested,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  useLeaveGuard(isDirty && !isSubmitSuccessful);

  const suggest = (athleteIds: readonly string[], exerciseId: string | undefined): void => {
    const next = rememberedSetup(logbook, athleteIds, exerciseId);
    const kept = keepTyped(getValues(), suggested, next);
    reset(next);
    reset(kept, { keepDefaultValues: true });
    setSuggested(next);
    setChosenExerciseId(exerciseId);
  };

  const chosenAthleteIds = (): string[] => getValues().lifters.map(({ athleteId }) => athleteId);

  // Another phone can delete what is chosen here.
  useEffect(() =>
    logbook.subscribe(() => {
      const { lifters, exerciseId } = getValues();
      const left = chosenAthleteIds().filter((id) => logbook.athletes.get(id));
      if (exerciseId && !logbook.exercises.get(exerciseId)) suggest(left, '');
      else if (left.length < lifters.length) suggest(left, exerciseId);
    }),
  );

  return {
    control,
    handleSubmit,
    fillLoads: (load) =>
      getValues().lifters.forEach((lifter, place) => {
        if (!lifter.load) setValue(`lifters.${place}.load`, load, { shouldValidate: true });
      }),
    chooseAthletes: (athleteIds) => suggest(athleteIds, chosenExerciseId),
    chooseExercise: (exerciseId) => suggest(chosenAthleteIds(), exerciseId),
  };
}
