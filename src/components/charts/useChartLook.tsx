import { Text, useFont, type SkFont } from '@shopify/react-native-skia';
import { useWindowDimensions } from 'react-native';
import { sum } from 'simple-statistics';
import type { AxisLabelRenderer } from 'victory-native';
import { FONTS, SPACE, useColours } from '@/theme';

const LABEL_SIZE = 12;
/** Larger tick labels would run into each other on a small phone. */
const LARGEST_LABEL_SCALE = 1.25;

interface AxisLook {
  font: SkFont | null;
  labelColor: string;
  labelOffset: number;
  labelRenderer?: AxisLabelRenderer;
  lineColor: string;
  lineWidth: number;
  tickCount: number;
}

interface ChartLook {
  /** Null until it has loaded. */
  font: SkFont | null;
  /** Room for the top label, which is centred on its grid line. */
  padding: { top: number };
  xAxis: AxisLook;
  yAxis: AxisLook;
}

export function textWidth(text: string, font: SkFont | null): number {
  return font ? sum(font.getGlyphWidths(font.getGlyphIDs(text))) : 0;
}

/**
 * The options that make a `CartesianChart` match the theme. Charts that stand above one another
 * line up when they give the same `widestYLabel`.
 */
export function useChartLook(widestYLabel = ''): ChartLook {
  const { muted, border } = useColours();
  const { fontScale } = useWindowDimensions();
  const size = LABEL_SIZE * Math.min(Math.max(fontScale, 1), LARGEST_LABEL_SCALE);
  const font = useFont(FONTS.JakartaSemiBold, size);
  const axis = { font, labelColor: muted, lineColor: border };

  // The library's own labels leave out the top and bottom ticks, zero among them.
  const labelRenderer: AxisLabelRenderer = {
    measure: ({ text }) => ({
      width: Math.max(textWidth(text, font), textWidth(widestYLabel, font)),
      height: size,
    }),
    render: ({ text, x, y, width, color }) => (
      <Text
        font={font}
        text={text}
        color={color}
        x={x + width - textWidth(text, font)}
        y={y + size * 0.85}
      />
    ),
  };

  return {
    font,
    padding: { top: SPACE.s },
    xAxis: { ...axis, labelOffset: SPACE.s, lineWidth: 0, tickCount: 5 },
    yAxis: { ...axis, labelOffset: SPACE.s, lineWidth: 1, tickCount: 4, labelRenderer },
  };
}
