import { DashPathEffect, Group, Line, Rect, Text, useFont } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { Bar, CartesianChart } from 'victory-native';
import { ChartFrame } from './ChartFrame';
import { textWidth } from './useChartLook';
import { Column } from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import type { Zone } from '@/domain/records';
import type { RepBar } from '@/domain/training/liveView';
import { FONTS, useColours } from '@/theme';

interface RepBarsProps {
  bars: readonly RepBar[];
  /** The velocity at which the loss limit is reached. */
  limitMs: number | null;
  zone: Zone | null;
}

/** A narrower slot could not hold a bar's value. Older bars then leave at the left. */
const NARROWEST_SLOT = 29;
const FEWEST_SLOTS = 6;
const LABEL_SIZES = { min: 12, max: 24, perSlot: 0.32 };

function summaryOf({ bars, limitMs, zone }: RepBarsProps): string {
  const values = bars.map(
    ({ velocityMs, level }) => `${formatVelocity(velocityMs)}${level ? '' : ' (discarded)'}`,
  );
  return [
    values.length > 0 ? `Repetitions in m/s: ${values.join(', ')}.` : 'No repetitions yet.',
    limitMs !== null && `The limit is at ${formatVelocity(limitMs)}.`,
    zone && `The zone is ${formatVelocity(zone.minMs)} to ${formatVelocity(zone.maxMs)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A bar for each repetition of the set in progress, over the target zone and the limit line. */
export function RepBars(props: RepBarsProps): ReactElement {
  const { limitMs, zone } = props;
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const bars = props.bars.slice(-Math.max(FEWEST_SLOTS, Math.floor(width / NARROWEST_SLOT)));
  const slots = Math.max(FEWEST_SLOTS, bars.length);
  const slotWidth = width / slots;
  const labelSize = Math.min(
    LABEL_SIZES.max,
    Math.max(LABEL_SIZES.min, Math.round(slotWidth * LABEL_SIZES.perSlot)),
  );
  const font = useFont(FONTS.JakartaExtraBold, labelSize);
  const topMs = Math.max(0.1, zone?.maxMs ?? 0, ...bars.map(({ velocityMs }) => velocityMs));

  return (
    <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ChartFrame height="fill" summary={summaryOf(props)}>
        <CartesianChart
          data={Array.from({ length: slots }, (_, slot) => ({
            slot,
            velocityMs: bars[slot]?.velocityMs ?? 0,
          }))}
          xKey="slot"
          yKeys={['velocityMs']}
          domain={{ x: [-0.5, slots - 0.5], y: [0, topMs] }}
          domainPadding={{ top: labelSize + 12 }}
          yAxis={[{ lineWidth: 0 }]}
          frame={{ lineColor: colours.border, lineWidth: { top: 0, left: 0, right: 0, bottom: 2 } }}
        >
          {({ points, chartBounds, yScale }) => (
            <>
              {zone && (
                <Rect
                  x={chartBounds.left}
                  y={yScale(zone.maxMs)}
                  width={chartBounds.right - chartBounds.left}
                  height={yScale(zone.minMs) - yScale(zone.maxMs)}
                  color={colours.accent}
                  opacity={0.2}
                />
              )}
              {limitMs !== null && (
                <Line
                  p1={{ x: chartBounds.left, y: yScale(limitMs) }}
                  p2={{ x: chartBounds.right, y: yScale(limitMs) }}
                  color={colours.limit}
                  strokeWidth={2}
                >
                  <DashPathEffect intervals={[5, 4]} />
                </Line>
              )}
              {points.velocityMs.map((point, slot) => {
                const bar = bars[slot];
                if (!bar) return null;
                const label = formatVelocity(bar.velocityMs);
                const place = {
                  font,
                  text: label,
                  x: point.x - textWidth(label, font) / 2,
                  y: yScale(bar.velocityMs) - 7,
                };
                return (
                  <Group key={bar.id}>
                    <Bar
                      points={[point]}
                      chartBounds={chartBounds}
                      barWidth={slotWidth * 0.7}
                      roundedCorners={{ topLeft: 8, topRight: 8 }}
                      color={colours[bar.level ?? 'track']}
                    />
                    <Text {...place} color={colours.page} style="stroke" strokeWidth={6} />
                    <Text {...place} color={bar.level ? colours.text : colours.muted} />
                  </Group>
                );
              })}
            </>
          )}
        </CartesianChart>
      </ChartFrame>
    </Column>
  );
}
