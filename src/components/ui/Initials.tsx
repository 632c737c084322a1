import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from './Txt';
import { CORNER, TAP_TARGET, useColours } from '@/theme';

/** Stands for a person in a row. */
export function Initials({ name }: { name: string }): ReactElement {
  const colours = useColours();
  const [first, ...others] = name.split(' ').map((word) => Array.from(word)[0] ?? '');
  return (
    <View aria-hidden style={[styles.chip, { backgroundColor: colours.wash }]}>
      <Txt type="strong" colour="accent" allowFontScaling={false}>
        {`${first}${others.at(-1) ?? ''}`.toUpperCase()}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: TAP_TARGET,
    height: TAP_TARGET,
    borderRadius: CORNER.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
