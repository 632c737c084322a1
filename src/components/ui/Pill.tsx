import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';
import { CORNER, SPACE, useColours, type ColourRole } from '@/theme';

interface PillProps extends TappableProps {
  label: string;
  icon?: Glyph;
  /** Given for a pill that is on or off, such as a filter. */
  on?: boolean;
}

export function Pill({ label, icon, on, style, ...tappable }: PillProps): ReactElement {
  const { card, border, fill } = useColours();
  const ink = on ? 'onFill' : 'text';
  return (
    <Tappable
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      style={[
        styles.pill,
        { backgroundColor: on ? fill : card, borderColor: on ? fill : border },
        style,
      ]}
      {...tappable}
    >
      {icon && <Icon icon={icon} size={16} colour={ink} />}
      <Txt type="caption" colour={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

/** Pills in a line that scrolls sideways, out to the edges of a page. */
export function PillStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

interface TagProps {
  label: string;
  icon?: Glyph;
  ink?: ColourRole;
  ground?: ColourRole;
}

/** A short status that cannot be pressed. */
export function Tag({ label, icon, ink = 'accent', ground = 'wash' }: TagProps): ReactElement {
  const colours = useColours();
  return (
    <View style={[styles.tag, { backgroundColor: colours[ground] }]}>
      {icon && <Icon icon={icon} size={14} colour={ink} />}
      <Txt type="caption" colour={ink} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  stripContent: { gap: SPACE.s, paddingHorizontal: SPACE.gutter },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.chip,
  },
});
