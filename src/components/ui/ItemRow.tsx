import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './Flex';
import { Icon, IconChip, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';
import { useNarrow } from './useNarrow';
import { CORNER, SPACE, useColours } from '@/theme';

interface ItemRowProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  /** Text at the right. */
  value?: string;
  icon?: Glyph;
  danger?: boolean;
  /** At the far right. A row that can be pressed has a chevron there unless this is given. */
  trailing?: ReactNode;
}

/** One line of a `RowGroup`. */
export function ItemRow({
  title,
  detail,
  value,
  icon,
  danger,
  trailing,
  ...tappable
}: ItemRowProps): ReactElement {
  const narrow = useNarrow();
  const shownValue = value ? (
    <Txt colour="muted" digits numberOfLines={2} style={!narrow && styles.value}>
      {value}
    </Txt>
  ) : null;
  const content = (
    <>
      {icon && !narrow && <IconChip icon={icon} size={36} colour={danger ? 'danger' : 'accent'} />}
      <Column grow>
        <Txt type="strong" colour={danger ? 'danger' : 'text'}>
          {title}
        </Txt>
        {detail ? (
          <Txt type="caption" colour="muted">
            {detail}
          </Txt>
        ) : null}
        {narrow && shownValue}
      </Column>
      {!narrow && shownValue}
      {trailing}
    </>
  );
  if (!tappable.onPress)
    return (
      <View testID={tappable.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable style={styles.row} {...tappable}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} colour="muted" size={18} />}
    </Tappable>
  );
}

interface OnOffRowProps extends Omit<ItemRowProps, 'trailing' | 'onPress'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so its target is never the small knob alone. */
export function SwitchRow({ on, onChange, ...row }: OnOffRowProps): ReactElement {
  const { fill, fieldEdge, onFill } = useColours();
  const knob = (
    <View style={[styles.track, on && styles.trackOn, { backgroundColor: on ? fill : fieldEdge }]}>
      <View style={[styles.knob, { backgroundColor: onFill }]} />
    </View>
  );
  return (
    <ItemRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={knob}
      {...row}
    />
  );
}

/** A row with a tick: one of many by default, or the only one with `role="radio"`. */
export function TickRow({ on, onChange, role = 'checkbox', ...row }: OnOffRowProps): ReactElement {
  const { fill, fieldEdge } = useColours();
  const tick = (
    <View
      style={[
        styles.tick,
        role === 'radio' && styles.round,
        on ? { backgroundColor: fill, borderColor: fill } : { borderColor: fieldEdge },
      ]}
    >
      {on && <Icon icon={Check} size={16} colour="onFill" />}
    </View>
  );
  return (
    <ItemRow role={role} aria-checked={on} onPress={() => onChange(!on)} trailing={tick} {...row} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: { width: 48, padding: 3, borderRadius: CORNER.round },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: CORNER.round },
  tick: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: CORNER.round },
});
