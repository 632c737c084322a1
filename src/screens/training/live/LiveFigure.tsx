import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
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
import { useLinkUp } from '@/state/link/useLinkUp';
import { useTraining } from '@/state/training/useTraining';
import { MOTION_MS, type ColourRole } from '@/theme';

type Status = SetStatus | 'ready' | 'capturing' | 'linkDown';

const STATUS: Record<Status, { words: string; colour: ColourRole }> = {
  waiting: { words: 'Waiting for movement', colour: 'accent' },
  ready: { words: 'Press Record, then lift', colour: 'accent' },
  capturing: { words: 'Recording', colour: 'accent' },
  linkDown: { words: 'Not recording', colour: 'danger' },
  going: { words: 'Keep going', colour: 'good' },
  underZone: { words: 'Under the zone', colour: 'accent' },
  nearLimit: { words: 'Near the limit', colour: 'near' },
  atTarget: { words: 'Target reached', colour: 'accent' },
  atLimit: { words: 'Stop: limit reached', colour: 'limit' },
};
/** The room that three digits and a point need to swell in, in multiples of the type size. */
const FIGURE_EMS = { width: 2.45, height: 1.05 };

function statusIn(mode: Plan['mode'], status: SetStatus, capturing: boolean): Status {
  if (capturing) return 'capturing';
  return mode === 'lab' && (status === 'waiting' || status === 'going') ? 'ready' : status;
}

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
  const linkUp = useLinkUp();
  const [room, setRoom] = useState({ width: 280, height: 120 });
  const widest = room.width / FIGURE_EMS.width;
  const size = Math.min(widest, room.height / FIGURE_EMS.height);
  const swell = useSharedValue(1);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: swell.get() }] }));
  const newestId = newest?.id;
  useEffect(() => {
    if (newestId)
      swell.set(withSequence(withTiming(1.08, { duration: MOTION_MS.quick }), withSpring(1)));
  }, [newestId, swell]);

  const [whole, hundredths] = formatVelocity(newest?.velocityMs ?? 0).split('.');
  const { words, colour } = STATUS[linkUp ? statusIn(mode, status, capturing) : 'linkDown'];
  return (
    <View style={styles.figure}>
      <View
        style={[styles.room, { maxHeight: widest * FIGURE_EMS.height }]}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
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
            {whole}
            <Text style={styles.point}>.</Text>
            {hundredths}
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
  figure: { flexGrow: 1, justifyContent: 'center', gap: 2 },
  point: { fontVariant: ['proportional-nums'] },
  room: { flexGrow: 1, minHeight: 76 },
  digits: { position: 'absolute', top: '50%', left: 0, right: 0 },
});
