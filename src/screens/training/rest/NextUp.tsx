import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RestRing } from './RestRing';
import { Button, Column, Row, Txt } from '@/components/ui';
import { withTurn } from '@/domain/training/workout';
import { useServices } from '@/state/services';
import type { Turn } from '@/state/training/useLineUp';
import { SPACE } from '@/theme';

/** Who lifts next in a rotation, beside their rest clock. */
export function NextUp({ turn, restSec }: { turn: Turn; restSec: number }): ReactElement {
  const { training } = useServices();
  const skip = (): void =>
    training.change((workout) => withTurn(workout, turn.athleteId, workout.lifters.length));
  return (
    <Row gap="l">
      <RestRing small restingSince={turn.restingSince} restSec={restSec} />
      <Column grow gap="xs">
        <Txt type="capitals" colour="accent">{`Next up · set ${turn.sets.length + 1}`}</Txt>
        <Txt type="heading" testID="next up" numberOfLines={2}>
          {turn.name}
        </Txt>
        <Button small kind="plain" label="Skip" style={styles.skip} onPress={skip} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-start', paddingHorizontal: SPACE.gutter },
});
