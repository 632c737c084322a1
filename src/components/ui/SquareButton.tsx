import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { CORNER, useColours, type ColourRole } from '@/theme';

interface SquareButtonProps extends TappableProps {
  icon: Glyph;
  /** Read out in place of the icon. */
  label: string;
  colour?: ColourRole;
}

export function SquareButton({
  icon,
  label,
  colour,
  style,
  ...tappable
}: SquareButtonProps): ReactElement {
  const { card, border } = useColours();
  return (
    <Tappable
      aria-label={label}
      style={[styles.square, { backgroundColor: card, borderColor: border }, style]}
      {...tappable}
    >
      <Icon icon={icon} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1,
  },
});
