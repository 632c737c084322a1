import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type UseFormHandleSubmit } from 'react-hook-form';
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
  const { control, handleSubmit, getValues, reset } = useForm<SetupText, unknown, Setup>({
    resolver: zodResolver(setupSchema(massUnit)),
    defaultValues: suggested,
    mode: 'onTouched',
  });

  const suggest = (athleteIds: readonly string[], exerciseId: string | undefined): void => {
    const next = rememberedSetup(logbook, athleteIds, exerciseId);
    reset(keepTyped(getValues(), suggested, next));
    setSuggested(next);
    setChosenExerciseId(exerciseId);
  };

  return {
    control,
    handleSubmit,
    chooseAthletes: (athleteIds) => suggest(athleteIds, chosenExerciseId),
    chooseExercise: (exerciseId) =>
      suggest(
        getValues().lifters.map(({ athleteId }) => athleteId),
        exerciseId,
      ),
  };
}
