import { LinearGradient } from 'expo-linear-gradient';
import { Redirect, router, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { finishWorkout } from './finishWorkout';
import { LiveSet } from './live/LiveSet';
import { Rest } from './rest/Rest';
import { goBack, showToast } from '@/components/ui';
import { useServices } from '@/state/services';
import { useTraining } from '@/state/training/useTraining';
import { FixedColours, TRAINING_BACKDROP, TRAINING_COLOURS } from '@/theme';

/** The workout in progress: Live set or Rest, on a dark screen that stays awake. */
export function TrainingScreen(): ReactElement {
  const { phone, training } = useServices();
  const workout = useTraining((state) => (state.running ? state.workout : null));
  const inFront = useIsFocused();
  const [leaving, setLeaving] = useState(false);
  useEffect(() => phone.stayAwake(), [phone]);

  const finish = (): void => {
    setLeaving(true);
    const summary = finishWorkout(training);
    if (summary) {
      router.dismissAll();
      router.push(summary);
    } else {
      showToast('Nothing was lifted, so no session was kept.');
      goBack();
    }
  };

  if (!workout && !leaving) return <Redirect href="/" />;
  return (
    <FixedColours value={TRAINING_COLOURS}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {inFront && <StatusBar style="light" />}
      <View style={styles.stage}>
        <LinearGradient colors={TRAINING_BACKDROP} style={StyleSheet.absoluteFill} />
        <SafeAreaView style={styles.fill}>
          {workout &&
            (workout.set ? (
              <LiveSet workout={workout} />
            ) : (
              <Rest workout={workout} onFinish={finish} />
            ))}
        </SafeAreaView>
      </View>
    </FixedColours>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: TRAINING_COLOURS.page },
  fill: { flex: 1 },
});
