import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that is left, and lets long text inside shorten. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...view }: FlexProps): ReactElement {
  return <View style={[gap && { gap: SPACE[gap] }, grow && styles.grow, style]} {...view} />;
}

export function Row({
  gap = 'm',
  wrap,
  style,
  ...rest
}: FlexProps & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
