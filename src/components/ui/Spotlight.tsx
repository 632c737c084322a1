import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccentPanel } from './Panel';
import { Txt } from './Txt';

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
  return (
    <AccentPanel testID={testID}>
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
    </AccentPanel>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
