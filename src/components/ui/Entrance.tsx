import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { TapCover } from './TapShield';
import { MOTION_MS, useColours } from '@/theme';

const ENTRANCES = {
  fade: { from: { opacity: 0 }, to: { opacity: 1 } },
  rise: { from: { transform: [{ translateY: 96 }] }, to: { transform: [{ translateY: 0 }] } },
  swell: { from: { transform: [{ scale: 0.92 }] }, to: { transform: [{ scale: 1 }] } },
};

/** A view that eases in as it mounts, unless the system asks for less motion. */
export function Entrance({
  by,
  style,
  ...view
}: ViewProps & { by: keyof typeof ENTRANCES }): ReactElement {
  const still = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        !still && {
          animationName: ENTRANCES[by],
          animationDuration: MOTION_MS.normal,
          animationTimingFunction: 'ease-out',
        },
      ]}
      {...view}
    />
  );
}

/** Dims what lies under a sheet or the dialog, and takes the second half of a double tap. */
export function Scrim(): ReactElement {
  const { scrim } = useColours();
  return (
    <>
      <Entrance by="fade" style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
      <TapCover />
    </>
  );
}
