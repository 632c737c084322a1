import { router, useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConnectPrompt } from '../device/ConnectPrompt';
import { ResumeNotice } from '../training/ResumeNotice';
import { useBodyMassGate } from '../training/useBodyMassGate';
import { ExercisePicker } from './ExercisePicker';
import { LifterLoads, LifterPicker } from './Lifters';
import { PlanFields } from './PlanFields';
import { useSetupForm } from './useSetupForm';
import { Button, Page, Panel } from '@/components/ui';
import type { Setup } from '@/domain/training/setupForm';
import { planWorkout } from '@/domain/training/workout';
import { useLinkUp } from '@/state/link/useLinkUp';
import { useServices } from '@/state/services';
import { useTraining } from '@/state/training/useTraining';

interface SetupScreenProps {
  athleteIds: readonly string[];
  /** The group has just finished an exercise, so that one is not offered again. */
  nextExercise: boolean;
}

export function SetupScreen({ athleteIds, nextExercise }: SetupScreenProps): ReactElement {
  const { training } = useServices();
  const { control, handleSubmit, chooseAthletes, chooseExercise, fillLoads } = useSetupForm(
    athleteIds,
    nextExercise,
  );
  const linkUp = useLinkUp();
  const inFront = useIsFocused();
  const busy = useTraining((state) => state.workout !== null);
  const bodyMass = useBodyMassGate();

  const start = ({ plan, entrants }: Setup): void =>
    bodyMass.check({
      exerciseId: plan.exerciseId,
      athleteIds: entrants.map(({ athleteId }) => athleteId),
      proceed: () => {
        Keyboard.dismiss();
        training.begin(planWorkout(plan, entrants));
        router.navigate('/training');
      },
    });

  return (
    <Page
      title="Session setup"
      footer={
        <Button
          label="Start set"
          icon={Play}
          disabled={!linkUp || busy}
          onPress={() => handleSubmit(start)()}
        />
      }
    >
      {inFront && <ResumeNotice />}
      {inFront && <ConnectPrompt />}
      <Panel>
        <LifterPicker control={control} onChoose={chooseAthletes} />
        <ExercisePicker control={control} onChoose={chooseExercise} />
        <LifterLoads control={control} onFill={fillLoads} />
      </Panel>
      <PlanFields control={control} />
      {bodyMass.sheet}
    </Page>
  );
}
