import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sized } from '../sized';
import { RestRing } from './RestRing';
import { Button, Column, Row, Txt } from '@/components/ui';
import { withTurn } from '@/domain/training/workout';
import { useServices } from '@/state/services';
import type { Turn } from '@/state/training/useLineUp';
import { SPACE } from '@/theme';

/** Who lifts next in a rotation, beside their rest clock. */
export function NextUp({ turn, restSec }: { turn: Turn; restSec: number }): ReactElement {
  const { training } = useServices();
  const { width, height } = useWindowDimensions();
  const scale = Math.max(1, Math.min(width, height) / 560);
  const skip = (): void =>
    training.change((workout) => withTurn(workout, turn.athleteId, workout.lifters.length));
  return (
    <Row gap="l">
      <RestRing size={120 * scale} restingSince={turn.restingSince} restSec={restSec} />
      <Column grow gap="xs">
        <Txt type="capitals" colour="accent">{`Next up · set\u00A0${turn.sets.length + 1}`}</Txt>
        <Txt type="heading" testID="next up" numberOfLines={2} style={sized(24 * scale)}>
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
