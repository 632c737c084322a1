import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable';
import { Txt } from './Txt';
import { CORNER, SPACE, useColours } from '@/theme';

interface SegmentedProps<Value> {
  /** Read out for the group; not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For one inside a row, where on a phone options that grow would take the whole width. */
  snug?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  snug,
}: SegmentedProps<Value>): ReactElement {
  const { track, fill } = useColours();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: track }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, !snug && styles.growing, chosen && { backgroundColor: fill }]}
          >
            <Txt type="strong" colour={chosen ? 'onFill' : 'muted'} centred>
              {option.label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs, borderRadius: CORNER.field },
  // Yoga adds a share of the free room on top of a least width, where CSS does not.
  growing: { flexGrow: 1, minWidth: 0 },
  option: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: CORNER.control,
  },
});
