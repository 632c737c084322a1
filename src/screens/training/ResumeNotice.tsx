import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { finishWorkout, showOverTabs } from './finishWorkout';
import { Button, Notice } from '@/components/ui';
import { countOf } from '@/domain/format';
import type { Workout } from '@/domain/training/workout';
import { useServices } from '@/state/services';
import { useLineUp } from '@/state/training/useLineUp';
import { useTraining } from '@/state/training/useTraining';
import { useLogbook } from '@/state/useLogbook';

/** Offers to resume or finish a session that is still open. */
export function ResumeNotice(): ReactElement | null {
  const workout = useTraining((state) => state.workout);
  const unfinished = useLogbook((logbook) => logbook.sessions.unfinished().length > 0);
  if (workout) return <OpenWorkout workout={workout} />;
  if (!unfinished) return null;
  return (
    <Notice icon={Dumbbell} title="A session is still open" message="Every repetition is saved.">
      <FinishButton />
    </Notice>
  );
}

function OpenWorkout({ workout }: { workout: Workout }): ReactElement {
  const { training } = useServices();
  const { exerciseName, turns } = useLineUp(workout);
  const who = turns.length === 1 ? turns[0].name : countOf(turns.length, 'athlete');
  const resume = (): void => {
    training.resume();
    showOverTabs('/training');
  };
  return (
    <Notice
      icon={Dumbbell}
      title="A session is still open"
      message={`${exerciseName} · ${who}\nEvery repetition is saved.`}
    >
      {workout.unclaimedSetIds.length === 0 && <FinishButton />}
      <Button small grow label="Resume" onPress={resume} />
    </Notice>
  );
}

function FinishButton(): ReactElement {
  const { training } = useServices();
  return <Button small grow kind="plain" label="Finish" onPress={() => finishWorkout(training)} />;
}
