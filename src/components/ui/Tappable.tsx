import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TAP_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Tappable({
  style,
  disabled,
  role = 'button',
  ...pressable
}: TappableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (still ? styles.dimmed : styles.shrunk),
        disabled && styles.disabled,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
