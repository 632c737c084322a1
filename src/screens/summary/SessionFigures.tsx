import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { FigureTiles, Notice, Row, Spotlight, Tag } from '@/components/ui';
import { countOf, formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise, SessionWithSets } from '@/domain/records';
import type { SessionTotals } from '@/domain/sessionTotals';
import { formatMass, fromKg } from '@/domain/units';
import { useSettings } from '@/state/useSettings';

interface SessionFiguresProps {
  entry: SessionWithSets;
  totals: SessionTotals | null;
  exerciseName: string;
  headline: Exercise['headline'];
}

export function SessionFigures({
  entry,
  totals,
  exerciseName,
  headline,
}: SessionFiguresProps): ReactElement {
  const { massUnit } = useSettings();
  if (!totals) {
    return (
      <Notice
        title="No repetition counts"
        message="Every movement of this session is discarded. Restore one below, or delete the session."
      />
    );
  }

  const { mode, lossLimitPct, zone } = entry.session;
  const facts = [
    countOf(entry.sets.length, 'set'),
    countOf(totals.repCount, 'rep'),
    `${lossLimitPct}% loss limit`,
    ...(zone ? [`Zone ${formatVelocity(zone.minMs)}–${formatVelocity(zone.maxMs)} m/s`] : []),
    ...(mode === 'lab' ? ['Lab mode'] : []),
  ];
  return (
    <>
      <Spotlight
        testID="session best"
        label={`Best ${HEADLINES[headline].label.toLowerCase()}`}
        value={formatVelocity(totals.bestVelocityMs)}
        unit="m/s"
        detail={`${exerciseName} at ${formatMass(totals.fastestSet.loadKg, massUnit)}, in set ${totals.fastestSet.index}`}
      >
        <Row wrap gap="xs">
          {facts.map((fact) => (
            <Tag key={fact} label={fact} ink="onFill" ground="onFillWash" />
          ))}
        </Row>
      </Spotlight>
      <FigureTiles
        figures={[
          {
            icon: Weight,
            label: 'Heaviest load',
            value: String(fromKg(totals.heaviestKg, massUnit, 1)),
            unit: massUnit,
          },
          { icon: Zap, label: 'Peak power', value: totals.peakPowerW.toFixed(0), unit: 'W' },
        ]}
      />
    </>
  );
}
