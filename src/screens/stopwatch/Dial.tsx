import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { AccentPanel, Txt } from '@/components/ui';
import { formatHundredths, readingMs, type Stopwatch } from '@/domain/stopwatch';
import { useNow } from '@/state/useNow';
import { SPACE, useColours } from '@/theme';

const REDRAW_MS = 47;
const SIZE = { shareOfHeight: 0.32, min: 176, max: 340 };
/** The width of a digit, and of the room inside the ticks, as shares of their font and dial. */
const DIGIT_WIDTH = 0.55;
const FIGURE_WIDTH = 0.72;

/** One stroke for each second, clockwise from the top of a circle of radius 100. */
const TICKS = Array.from({ length: 60 }, (_, second) => {
  const angle = (second / 60) * 2 * Math.PI;
  const at = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  return `M${at(98)}L${at(second % 5 === 0 ? 87 : 92)}`;
});

export function Dial({ watch, running }: { watch: Stopwatch; running: boolean }): ReactElement {
  const { height } = useWindowDimensions();
  const size = Math.min(SIZE.max, Math.max(SIZE.min, height * SIZE.shareOfHeight));
  const totalMs = readingMs(watch, useNow(REDRAW_MS, running));
  const figure = formatHundredths(totalMs);
  const fontSize = (size * FIGURE_WIDTH) / (figure.length * DIGIT_WIDTH);
  const lastSplitMs = watch.splitsMs.at(-1);
  const stopped = totalMs === 0 ? 'Ready' : 'Paused';

  return (
    <AccentPanel style={styles.card}>
      <Ticks size={size} lit={totalMs === 0 ? 0 : (Math.floor(totalMs / 1000) % 60) + 1} />
      <View accessible role="timer" style={[StyleSheet.absoluteFill, styles.face]}>
        <Txt type="capitals" colour="onFillMuted" allowFontScaling={false}>
          {running ? 'Running' : stopped}
        </Txt>
        <Txt
          testID="stopwatch reading"
          type="display"
          colour="onFill"
          digits
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {figure}
        </Txt>
        <Txt colour="onFillMuted" digits allowFontScaling={false}>
          {`Lap ${watch.splitsMs.length + 1}`}
          {lastSplitMs !== undefined && ` · ${formatHundredths(totalMs - lastSplitMs)}`}
        </Txt>
      </View>
    </AccentPanel>
  );
}

function Ticks({ size, lit }: { size: number; lit: number }): ReactElement {
  const { onFill } = useColours();
  const stroke = { stroke: onFill, strokeWidth: 2.4, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Path d={TICKS.join('')} strokeOpacity={0.3} {...stroke} />
        <Path d={TICKS.slice(0, lit).join('')} {...stroke} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACE.l },
  face: { alignItems: 'center', justifyContent: 'center' },
});
