import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AccentFill } from './AccentFill';
import { Tappable } from './Tappable';
import { CORNER, SPACE, useColours } from '@/theme';

interface PanelProps extends ViewProps {
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => void;
}

/** A white card. */
export function Panel({ onPress, style, ...view }: PanelProps): ReactElement {
  const { card, shadow } = useColours();
  const look = [styles.panel, { backgroundColor: card, boxShadow: `0 2px 10px ${shadow}` }, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...view} />
  ) : (
    <View style={look} {...view} />
  );
}

/** A card in the accent gradient. Draw on it in the onFill colours. */
export function AccentPanel({ style, children, ...view }: ViewProps): ReactElement {
  const { fill } = useColours();
  return (
    <View style={[styles.panel, styles.accent, { backgroundColor: fill }, style]} {...view}>
      <AccentFill />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.l, gap: SPACE.m, borderRadius: CORNER.card },
  accent: { padding: SPACE.gutter, overflow: 'hidden' },
});
