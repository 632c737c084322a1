import { useState, type ReactElement } from 'react';
import { ExerciseProgress } from './ExerciseProgress';
import { ChoiceStrip, Column, Section } from '@/components/ui';
import { readTrained } from '@/state/strength/subject';
import { useLogbook } from '@/state/useLogbook';

/** The exercises that an athlete has done, each with its trends and records. */
export function AthleteProgress({ athleteId }: { athleteId: string }): ReactElement | null {
  const [exerciseId, setExerciseId] = useState<string>();
  const { exercises, shown } = useLogbook((logbook) =>
    readTrained(logbook, { athleteId, exerciseId }),
  );
  if (!shown) return null;
  return (
    <Section label="Progress by exercise">
      <Column gap="m">
        <ChoiceStrip
          label="Exercise"
          choices={exercises}
          chosenId={shown.id}
          onChoose={setExerciseId}
        />
        <ExerciseProgress athleteId={athleteId} exercise={shown} />
      </Column>
    </Section>
  );
}
