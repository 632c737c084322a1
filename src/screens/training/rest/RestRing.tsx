import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { sized } from '../sized';
import { Txt } from '@/components/ui';
import { formatSeconds } from '@/domain/format';
import { secondsRested } from '@/domain/training/workout';
import { useNow } from '@/state/useNow';
import { useColours } from '@/theme';

interface RestRingProps {
  /** Null for someone who has yet to lift. */
  restingSince: number | null;
  restSec: number;
  size: number;
}

/** Counts the rest down, and then up. */
export function RestRing({ restingSince, restSec, size }: RestRingProps): ReactElement {
  const { accent, track } = useColours();
  const now = useNow(100);
  const left = restingSince === null ? 0 : restSec - secondsRested(restingSince, now);
  const clock = `${left < 0 ? '+' : ''}${formatSeconds(Math.abs(left))}`;

  return (
    <View role="timer" aria-label="Rest" style={styles.ring}>
      {/* The ring's own clock counts frames and stops in the background, so it only draws. */}
      <View aria-hidden>
        <CountdownCircleTimer
          key={Math.max(0, left)}
          duration={restSec}
          initialRemainingTime={Math.max(0, left)}
          size={size}
          strokeWidth={Math.round(size / 17)}
          colors={accent as ColorFormat}
          trailColor={(left > 0 ? track : accent) as ColorFormat}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        {restingSince !== null && (
          <Txt type="display" digits style={sized((size * 1.08) / Math.max(4, clock.length))}>
            {clock}
          </Txt>
        )}
        <Txt
          type={restingSince === null ? 'subheading' : 'caption'}
          colour={left > 0 ? 'muted' : 'accent'}
          maxFontSizeMultiplier={1.2}
          style={size > 200 && sized(size / 15)}
        >
          {left > 0 ? `of ${formatSeconds(restSec)}` : 'Ready'}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  face: { alignItems: 'center', justifyContent: 'center' },
});
