import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Figure } from './FigureTiles';
import { Txt } from './Txt';
import { PAGE_WIDTH, SPACE } from '@/theme';

interface FigureGridProps {
  figures: readonly Omit<Figure, 'icon'>[];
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
      {figures.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          testID={`figure: ${label}`}
          style={[styles.cell, { width: share }]}
        >
          <Txt type="cardTitle" digits>
            {value}
            {unit ? <Txt type="caption" colour="muted">{` ${unit}`}</Txt> : null}
          </Txt>
          <Txt type="caption" colour="muted">
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.m },
  cell: { paddingRight: SPACE.xs },
});
