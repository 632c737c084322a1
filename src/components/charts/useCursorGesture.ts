import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ChartBounds } from 'victory-native';
import type { CurvePoint } from '@/domain/curves';

/** A drag sideways takes the cursor along. One that goes up or down first scrolls the page. */
const SIDEWAYS: [number, number] = [-4, 4];
const UP_OR_DOWN: [number, number] = [-10, 10];

/** Moves the cursor to the point nearest a tap or a drag, without waiting for a render. */
export function useCursorGesture(
  points: readonly CurvePoint[],
  cursor: SharedValue<number>,
): { gesture: ComposedGesture; setBounds: (bounds: ChartBounds) => void } {
  const plot = useSharedValue({ left: 0, right: 1 });
  const times = points.map(({ timeS }) => timeS);

  const moveCursor = ({ x }: { x: number }): void => {
    'worklet';
    const { left, right } = plot.get();
    const firstS = times[0]!;
    const timeS = firstS + ((x - left) / (right - left)) * (times[times.length - 1]! - firstS);
    let nearest = 0;
    for (let place = 1; place < times.length; place += 1) {
      if (Math.abs(times[place]! - timeS) < Math.abs(times[nearest]! - timeS)) nearest = place;
    }
    cursor.set(nearest);
  };

  return {
    gesture: Gesture.Race(
      Gesture.Pan().activeOffsetX(SIDEWAYS).failOffsetY(UP_OR_DOWN).onUpdate(moveCursor),
      Gesture.Tap().maxDistance(UP_OR_DOWN[1]).onStart(moveCursor),
    ),
    setBounds: ({ left, right }) => plot.set({ left, right }),
  };
}
