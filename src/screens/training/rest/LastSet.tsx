import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Panel, Row, Txt } from '@/components/ui';
import { formatLoss, formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise } from '@/domain/records';
import { wasLifted } from '@/domain/sessionTotals';
import { formatMass } from '@/domain/units';
import { lossLevel } from '@/domain/velocityLoss';
import type { Turn } from '@/state/training/useLineUp';
import { useSettings } from '@/state/useSettings';
import type { ColourRole } from '@/theme';

interface LastSetProps {
  turns: readonly Turn[];
  headline: Exercise['headline'];
  lossLimitPct: number;
}

/** How the latest set of the workout went. */
export function LastSet({ turns, headline, lossLimitPct }: LastSetProps): ReactElement | null {
  const { massUnit } = useSettings();
  const [latest] = turns
    .flatMap(({ name, sets }) => sets.slice(-1).map((set) => ({ name, set })))
    .sort((a, b) => Date.parse(b.set.startedAt) - Date.parse(a.set.startedAt));
  if (!latest) return null;

  const { name, set } = latest;
  const counted = wasLifted(set);
  const figures: { label: string; value: string; colour?: ColourRole }[] = [
    { label: 'Reps', value: String(set.repCount) },
    { label: 'Best, m/s', value: counted ? formatVelocity(set[HEADLINES[headline].ofSet]) : '–' },
    {
      label: set.stoppedByLimit ? 'Limit hit' : 'Loss',
      value: counted ? formatLoss(set.lossPct) : '–',
      colour: counted ? lossLevel(set.lossPct, lossLimitPct) : undefined,
    },
  ];
  const title = [
    `Set ${set.index} done`,
    formatMass(set.loadKg, massUnit),
    turns.length > 1 && name,
  ];
  return (
    <Panel testID="last set" onPress={() => router.navigate(`/session/${set.sessionId}`)}>
      <Row>
        <Column grow>
          <Txt type="strong" numberOfLines={1}>
            {title.filter(Boolean).join(' · ')}
          </Txt>
        </Column>
        <Icon icon={ChevronRight} colour="muted" size={18} />
      </Row>
      <Row>
        {figures.map(({ label, value, colour }) => (
          <Column key={label} style={styles.figure}>
            <Txt type="heading" digits colour={colour}>
              {value}
            </Txt>
            <Txt type="caption" colour="muted" numberOfLines={1}>
              {label}
            </Txt>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
});
