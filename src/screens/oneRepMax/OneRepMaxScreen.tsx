import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { NoSets } from './NoSets';
import { ProfileView } from './ProfileView';
import { ChoiceStrip, Page, SquareButton } from '@/components/ui';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { readTrained } from '@/state/strength/subject';
import { useLogbook } from '@/state/useLogbook';

interface OneRepMaxScreenProps {
  athleteId: string;
  /** The exercise to show first. Without it, the one that was trained last. */
  exerciseId?: string;
}

export function OneRepMaxScreen({
  athleteId,
  exerciseId: firstId,
}: OneRepMaxScreenProps): ReactElement {
  const [exerciseId, setExerciseId] = useState(firstId);
  const athlete = useLogbook(({ athletes }) => athletes.get(athleteId));
  const { exercises, shown } = useLogbook((logbook) =>
    readTrained(logbook, { athleteId, exerciseId }),
  );
  if (!athlete) return <MissingScreen what="athlete" />;
  if (exerciseId && shown?.id !== exerciseId) return <MissingScreen what="exercise" />;

  return (
    <Page
      title="1RM"
      subtitle={athlete.name}
      actions={
        shown && (
          <SquareButton
            icon={Trophy}
            label="Squad ranking"
            onPress={() => router.navigate(`/ranking?exerciseId=${shown.id}`)}
          />
        )
      }
    >
      {shown ? (
        <>
          <ChoiceStrip
            label="Exercise"
            choices={exercises}
            chosenId={shown.id}
            onChoose={setExerciseId}
          />
          <ProfileView key={shown.id} athleteId={athleteId} exercise={shown} />
        </>
      ) : (
        <NoSets athleteId={athleteId} />
      )}
    </Page>
  );
}
