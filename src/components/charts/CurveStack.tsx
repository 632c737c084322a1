import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { extent } from 'simple-statistics';
import { ChartFrame } from './ChartFrame';
import { CurveChart } from './CurveChart';
import { CurveReadout } from './CurveReadout';
import { PhaseLegend } from './PhaseLegend';
import {
  formatReading,
  POSITION,
  TIME,
  type CurvePair,
  type Phase,
  type Signal,
} from '@/domain/curves';

interface CurveStackProps {
  pair: CurvePair;
  signal: Signal;
  phases: readonly Phase[];
}

function describeSignal({ pair, signal, phases }: CurveStackProps): string {
  const peak = pair.signal[pair.peakAt]!;
  return [
    `${signal.label} against time.`,
    `It peaks at ${formatReading(peak.value, signal)}, ${formatReading(peak.timeS, TIME)} into the lift.`,
    ...phases.map(({ name, fromS, toS }) => `${name} part: ${formatReading(toS - fromS, TIME)}.`),
  ].join(' ');
}

function describePosition({ position }: CurvePair): string {
  const [low, high] = extent(position.map(({ value }) => value));
  return `Position against time. The bar moves between ${formatReading(low, POSITION)} and ${formatReading(high, POSITION)}.`;
}

/** A signal above the bar's position, on one time axis and with one cursor. */
export function CurveStack({ pair, signal, phases }: CurveStackProps): ReactElement {
  const cursor = useSharedValue(pair.peakAt);
  useEffect(() => cursor.set(pair.peakAt), [cursor, pair]);

  return (
    <>
      <CurveReadout pair={pair} signal={signal} cursor={cursor} />
      <ChartFrame
        height={190}
        yTitle={`${signal.label} (${signal.unit})`}
        summary={describeSignal({ pair, signal, phases })}
      >
        <CurveChart
          points={pair.signal}
          signal={signal}
          phases={phases}
          ink="accent"
          ticks={5}
          cursor={cursor}
        />
      </ChartFrame>
      <ChartFrame
        height={130}
        yTitle={`${POSITION.label} (${POSITION.unit})`}
        xTitle="Time from the start of the lift (s)"
        summary={describePosition(pair)}
      >
        <CurveChart
          points={pair.position}
          signal={POSITION}
          phases={phases}
          ink="text"
          ticks={3}
          cursor={cursor}
        />
      </ChartFrame>
      <PhaseLegend phases={phases} />
    </>
  );
}
