import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, useAsk } from '@/components/ui';
import { countOf, formatTimeOfDay, formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise } from '@/domain/records';
import { useServices } from '@/state/services';
import type { Turn } from '@/state/training/useLineUp';
import { useLogbook } from '@/state/useLogbook';

/** In a long queue only the next few are offered at first, so that the set stays in view. */
const LIKELIEST = 3;

interface WhoseSetProps {
  setId: string;
  turns: readonly Turn[];
  headline: Exercise['headline'];
}

/** Asks who lifted a set that nobody was called for. */
export function WhoseSet({ setId, turns, headline }: WhoseSetProps): ReactElement {
  const { training } = useServices();
  const ask = useAsk();
  const set = useLogbook((logbook) => logbook.sets.get(setId)?.set);
  const [showAll, setShowAll] = useState(false);
  const offered = showAll || turns.length <= LIKELIEST + 1 ? turns : turns.slice(0, LIKELIEST);

  const drop = async (): Promise<void> => {
    const sure = await ask({
      title: 'Delete these repetitions?',
      message: 'They will not be kept for anyone.',
      yes: 'Delete',
      danger: true,
    });
    if (sure) training.claim(setId, null);
  };

  return (
    <Notice
      icon={CircleQuestionMark}
      title="Whose repetitions are these?"
      message={
        set &&
        `${countOf(set.repCount, 'rep')} at ${formatTimeOfDay(set.startedAt)}, best ${formatVelocity(set[HEADLINES[headline].ofSet])} m/s`
      }
    >
      <Row wrap grow gap="s">
        {offered.map(({ athleteId, name }) => (
          <Button
            key={athleteId}
            small
            label={name}
            style={styles.name}
            onPress={() => training.claim(setId, athleteId)}
          />
        ))}
        {offered !== turns && (
          <Button
            small
            kind="plain"
            label="Someone else"
            style={styles.name}
            onPress={() => setShowAll(true)}
          />
        )}
        <Button small kind="plain" label="Nobody’s" style={styles.name} onPress={drop} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, maxWidth: '100%' },
});
