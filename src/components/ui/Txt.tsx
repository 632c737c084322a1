import { createContext, use, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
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

/**
 * Android gives a line the height of its last span, so a small unit would crop the figure before
 * it. Text inside text therefore inherits its line height, and how far that grows. In a browser it
 * keeps its own, since there an inherited one makes the line taller.
 */
const InsideText = createContext(false);

export function Txt({
  type = 'body',
  colour = 'text',
  centred,
  digits,
  style,
  ...text
}: TxtProps): ReactElement {
  const colours = useColours();
  const nested = use(InsideText);
  const { lineHeight, ...face }: TextStyle = TYPE[type];
  const mostGrowth = Math.min(2, Math.max(1, LARGEST_SCALED / TYPE[type].fontSize));
  return (
    <InsideText value>
      <Text
        maxFontSizeMultiplier={nested ? undefined : mostGrowth}
        style={[
          face,
          (!nested || Platform.OS === 'web') && { lineHeight },
          { color: colours[colour] },
          centred && styles.centred,
          digits && styles.digits,
          style,
        ]}
        {...text}
      />
    </InsideText>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
