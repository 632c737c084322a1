import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, useColours, type ColourRole, type TypeRole } from '@/theme';

export interface TxtProps extends TextProps {
  type?: TypeRole;
  colour?: ColourRole;
  centred?: boolean;
  /** Fixed-width digits, for a number that changes or stands in a column. */
  digits?: boolean;
}

/** The system's large text may grow any size up to this; bigger type is large enough already. */
const LARGEST_SCALED = 32;

export function Txt({
  type = 'body',
  colour = 'text',
  centred,
  digits,
  style,
  ...text
}: TxtProps): ReactElement {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, Math.max(1, LARGEST_SCALED / TYPE[type].fontSize))}
      style={[
        TYPE[type],
        { color: colours[colour] },
        centred && styles.centred,
        digits && styles.digits,
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
