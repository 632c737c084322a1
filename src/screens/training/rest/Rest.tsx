import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { LoadField } from '../LoadField';
import { TrainingNotices } from '../TrainingNotices';
import { WhoseSet } from '../WhoseSet';
import { useLoadText } from '../useLoadText';
import { LastSet } from './LastSet';
import { NextUp } from './NextUp';
import { Queue } from './Queue';
import { RestAdvice } from './RestAdvice';
import { RestRing } from './RestRing';
import { Button, Column, Row, showToast, SquareButton, Txt, useCramped } from '@/components/ui';
import type { Workout } from '@/domain/training/workout';
import { useServices } from '@/state/services';
import { useLineUp } from '@/state/training/useLineUp';
import { SPACE } from '@/theme';

interface RestProps {
  workout: Workout;
  onBack: () => void;
  onAddAthlete: () => void;
  onFinish: () => void;
}

export function Rest({ workout, onBack, onAddAthlete, onFinish }: RestProps): ReactElement {
  const { training } = useServices();
  const { exerciseName, headline, turns } = useLineUp(workout);
  const { width, height } = useWindowDimensions();
  const edge = useCramped() ? styles.hidden : styles.edge;
  const content = useRef<ScrollView>(null);
  const { plan } = workout;
  const [unclaimedId] = workout.unclaimedSetIds;
  const [next, ...waiting] = turns;
  const rotation = waiting.length > 0;
  const setLoad = (loadKg: number): void => training.setLoad(next.athleteId, loadKg);
  const load = useLoadText(next.athleteId, next.loadKg, setLoad);
  const handsFree = !rotation && plan.mode === 'auto';
  const sideways = width > height;
  const ringSize = Math.max(
    160,
    sideways ? Math.min(width * 0.4, height - 190) : Math.min(width * 0.65, (height - 400) * 0.56),
  );

  const finish = (): void => {
    if (!unclaimedId) return onFinish();
    content.current?.scrollTo({ y: 0 });
    showToast('First say whose repetitions those were.');
  };

  const nextLoad = (
    <>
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
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Row style={edge}>
        <SquareButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <Column grow>
          <Txt role="heading" type="heading">
            Rest
          </Txt>
          <Txt type="caption" colour="muted" numberOfLines={1}>
            {rotation ? exerciseName : `${exerciseName} · ${next.name}`}
          </Txt>
        </Column>
        <SquareButton icon={UserPlus} label="Add an athlete" onPress={onAddAthlete} />
      </Row>
      <ScrollView
        ref={content}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TrainingNotices />
        {unclaimedId && (
          <WhoseSet key={unclaimedId} setId={unclaimedId} turns={turns} headline={headline} />
        )}
        <Column gap="l" style={sideways && styles.sideways}>
          <Column gap="l" grow={sideways}>
            {rotation ? (
              <NextUp turn={next} restSec={plan.restSec} />
            ) : (
              <RestRing size={ringSize} restingSince={next.restingSince} restSec={plan.restSec} />
            )}
            {rotation && nextLoad}
          </Column>
          <Column gap="l" grow={sideways}>
            <LastSet turns={turns} headline={headline} lossLimitPct={plan.lossLimitPct} />
            {rotation ? <Queue waiting={waiting} /> : nextLoad}
          </Column>
        </Column>
      </ScrollView>
      <Row gap="s" style={edge}>
        <Button grow kind="plain" label="Finish session" onPress={finish} style={styles.button} />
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
  edge: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.m },
  hidden: { display: 'none' },
  content: { gap: SPACE.l, padding: SPACE.gutter, paddingTop: SPACE.s },
  sideways: { flexDirection: 'row', gap: SPACE.xxl },
  button: { minHeight: 64, alignSelf: 'stretch', paddingHorizontal: SPACE.s },
});
