import { useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RepTable } from './RepTable';
import { SetFigures } from './SetFigures';
import { Button, Column, Panel, Row, SquareButton, Tag, Txt } from '@/components/ui';
import { countOf } from '@/domain/format';
import type { Exercise, LiftSet } from '@/domain/records';
import { wasLifted } from '@/domain/sessionTotals';
import { meanVelocity, reviewReps } from '@/domain/setReview';
import { formatMass } from '@/domain/units';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';
import { SPACE } from '@/theme';

interface SetCardProps {
  set: LiftSet;
  headline: Exercise['headline'];
  lossLimitPct: number;
  /** The velocity that fills a repetition's bar. */
  fullBarMs: number;
  /** The repetitions start hidden, behind a button. */
  foldable: boolean;
  onCorrect: () => void;
}

export function SetCard({ set, foldable, onCorrect, ...table }: SetCardProps): ReactElement {
  const { massUnit } = useSettings();
  const { headline } = table;
  const reviewed = useLogbook((logbook) =>
    reviewReps(logbook.sets.get(set.id)?.reps ?? [], headline),
  );
  const [unfolded, setUnfolded] = useRecyclingState(false, [set.id]);
  const details = [
    set.targetReps
      ? `${set.repCount} of ${countOf(set.targetReps, 'rep')}`
      : countOf(set.repCount, 'rep'),
    ...(set.includeBodyMass ? [`${formatMass(set.movingMassKg, massUnit)} with body mass`] : []),
  ];

  return (
    <Panel testID={`set ${set.index}`} style={styles.card}>
      <Row>
        <Column grow>
          <Txt role="heading" aria-level={3} type="subheading">
            Set {set.index} · {formatMass(set.loadKg, massUnit)}
          </Txt>
          <Txt type="caption" colour="muted">
            {details.join(' · ')}
          </Txt>
        </Column>
        <SquareButton icon={Pencil} label={`Correct set ${set.index}`} onPress={onCorrect} />
      </Row>
      {wasLifted(set) && (
        <SetFigures set={set} headline={headline} meanVelocityMs={meanVelocity(reviewed)} />
      )}
      {set.stoppedByLimit && (
        <Row>
          <Tag icon={Flag} label="Stopped by limit" ink="limit" ground="dangerWash" />
        </Row>
      )}
      {foldable && (
        <Button
          small
          kind="soft"
          icon={unfolded ? ChevronUp : ChevronDown}
          label={unfolded ? 'Hide repetitions' : 'Show repetitions'}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {(unfolded || !foldable) && <RepTable reviewed={reviewed} {...table} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.m },
});
