import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Column, Row, Txt } from '@/components/ui';
import { formatReading, POSITION, TIME, type CurvePair, type Signal } from '@/domain/curves';

interface CurveReadoutProps {
  pair: CurvePair;
  signal: Signal;
  cursor: SharedValue<number>;
}

/** The values under the cursor. It is the only part that renders while the cursor moves. */
export function CurveReadout({ pair, signal, cursor }: CurveReadoutProps): ReactElement {
  const [cursorAt, setCursorAt] = useState(pair.peakAt);
  useAnimatedReaction(
    () => cursor.get(),
    (moved) => scheduleOnRN(setCursorAt, moved),
  );
  // New curves arrive one render before the cursor is put on their peak.
  const place = cursorAt < pair.signal.length ? cursorAt : pair.peakAt;
  const readings = [
    { of: signal, value: pair.signal[place]!.value },
    { of: POSITION, value: pair.position[place]!.value },
    { of: TIME, value: pair.signal[place]!.timeS },
  ];

  return (
    <Row gap="xs" testID="cursor">
      {readings.map(({ of, value }) => (
        <Column key={of.label} accessible grow style={of === signal && styles.wider}>
          <Txt
            type="strong"
            colour={of === signal ? 'accent' : 'text'}
            digits
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.25}
          >
            {formatReading(value, of)}
          </Txt>
          <Txt type="caption" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.25}>
            {of.label}
          </Txt>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wider: { flex: 1.3 },
});
