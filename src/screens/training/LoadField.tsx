import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, SquareButton } from '@/components/ui';
import { loadText, parseDecimal } from '@/domain/fields';
import { PLATE_STEP, toKg } from '@/domain/units';
import { useSettings } from '@/state/useSettings';
import { CORNER } from '@/theme';

interface LoadFieldProps extends ComponentProps<typeof Field> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A load in the user's unit: typed, or stepped by the smallest pair of plates. */
export function LoadField(field: LoadFieldProps): ReactElement {
  const { massUnit } = useSettings();
  const step = PLATE_STEP[massUnit];
  const add = (change: number): void => {
    const load = Math.max(0, (parseDecimal(field.value) ?? 0) + change);
    field.onChangeText(loadText(toKg(load, massUnit), massUnit));
  };
  return (
    <Field
      inputMode="decimal"
      selectTextOnFocus
      unit={massUnit}
      beside={
        <>
          <SquareButton
            icon={Minus}
            label={`Take off ${step} ${massUnit}`}
            onPress={() => add(-step)}
            style={styles.step}
          />
          <SquareButton
            icon={Plus}
            label={`Add ${step} ${massUnit}`}
            onPress={() => add(step)}
            style={styles.step}
          />
        </>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  step: { width: 54, height: 54, borderRadius: CORNER.field },
});
