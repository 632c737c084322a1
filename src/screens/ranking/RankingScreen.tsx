import { useState, type ReactElement } from 'react';
import { NobodyToRank, RankingList } from './RankingList';
import { ChoiceStrip, Page } from '@/components/ui';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { readTrained } from '@/state/strength/subject';
import { useLogbook } from '@/state/useLogbook';

/** Without an exercise it opens on the one that was trained last. */
export function RankingScreen({ exerciseId: firstId }: { exerciseId?: string }): ReactElement {
  const [exerciseId, setExerciseId] = useState(firstId);
  const { exercises, shown } = useLogbook((logbook) => readTrained(logbook, { exerciseId }));
  if (exerciseId && shown?.id !== exerciseId) return <MissingScreen what="exercise" />;
  return (
    <Page title="Squad ranking" list={shown !== undefined}>
      {shown ? (
        <RankingList exercise={shown}>
          <ChoiceStrip
            label="Exercise"
            choices={exercises}
            chosenId={shown.id}
            onChoose={setExerciseId}
          />
        </RankingList>
      ) : (
        <NobodyToRank />
      )}
    </Page>
  );
}
