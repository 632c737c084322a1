import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FigureText, type Reading } from './FigureText';
import { PAGE_WIDTH, SPACE } from '@/theme';

interface FigureGridProps {
  figures: readonly Reading[];
  /** The room that one figure needs. There are four to a row where they fit, and else two. */
  cellWidth: number;
}

/** Many figures inside one card. Like a tile, each has the test id "figure: " and its label. */
export function FigureGrid({ figures, cellWidth }: FigureGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, PAGE_WIDTH) - 2 * (SPACE.gutter + SPACE.l);
  const share = room >= 4 * cellWidth * fontScale ? '25%' : '50%';
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          accessible
          testID={`figure: ${figure.label}`}
          style={[styles.cell, { width: share }]}
        >
          <FigureText type="cardTitle" {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.m },
  cell: { paddingRight: SPACE.xs },
});
