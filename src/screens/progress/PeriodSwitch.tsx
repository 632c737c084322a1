import type { ReactElement } from 'react';
import { Section, Segmented } from '@/components/ui';
import { CURRENT_WEEKS } from '@/domain/strength/recent';

const PERIODS = [
  { value: CURRENT_WEEKS, label: `${CURRENT_WEEKS} weeks` },
  { value: 52, label: 'Year' },
];
const ALL_TIME = { value: Infinity, label: 'All time' };

interface PeriodSwitchProps {
  label?: string;
  withAllTime?: boolean;
  weeks: number;
  hasOlder: boolean;
  onChange: (weeks: number) => void;
}

/** How far back to look. It appears once there is more history than the shortest period holds. */
export function PeriodSwitch({
  label,
  withAllTime,
  weeks,
  hasOlder,
  onChange,
}: PeriodSwitchProps): ReactElement | null {
  if (weeks === CURRENT_WEEKS && !hasOlder) return null;
  return (
    <Section label={label}>
      <Segmented
        label="Period"
        options={withAllTime ? [...PERIODS, ALL_TIME] : PERIODS}
        value={weeks}
        onChange={onChange}
      />
    </Section>
  );
}
