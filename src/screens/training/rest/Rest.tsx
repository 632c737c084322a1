import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { LoadField } from '../LoadField';
import { TrainingNotices } from '../TrainingNotices';
import { useLoadText } from '../useLoadText';
import { LastSet } from './LastSet';
import { Latecomers } from './Latecomers';
import { Queue } from './Queue';
import { RestRing } from './RestRing';
import { Button, Column, Row, Txt } from '@/components/ui';
import { withTurn, type Workout } from '@/domain/training/workout';
import { RestAdvice } from '@/screens/progress/RestAdvice';
import { useServices } from '@/state/services';
import { useLineUp } from '@/state/training/useLineUp';
import { PAGE_WIDTH, SPACE } from '@/theme';

export function Rest({
  workout,
  onFinish,
}: {
  workout: Workout;
  onFinish: () => void;
}): ReactElement {
  const { training } = useServices();
  const { exerciseName, headline, turns } = useLineUp(workout);
  const { plan } = workout;
  const [next, ...waiting] = turns;
  const rotation = waiting.length > 0;
  const setLoad = (loadKg: number): void => training.setLoad(next.athleteId, loadKg);
  const load = useLoadText(next.athleteId, next.loadKg, setLoad);
  const handsFree = !rotation && plan.mode === 'auto';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Row gap="s" style={[styles.column, styles.edge]}>
        <Column grow>
          <Txt role="heading" type="title">
            Rest
          </Txt>
          <Txt colour="muted" numberOfLines={1}>
            {rotation ? exerciseName : `${next.name} · ${exerciseName}`}
          </Txt>
        </Column>
        <Latecomers workout={workout} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        <TrainingNotices workout={workout} turns={turns} />
        {rotation ? (
          <Row gap="l">
            <RestRing small restingSince={next.restingSince} restSec={plan.restSec} />
            <Column grow gap="xs">
              <Txt type="capitals" colour="accent">{`Next up · set ${next.sets.length + 1}`}</Txt>
              <Txt type="heading" testID="next up" numberOfLines={2}>
                {next.name}
              </Txt>
              <Button
                small
                kind="plain"
                label="Skip"
                style={styles.skip}
                onPress={() =>
                  training.change((now) => withTurn(now, next.athleteId, turns.length))
                }
              />
            </Column>
          </Row>
        ) : (
          <RestRing restingSince={next.restingSince} restSec={plan.restSec} />
        )}
        <LoadField
          label="Next load"
          hint={handsFree ? 'Just lift, and the next set starts by itself.' : undefined}
          {...load.field}
        />
        {next.session && next.sets.length > 0 && (
          <RestAdvice
            athleteId={next.athleteId}
            exerciseId={plan.exerciseId}
            sessionId={next.session.id}
            zone={plan.zone}
            loadKg={next.loadKg}
            onUseLoad={setLoad}
          />
        )}
        {rotation && <Queue waiting={waiting} />}
        <LastSet turns={turns} headline={headline} lossLimitPct={plan.lossLimitPct} />
      </ScrollView>
      <Row gap="s" style={[styles.column, styles.edge]}>
        <Button
          grow
          kind="plain"
          label="Finish session"
          disabled={workout.unclaimedSetIds.length > 0}
          onPress={onFinish}
          style={styles.button}
        />
        <Button
          grow
          label="Next set"
          disabled={load.typedKg === null}
          onPress={() => training.startSet(next.athleteId)}
          style={styles.button}
        />
      </Row>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
  },
  edge: { paddingVertical: SPACE.m },
  content: { gap: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.l },
  skip: { alignSelf: 'flex-start', paddingHorizontal: SPACE.gutter },
  button: { minHeight: 64, paddingHorizontal: SPACE.s },
});
