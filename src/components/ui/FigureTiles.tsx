import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureText, type Reading } from './FigureText';
import { IconChip, type Glyph } from './Icon';
import { Panel } from './Panel';
import { useNarrow } from './useNarrow';
import { SPACE } from '@/theme';

export interface Figure extends Reading {
  icon: Glyph;
}

/** Figures in tiles, two to a row if they fit. A tile's test id is "figure: " and its label. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  const narrow = useNarrow();
  return (
    <View style={styles.grid}>
      {figures.map(({ icon, ...reading }) => (
        <Panel
          key={reading.label}
          accessible
          testID={`figure: ${reading.label}`}
          style={[styles.tile, narrow && styles.alone]}
        >
          <IconChip icon={icon} size={36} />
          <FigureText type="heading" {...reading} />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  tile: { flexBasis: '40%', flexGrow: 1 },
  alone: { flexBasis: '100%' },
});
