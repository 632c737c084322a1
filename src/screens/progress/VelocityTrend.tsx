import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { TrendPanel } from './TrendPanel';
import { ChoiceSheet, Pill } from '@/components/ui';
import { countOf, formatVelocity } from '@/domain/format';
import type { LoadTrend } from '@/domain/strength/trends';
import { formatMass } from '@/domain/units';
import { useSettings } from '@/state/useSettings';

interface VelocityTrendProps {
  /** The kind of velocity, in a word. */
  kind: string;
  trends: readonly LoadTrend[];
  chosen: LoadTrend;
  onChoose: (loadKg: number) => void;
}

/** The best velocity at one load over time, with a choice of load. */
export function VelocityTrend({
  kind,
  trends,
  chosen,
  onChoose,
}: VelocityTrendProps): ReactElement {
  const { massUnit } = useSettings();
  const [choosing, setChoosing] = useState(false);
  const load = formatMass(chosen.loadKg, massUnit);
  return (
    <>
      <TrendPanel
        title={`${kind} velocity at ${load}`}
        trend={chosen.trend}
        unit="m/s"
        formatValue={formatVelocity}
        needs="The trend appears once this load has been lifted in two sessions."
      >
        <Pill
          aria-label={`Load: ${load}`}
          icon={ChevronDown}
          label={load}
          onPress={() => setChoosing(true)}
        />
      </TrendPanel>
      {choosing && (
        <ChoiceSheet
          title="Load"
          choices={trends.map(({ loadKg, trend }) => ({
            id: String(loadKg),
            name: formatMass(loadKg, massUnit),
            detail: countOf(trend.length, 'session'),
          }))}
          chosenId={String(chosen.loadKg)}
          onChoose={(id) => onChoose(Number(id))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
