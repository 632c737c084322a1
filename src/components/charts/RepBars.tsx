import { DashPathEffect, Group, Line, Rect, Text, useFont } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { ChartFrame } from './ChartFrame';
import { isLabelled } from './barLabels';
import { textWidth } from './useChartLook';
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

const FEWEST_SLOTS = 6;
const LABEL_GAP = 6;
const LABEL_SIZES = { min: 12, max: 24, perSlot: 0.31 };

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

/** A bar for each repetition of a set, over the zone and the limit line. Fills its parent. */
export function RepBars(props: RepBarsProps): ReactElement {
  const { bars, limitMs, zone } = props;
  const colours = useColours();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const slots = Math.max(FEWEST_SLOTS, bars.length);
  const slotWidth = width / slots;
  const corner = Math.min(8, slotWidth / 4);
  const labelSize = Math.min(
    LABEL_SIZES.max,
    Math.max(LABEL_SIZES.min, Math.round(slotWidth * LABEL_SIZES.perSlot)),
  );
  const font = useFont(FONTS.JakartaExtraBold, labelSize);
  const highestMs = Math.max(0.1, zone?.maxMs ?? 0, ...bars.map(({ velocityMs }) => velocityMs));
  const labelRoom = labelSize + 2 * LABEL_GAP;
  const topMs = highestMs * (1 + labelRoom / Math.max(labelRoom, height - labelRoom));

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <ChartFrame height="fill" summary={summaryOf(props)}>
        <CartesianChart
          data={Array.from({ length: slots }, (_, slot) => ({
            slot,
            share: (bars[slot]?.velocityMs ?? 0) / topMs,
          }))}
          xKey="slot"
          yKeys={['share']}
          // Shares of the top, since the chart would round a top in m/s up and waste height.
          domain={{ x: [-0.5, slots - 0.5], y: [0, 1] }}
          yAxis={[{ lineWidth: 0 }]}
          frame={{ lineColor: colours.border, lineWidth: { top: 0, left: 0, right: 0, bottom: 2 } }}
        >
          {({ points, chartBounds, yScale }) => (
            <>
              {zone && (
                <Rect
                  x={chartBounds.left}
                  y={yScale(zone.maxMs / topMs)}
                  width={chartBounds.right - chartBounds.left}
                  height={yScale(zone.minMs / topMs) - yScale(zone.maxMs / topMs)}
                  color={colours.accent}
                  opacity={0.2}
                />
              )}
              {limitMs !== null && (
                <Line
                  p1={{ x: chartBounds.left, y: yScale(limitMs / topMs) }}
                  p2={{ x: chartBounds.right, y: yScale(limitMs / topMs) }}
                  color={colours.limit}
                  strokeWidth={2}
                >
                  <DashPathEffect intervals={[5, 4]} />
                </Line>
              )}
              {bars.map(({ id, level }, slot) => (
                <Bar
                  key={id}
                  points={points.share.slice(slot, slot + 1)}
                  chartBounds={chartBounds}
                  barWidth={slotWidth * 0.7}
                  roundedCorners={{ topLeft: corner, topRight: corner }}
                  color={colours[level ?? 'track']}
                />
              ))}
              {bars.map(({ id, level, velocityMs }, slot) => {
                if (!isLabelled(slot, bars.length, slotWidth)) return null;
                const text = formatVelocity(velocityMs);
                const span = textWidth(text, font);
                const centred = (slot + 0.5) * slotWidth - span / 2;
                const x = Math.max(0, Math.min(width - span, centred));
                const place = { font, text, x, y: yScale(velocityMs / topMs) - LABEL_GAP };
                return (
                  <Group key={id}>
                    <Text {...place} color={colours.page} style="stroke" strokeWidth={5} />
                    <Text {...place} color={level ? colours.text : colours.muted} />
                  </Group>
                );
              })}
            </>
          )}
        </CartesianChart>
      </ChartFrame>
    </View>
  );
}
