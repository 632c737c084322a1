import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconChip, type Glyph } from './Icon';
import { Panel } from './Panel';
import { Txt } from './Txt';
import { SPACE } from '@/theme';

export interface Figure {
  icon: Glyph;
  label: string;
  value: string;
  unit?: string;
}

/** Figures in tiles, two to a row. A tile's test id is "figure: " and its label. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map(({ icon, label, value, unit }) => (
        <Panel key={label} accessible testID={`figure: ${label}`} style={styles.tile}>
          <IconChip icon={icon} size={36} />
          <View>
            <Txt type="heading" digits>
              {value}
              {unit ? <Txt type="caption" colour="muted">{` ${unit}`}</Txt> : null}
            </Txt>
            <Txt type="caption" colour="muted">
              {label}
            </Txt>
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  tile: { flexBasis: '40%', flexGrow: 1 },
});
