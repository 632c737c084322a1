import type { ReactElement } from 'react';
import { Column, Panel, Row, Section, Txt } from '@/components/ui';
import { formatLoss, formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise } from '@/domain/records';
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
  const figures: { label: string; value: string; colour?: ColourRole }[] = [
    { label: 'Reps', value: String(set.repCount) },
    { label: 'Best, m/s', value: formatVelocity(set[HEADLINES[headline].ofSet]) },
    {
      label: set.stoppedByLimit ? 'Loss, limit hit' : 'Loss',
      value: formatLoss(set.lossPct),
      colour: lossLevel(set.lossPct, lossLimitPct),
    },
  ];
  const title = [turns.length > 1 && name, `Set ${set.index}`, formatMass(set.loadKg, massUnit)];
  return (
    <Section label="Last set">
      <Panel testID="last set">
        <Txt type="strong">{title.filter(Boolean).join(' · ')}</Txt>
        <Row>
          {figures.map(({ label, value, colour }) => (
            <Column key={label} grow accessible>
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
    </Section>
  );
}
