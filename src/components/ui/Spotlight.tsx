import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccentFill } from './AccentFill';
import { Txt } from './Txt';
import { CORNER, SPACE, useColours } from '@/theme';

interface SpotlightProps {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  /** Drawn on the gradient: use the onFill colours. */
  children?: ReactNode;
  testID?: string;
}

/** The one gradient card of a screen, with its headline figure. */
export function Spotlight({
  label,
  value,
  unit,
  detail,
  children,
  testID,
}: SpotlightProps): ReactElement {
  const { fill } = useColours();
  return (
    <View testID={testID} style={[styles.card, { backgroundColor: fill }]}>
      <AccentFill />
      <View accessible>
        <Txt type="capitals" colour="onFillMuted">
          {label}
        </Txt>
        <Txt type="display" colour="onFill" digits>
          {value}
          {unit ? (
            <Txt type="subheading" colour="onFillMuted" style={styles.unit}>{`\u2002${unit}`}</Txt>
          ) : null}
        </Txt>
        {detail ? <Txt colour="onFillMuted">{detail}</Txt> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.gutter, gap: SPACE.m, borderRadius: CORNER.card, overflow: 'hidden' },
  unit: { letterSpacing: 0 },
});
