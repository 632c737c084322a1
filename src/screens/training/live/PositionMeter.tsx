import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useServices } from '@/state/services';
import { CORNER, useColours } from '@/theme';

const READ_EVERY_MS = 33;
/** The meter spans at least this, so that a resting bar's tremor does not fill it. */
const LEAST_SPAN_M = 0.3;
/** At each reading the range closes in by this, so a re-zeroed encoder is soon forgotten. */
const CLOSE_IN_M = 0.001;

/** Where the bar is within the range it has lately covered. It moves without a render. */
export function PositionMeter(): ReactElement {
  const { training } = useServices();
  const { track, accent } = useColours();
  const share = useSharedValue(0);
  const level = useAnimatedStyle(() => ({ transform: [{ scaleY: share.get() }] }));

  useEffect(() => {
    let lowest = Infinity;
    let highest = -Infinity;
    const timer = setInterval(() => {
      const position = training.barPositionM();
      lowest = Math.min(lowest + CLOSE_IN_M, position);
      highest = Math.max(highest - CLOSE_IN_M, position);
      share.set((position - lowest) / Math.max(LEAST_SPAN_M, highest - lowest));
    }, READ_EVERY_MS);
    return () => clearInterval(timer);
  }, [share, training]);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: track }]}>
      <Animated.View style={[styles.level, { backgroundColor: accent }, level]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: '28%',
    bottom: '22%',
    right: 7,
    width: 6,
    borderRadius: CORNER.round,
    overflow: 'hidden',
  },
  level: { flex: 1, transformOrigin: 'bottom' },
});
