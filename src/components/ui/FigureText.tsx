import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';
import type { TypeRole } from '@/theme';

export interface Reading {
  label: string;
  value: string;
  unit?: string;
}

/** A value with its unit, above its label. */
export function FigureText({
  label,
  value,
  unit,
  type,
}: Reading & { type: TypeRole }): ReactElement {
  return (
    <View>
      <Txt type={type} digits>
        {value}
        {unit ? <Txt type="caption" colour="muted">{` ${unit}`}</Txt> : null}
      </Txt>
      <Txt type="caption" colour="muted">
        {label}
      </Txt>
    </View>
  );
}
