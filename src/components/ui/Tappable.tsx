import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTapShield } from './TapShield';
import { MOTION_MS, TAP_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// React Native's own Animated does no native work until the first press, which suits long lists.
const EasedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Tappable({
  style,
  disabled,
  role = 'button',
  onPress,
  onPressIn,
  onPressOut,
  ...pressable
}: TappableProps): ReactElement {
  const still = useReducedMotion();
  const noteTap = useTapShield();
  const [scale] = useState(() => new Animated.Value(1));
  const [dimmed, setDimmed] = useState(false);

  function show(pressed: boolean): void {
    if (still) return setDimmed(pressed);
    Animated.timing(scale, {
      toValue: pressed ? 0.97 : 1,
      duration: MOTION_MS.quick,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <EasedPressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        noteTap(event);
        onPress?.(event);
      }}
      onPressIn={(event) => {
        show(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        show(false);
        onPressOut?.(event);
      }}
      style={[
        styles.target,
        style,
        { transform: [{ scale }] },
        dimmed && styles.dimmed,
        disabled && styles.disabled,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
  dimmed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
