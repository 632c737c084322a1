import { LinearGradient, vec } from '@shopify/react-native-skia';
import { differenceInCalendarDays, format } from 'date-fns';
import type { ReactElement } from 'react';
import { extent } from 'simple-statistics';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';
import { ChartFrame } from './ChartFrame';
import { useChartLook } from './useChartLook';
import type { Dated } from '@/domain/strength/trends';
import { useColours } from '@/theme';

interface TrendChartProps {
  /** Two or more, oldest first. */
  trend: readonly Dated[];
  summary: string;
  formatValue: (value: number) => string;
}

/** The axis spans at least this share of the values, so that noise does not look like a trend. */
const LEAST_SPAN = 0.12;
const TICK_SHARES = [0.15, 0.5, 0.85];
/** More dots than this would run together. */
const MOST_DOTS = 30;

function datePattern(days: number): string {
  if (days === 0) return 'HH:mm';
  if (days < 3) return 'EEE HH:mm';
  return days < 180 ? 'd MMM' : 'MMM ’yy';
}

/** A figure over time. */
export function TrendChart({ trend, summary, formatValue }: TrendChartProps): ReactElement {
  const { accent, card } = useColours();
  const look = useChartLook('0.00');
  const data = trend.map(({ at, value }) => ({ time: Date.parse(at), value }));
  const [first, last] = extent(data.map(({ time }) => time));
  const [low, high] = extent(data.map(({ value }) => value));
  const margin = Math.max(high * LEAST_SPAN - (high - low), (high - low) * 0.2) / 2;
  const pattern = datePattern(differenceInCalendarDays(last, first));
  const exactLabel = (tick: number): string =>
    Number(formatValue(tick)) === tick ? formatValue(tick) : '';

  return (
    <ChartFrame summary={summary} height={160}>
      <CartesianChart
        data={data}
        xKey="time"
        yKeys={['value']}
        padding={look.padding}
        domain={{ x: [first, last], y: [low - margin, high + margin] }}
        domainPadding={{ left: 10, right: 10 }}
        xAxis={{
          ...look.xAxis,
          tickValues: TICK_SHARES.map((share) => first + share * (last - first)),
          formatXLabel: (time) => format(time, pattern),
        }}
        yAxis={[{ ...look.yAxis, formatYLabel: exactLabel }]}
        gestureHandlerConfig={{ touchAction: 'pan-y' }}
      >
        {({ points, chartBounds: { top, bottom } }) => {
          const dots = points.value.length > MOST_DOTS ? [] : points.value;
          return (
            <>
              <Area points={points.value} y0={bottom} opacity={0.22}>
                <LinearGradient start={vec(0, top)} end={vec(0, bottom)} colors={[accent, card]} />
              </Area>
              <Line points={points.value} color={accent} strokeWidth={2.5} strokeJoin="round" />
              <Scatter points={dots} color={accent} radius={4} />
              <Scatter points={dots} color={card} radius={2} />
              <Scatter points={points.value.slice(-1)} color={accent} radius={5.5} />
            </>
          );
        }}
      </CartesianChart>
    </ChartFrame>
  );
}
