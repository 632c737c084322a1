import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TrainingNotices } from '../TrainingNotices';
import { WhoseSet } from '../WhoseSet';
import { LifterCapsule } from './LifterCapsule';
import { LiveButtons } from './LiveButtons';
import { LiveFigure } from './LiveFigure';
import { NewRecordTag } from './NewRecordTag';
import { PositionMeter } from './PositionMeter';
import { SetSoFar } from './SetSoFar';
import { SetTally } from './SetTally';
import { Column } from '@/components/ui';
import { HEADLINES } from '@/domain/headline';
import { liveViewOf } from '@/domain/training/liveView';
import type { Workout } from '@/domain/training/workout';
import { useLineUp } from '@/state/training/useLineUp';
import { useTraining } from '@/state/training/useTraining';
import { SPACE } from '@/theme';

/** The phone for which type is at its plain size. A tablet's grows with it, up to a limit. */
const PHONE = { shortSide: 390, longSide: 800 };
const SCALE = { min: 0.7, max: 1.7 };

export function LiveSet({ workout }: { workout: Workout }): ReactElement {
  const live = useTraining((state) => state.live);
  // The figure is painted first. The bars and the record follow in a later frame.
  const behind = useDeferredValue(live);
  const { exerciseName, headline, turns } = useLineUp(workout);
  const { width, height } = useWindowDimensions();
  const { plan } = workout;
  const [lifter] = turns;
  const view = liveViewOf(live, { ...plan, headline });
  // An earlier set is asked about at rest, so that the question never covers someone else's lift.
  const unclaimedId = workout.unclaimedSetIds.find((id) => id === workout.set?.id);
  const sideways = width > height;
  const room = Math.min(
    width / PHONE.shortSide,
    height / (sideways ? PHONE.shortSide * 1.4 : PHONE.longSide),
  );
  const scale = Math.min(SCALE.max, Math.max(SCALE.min, room));

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap: SPACE.m * scale }]}
      >
        <LifterCapsule
          turn={lifter}
          exerciseName={exerciseName}
          unclaimed={Boolean(unclaimedId)}
          scale={scale}
        />
        <TrainingNotices inSet />
        <View style={[styles.body, sideways && styles.sideways]}>
          <Column gap="s" style={sideways ? styles.half : styles.figures}>
            <SetTally
              newest={view.newest}
              plan={plan}
              flagged={live?.set.stoppedByLimit ?? false}
              scale={scale}
            />
            <LiveFigure
              view={view}
              label={HEADLINES[headline].label}
              mode={plan.mode}
              scale={scale}
            />
            {!unclaimedId && (
              <View style={styles.record}>
                <NewRecordTag
                  athleteId={lifter.athleteId}
                  exerciseId={plan.exerciseId}
                  set={behind?.set ?? null}
                />
              </View>
            )}
          </Column>
          <Column gap="s" style={sideways ? styles.half : styles.bars}>
            {unclaimedId && <WhoseSet setId={unclaimedId} turns={turns} headline={headline} />}
            <SetSoFar live={behind} plan={plan} headline={headline} />
          </Column>
        </View>
      </ScrollView>
      <PositionMeter />
      <LiveButtons mode={plan.mode} newestId={view.newest?.id} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.m },
  body: { flexGrow: 1, gap: SPACE.s },
  sideways: { flexDirection: 'row', gap: SPACE.xxl },
  half: { flex: 1 },
  figures: { flexGrow: 2 },
  bars: { flexGrow: 3 },
  record: { alignItems: 'center' },
});
