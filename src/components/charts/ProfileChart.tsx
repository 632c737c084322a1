import {
  Circle,
  DashPathEffect,
  Group,
  Line,
  Rect,
  Text,
  vec,
  type SkPoint,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { extent, max } from 'simple-statistics';
import { CartesianChart } from 'victory-native';
import { ChartFrame } from './ChartFrame';
import { textWidth, useChartLook } from './useChartLook';
import { formatVelocity } from '@/domain/format';
import { fromKg, type MassUnit } from '@/domain/units';
import { useColours } from '@/theme';

interface Spot {
  loadKg: number;
  velocityMs: number;
}

export interface ProfileFit {
  /** The line is solid between these two, and dashed from there to the estimate. */
  lightest: Spot;
  heaviest: Spot;
  kg: number;
  range: { lowKg: number; highKg: number } | null;
}

interface ProfileChartProps {
  /** One or more. Those that are switched off are drawn hollow. */
  points: readonly (Spot & { setId: string; on: boolean })[];
  fit: ProfileFit | null;
  mvtMs: number;
  unit: MassUnit;
  summary: string;
}

const ESTIMATE_LABEL = '1RM';
/** A range wider than this runs off the edge, rather than squeeze the points together. */
const RANGE_ROOM = 1.1;

/** Velocity against load, with the fitted line down to the threshold. */
export function ProfileChart({
  points,
  fit,
  mvtMs,
  unit,
  summary,
}: ProfileChartProps): ReactElement {
  const { accent, card, fieldEdge, muted, text } = useColours();
  const { font, padding, xAxis, yAxis } = useChartLook();
  const data = points.map(({ loadKg, velocityMs }) => ({ load: fromKg(loadKg, unit), velocityMs }));
  const [lightest, heaviest] = extent([
    ...data.map(({ load }) => load),
    ...(fit ? [fromKg(Math.min(fit.range?.highKg ?? fit.kg, fit.kg * RANGE_ROOM), unit)] : []),
  ]);
  const margin = Math.max(2, (heaviest - lightest) * 0.12);
  const fastestMs = max([mvtMs, ...data.map(({ velocityMs }) => velocityMs)]);
  const threshold = `Threshold ${formatVelocity(mvtMs)}`;

  return (
    <ChartFrame
      summary={summary}
      height={220}
      yTitle="Best mean propulsive velocity (m/s)"
      xTitle={`Load (${unit})`}
    >
      <CartesianChart
        data={data}
        xKey="load"
        yKeys={['velocityMs']}
        padding={padding}
        domain={{ x: [lightest - margin, heaviest + margin], y: [0, fastestMs * 1.08] }}
        xAxis={{ ...xAxis, tickCount: 4, formatXLabel: (load) => (load < 0 ? '' : String(load)) }}
        yAxis={[{ ...yAxis, tickCount: 5, formatYLabel: formatVelocity }]}
        gestureHandlerConfig={{ touchAction: 'pan-y' }}
      >
        {({ xScale, yScale, chartBounds: { left, right } }) => {
          const place = ({ loadKg, velocityMs }: Spot): SkPoint =>
            vec(xScale(fromKg(loadKg, unit)), yScale(velocityMs));
          const onThreshold = (loadKg: number): SkPoint => place({ loadKg, velocityMs: mvtMs });
          const y = yScale(mvtMs);
          return (
            <>
              <Line p1={vec(left, y)} p2={vec(right, y)} color={fieldEdge} strokeWidth={1}>
                <DashPathEffect intervals={[3, 4]} />
              </Line>
              <Rect
                x={left}
                y={y - 8}
                width={textWidth(threshold, font) + 6}
                height={16}
                color={card}
              />
              <Text font={font} text={threshold} x={left} y={y + 4} color={muted} />
              {fit?.range && (
                <Line
                  p1={onThreshold(fit.range.lowKg)}
                  p2={onThreshold(fit.range.highKg)}
                  color={accent}
                  opacity={0.25}
                  strokeWidth={12}
                />
              )}
              {fit && (
                <>
                  <Line
                    p1={place(fit.lightest)}
                    p2={place(fit.heaviest)}
                    color={accent}
                    strokeWidth={2.5}
                  />
                  <Line
                    p1={place(fit.heaviest)}
                    p2={onThreshold(fit.kg)}
                    color={accent}
                    strokeWidth={2.5}
                  >
                    <DashPathEffect intervals={[5, 4]} />
                  </Line>
                  <Circle c={onThreshold(fit.kg)} r={5} color={text} />
                  <Text
                    font={font}
                    text={ESTIMATE_LABEL}
                    x={onThreshold(fit.kg).x - textWidth(ESTIMATE_LABEL, font) / 4}
                    y={y - 12}
                    color={text}
                  />
                </>
              )}
              {points.map((point) => (
                <Group key={point.setId}>
                  <Circle c={place(point)} r={7.5} color={card} />
                  <Circle c={place(point)} r={5.5} color={point.on ? accent : fieldEdge} />
                  {!point.on && <Circle c={place(point)} r={3.5} color={card} />}
                </Group>
              ))}
            </>
          );
        }}
      </CartesianChart>
    </ChartFrame>
  );
}
