import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AccentFill } from './AccentFill';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';
import { CORNER, SPACE, useColours, type ColourRole } from '@/theme';

const KINDS = {
  main: { ground: 'fill', ink: 'onFill' },
  soft: { ground: 'wash', ink: 'accent' },
  plain: { ground: 'track', ink: 'text' },
  danger: { ground: 'dangerFill', ink: 'onFill' },
  softDanger: { ground: 'dangerWash', ink: 'danger' },
} satisfies Record<string, { ground: ColourRole; ink: ColourRole }>;

export interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  small?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon,
  small,
  grow,
  busy,
  disabled,
  style,
  ...tappable
}: ButtonProps): ReactElement {
  const colours = useColours();
  const { ground, ink } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: colours[ground] },
        style,
      ]}
      {...tappable}
    >
      {kind === 'main' && <AccentFill />}
      {busy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      {icon && !busy && <Icon icon={icon} colour={ink} size={small ? 18 : 20} />}
      <Txt
        type={small ? 'strong' : 'cardTitle'}
        colour={ink}
        centred
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.card,
    overflow: 'hidden',
  },
  small: { minHeight: 46, paddingHorizontal: SPACE.m, borderRadius: CORNER.control },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
