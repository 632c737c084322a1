import { format } from 'date-fns';
import type { ComponentProps, ReactElement } from 'react';
import { FigureGrid, Panel, Section, Txt } from '@/components/ui';
import type { LiftSet, Repetition } from '@/domain/records';
import { fromKg } from '@/domain/units';
import { LIFT_VARIABLES, LOWERING_VARIABLES, type Variable } from '@/domain/variables';
import { useSettings } from '@/state/useSettings';

type Figures = ComponentProps<typeof FigureGrid>['figures'];

const CELL_WIDTH = 140;

function figuresOf(rep: Repetition, variables: readonly Variable<number | null>[]): Figures {
  return variables.map(({ label, unit, decimals, read }) => ({
    label,
    unit,
    value: read(rep)?.toFixed(decimals) ?? '–',
  }));
}

export function RepVariables({ rep, set }: { rep: Repetition; set: LiftSet }): ReactElement {
  const { massUnit } = useSettings();
  const recording: Figures = [
    { label: 'Moving mass', value: String(fromKg(set.movingMassKg, massUnit, 1)), unit: massUnit },
    { label: 'Recorded at', value: format(rep.recordedAt, 'HH:mm:ss') },
    { label: 'Sample rate', value: set.sampleRateHz.toFixed(0), unit: 'Hz' },
    { label: 'Method version', value: String(set.methodVersion) },
  ];
  return (
    <>
      <Section label="Lift">
        <Panel>
          <FigureGrid cellWidth={CELL_WIDTH} figures={figuresOf(rep, LIFT_VARIABLES)} />
        </Panel>
      </Section>
      <Section label="Lowering">
        <Panel>
          {rep.lowering ? (
            <FigureGrid cellWidth={CELL_WIDTH} figures={figuresOf(rep, LOWERING_VARIABLES)} />
          ) : (
            <Txt colour="muted">The bar was not lowered just before this lift.</Txt>
          )}
        </Panel>
      </Section>
      <Section label="Recording">
        <Panel>
          <FigureGrid cellWidth={CELL_WIDTH} figures={recording} />
        </Panel>
      </Section>
    </>
  );
}
