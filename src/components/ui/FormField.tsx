import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` that holds one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
