import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Labelled, type Labelling } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';
import { CORNER, SPACE, useColours } from '@/theme';

interface PickerFieldProps extends Labelling {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a field, and opens a list to choose from. It is read out as "label: value". */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...labelling
}: PickerFieldProps): ReactElement {
  const { card, fieldEdge, danger } = useColours();
  return (
    <Labelled {...labelling}>
      <Tappable
        aria-label={`${labelling.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[
          styles.box,
          { backgroundColor: card, borderColor: labelling.error ? danger : fieldEdge },
        ]}
      >
        <Txt type="input" colour={value ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
          {value ?? placeholder}
        </Txt>
        <Icon icon={ChevronDown} colour="muted" />
      </Tappable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
