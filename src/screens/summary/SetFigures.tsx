import type { ReactElement } from 'react';
import { FigureGrid } from '@/components/ui';
import { formatLoss, formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise, LiftSet } from '@/domain/records';

interface SetFiguresProps {
  set: LiftSet;
  headline: Exercise['headline'];
  meanVelocityMs: number;
}

export function SetFigures({ set, headline, meanVelocityMs }: SetFiguresProps): ReactElement {
  return (
    <FigureGrid
      cellWidth={75}
      figures={[
        { label: 'Best', value: formatVelocity(set[HEADLINES[headline].ofSet]), unit: 'm/s' },
        { label: 'Mean', value: formatVelocity(meanVelocityMs), unit: 'm/s' },
        { label: 'Loss', value: formatLoss(set.lossPct) },
        { label: 'Peak power', value: set.peakPowerW.toFixed(0), unit: 'W' },
      ]}
    />
  );
}
