import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardedReps } from './DiscardedReps';
import { RepBars } from '@/components/charts/RepBars';
import type { Exercise, SetWithReps } from '@/domain/records';
import { liveViewOf } from '@/domain/training/liveView';
import type { Plan } from '@/domain/training/workout';

interface SetSoFarProps {
  live: SetWithReps | null;
  plan: Plan;
  headline: Exercise['headline'];
}

/** The set's bars, and under them the movements that do not count. */
export function SetSoFar({ live, plan, headline }: SetSoFarProps): ReactElement {
  const { bars, limitMs } = liveViewOf(live, { ...plan, headline });
  return (
    <>
      <View style={styles.chart}>
        <RepBars bars={bars} limitMs={limitMs} zone={plan.zone} />
      </View>
      <DiscardedReps reps={live?.reps ?? []} headline={headline} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 76 },
});
