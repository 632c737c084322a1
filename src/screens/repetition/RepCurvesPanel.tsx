import { useState, type ReactElement } from 'react';
import { NoSamplesNotice } from './NoSamplesNotice';
import { CurveStack } from '@/components/charts/CurveStack';
import { Column, Notice, Panel, Pill, PillStrip, SwitchRow } from '@/components/ui';
import { curvePair, repCurves, SIGNALS, VELOCITY } from '@/domain/curves';
import type { Repetition } from '@/domain/records';
import { useTrace } from '@/state/review/useTrace';

interface RepCurvesPanelProps {
  rep: Repetition;
  movingMassKg: number;
}

export function RepCurvesPanel({ rep, movingMassKg }: RepCurvesPanelProps): ReactElement {
  const [signal, setSignal] = useState(VELOCITY);
  const [whole, setWhole] = useState(false);
  const { trace, absence, fetchAgain } = useTrace(rep.id);
  if (!trace) return <NoSamplesNotice absence={absence} onRetry={fetchAgain} />;

  const curves = repCurves(rep, trace, whole);
  if (!curves) return <Notice title="No curves" message="Too few samples were recorded." />;

  return (
    <Column gap="m">
      <Column role="radiogroup" aria-label="Curve">
        <PillStrip>
          {SIGNALS.map((choice) => (
            <Pill
              key={choice.label}
              role="radio"
              label={choice.label}
              on={choice === signal}
              onPress={() => setSignal(choice)}
            />
          ))}
        </PillStrip>
      </Column>
      <Panel>
        <CurveStack
          pair={curvePair(curves, signal, movingMassKg)}
          signal={signal}
          phases={curves.phases}
        />
        {curves.hasWaiting && (
          <SwitchRow
            title="Whole recording"
            detail="With the waiting before and after"
            on={whole}
            onChange={setWhole}
          />
        )}
      </Panel>
    </Column>
  );
}
