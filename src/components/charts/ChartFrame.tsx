import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Txt } from '@/components/ui';

interface ChartFrameProps {
  /** What the chart shows, in a sentence or two, for those who cannot see it. */
  summary: string;
  /** "fill" takes the room that is left in a column. */
  height?: number | 'fill';
  /** Axis titles, each with its unit. */
  xTitle?: string;
  yTitle?: string;
  children: ReactNode;
}

/** Gives a chart its size, axis titles and text summary. */
export function ChartFrame({
  summary,
  height = 200,
  xTitle,
  yTitle,
  children,
}: ChartFrameProps): ReactElement {
  // Each canvas holds a graphics context, and those are few, so a covered screen gives its own up.
  const uncovered = useIsFocused();
  return (
    <Column accessible role="img" aria-label={summary} gap="xs" grow={height === 'fill'}>
      {yTitle ? (
        <Txt type="caption" colour="muted">
          {yTitle}
        </Txt>
      ) : null}
      <View style={height === 'fill' ? styles.fill : { height }}>{uncovered && children}</View>
      {xTitle ? (
        <Txt type="caption" colour="muted" centred>
          {xTitle}
        </Txt>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
