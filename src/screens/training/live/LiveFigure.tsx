import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { sized } from '../sized';
import { Txt } from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import type { LiveView, SetStatus } from '@/domain/training/liveView';
import type { Plan } from '@/domain/training/workout';
import { useTraining } from '@/state/training/useTraining';
import { MOTION_MS, type ColourRole } from '@/theme';

const STATUS: Record<SetStatus | 'ready' | 'capturing', { words: string; colour: ColourRole }> = {
  waiting: { words: 'Waiting for movement', colour: 'accent' },
  ready: { words: 'Press Record, then lift', colour: 'accent' },
  capturing: { words: 'Recording', colour: 'accent' },
  going: { words: 'Keep going', colour: 'good' },
  underZone: { words: 'Under the zone', colour: 'accent' },
  nearLimit: { words: 'Near the limit', colour: 'near' },
  atTarget: { words: 'Target reached', colour: 'accent' },
  atLimit: { words: 'Stop: limit reached', colour: 'limit' },
};
/** Three digits and a point are this many times as wide as the type is large, with room to swell. */
const FIGURE_WIDTH_EMS = 2.6;

interface LiveFigureProps {
  view: LiveView;
  label: string;
  mode: Plan['mode'];
  scale: number;
}

/** The last repetition's velocity, as large as the room allows, and what to do next. */
export function LiveFigure({
  view: { newest, status },
  label,
  mode,
  scale,
}: LiveFigureProps): ReactElement {
  const capturing = useTraining((state) => state.capturing);
  const [size, setSize] = useState(112);
  const swell = useSharedValue(1);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: swell.get() }] }));
  const newestId = newest?.id;
  useEffect(() => {
    if (newestId)
      swell.set(withSequence(withTiming(1.08, { duration: MOTION_MS.quick }), withSpring(1)));
  }, [newestId, swell]);

  const idle = mode === 'lab' && (status === 'waiting' || status === 'going') ? 'ready' : status;
  const { words, colour } = STATUS[capturing ? 'capturing' : idle];
  return (
    <View style={styles.figure}>
      <View
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize(Math.min(layout.width / FIGURE_WIDTH_EMS, layout.height / 1.05))
        }
      >
        <Animated.View style={[styles.digits, { marginTop: -size * 0.67 }, swelling]}>
          <Txt
            type="display"
            testID="live: Velocity"
            colour={newest ? 'text' : 'fieldEdge'}
            centred
            digits
            style={sized(size)}
          >
            {formatVelocity(newest?.velocityMs ?? 0)}
          </Txt>
        </Animated.View>
      </View>
      <Txt
        type="caption"
        colour="muted"
        centred
        style={scale > 1 && sized(14 * scale)}
      >{`${label}, m/s`}</Txt>
      <Txt role="status" type="heading" colour={colour} centred style={sized(24 * scale)}>
        {words}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 2 },
  room: { flexGrow: 1, minHeight: 76 },
  digits: { position: 'absolute', top: '50%', left: 0, right: 0 },
});
