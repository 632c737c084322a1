import { LinearGradient } from 'expo-linear-gradient';
import { Redirect, router, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { finishWorkout } from './finishWorkout';
import { LiveSet } from './live/LiveSet';
import { Rest } from './rest/Rest';
import { useLatecomers } from './rest/useLatecomers';
import { goBack, showToast, useAndroidBack } from '@/components/ui';
import type { Workout } from '@/domain/training/workout';
import { useServices } from '@/state/services';
import { useTraining } from '@/state/training/useTraining';
import { FixedColours, TRAINING_BACKDROP, TRAINING_COLOURS } from '@/theme';

const leaveOpen = (): void => router.dismissTo('/');
const refuseToLeave = (): void => showToast('End the set first.');

/** The workout in progress: Live set or Rest, on a dark screen that stays awake. */
export function TrainingScreen(): ReactElement {
  const { phone, training } = useServices();
  const workout = useTraining((state) => (state.running ? state.workout : null));
  const inFront = useIsFocused();
  const [leaving, setLeaving] = useState(false);
  useEffect(() => phone.stayAwake(), [phone]);
  const onBack = workout?.set ? refuseToLeave : leaveOpen;
  useAndroidBack(inFront ? onBack : undefined);

  const finish = (): void => {
    setLeaving(true);
    if (!finishWorkout(training)) goBack();
  };

  if (!workout && !leaving) return <Redirect href="/" />;
  return (
    <FixedColours value={TRAINING_COLOURS}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {inFront && <StatusBar style="light" />}
      <View style={styles.stage}>
        <LinearGradient colors={TRAINING_BACKDROP} style={StyleSheet.absoluteFill} />
        <SafeAreaView style={styles.fill}>
          {workout && <SetOrRest workout={workout} onFinish={finish} />}
        </SafeAreaView>
      </View>
    </FixedColours>
  );
}

/** A lift can end the rest at any moment, so the sheet in which a latecomer is typed outlives it. */
function SetOrRest({
  workout,
  onFinish,
}: {
  workout: Workout;
  onFinish: () => void;
}): ReactElement {
  const latecomers = useLatecomers(workout);
  return (
    <>
      {workout.set ? (
        <LiveSet workout={workout} />
      ) : (
        <Rest
          workout={workout}
          onBack={leaveOpen}
          onAddAthlete={latecomers.pick}
          onFinish={onFinish}
        />
      )}
      {latecomers.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: TRAINING_COLOURS.page },
  fill: { flex: 1 },
});
