import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text_field';

export interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'errorMessage'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** What the field takes, shown when its value is refused without a more specific message. */
  invalidMessage?: string;
  /** Only for text that the app must convert before sending. The server validates everything else. */
  rules?: UseControllerProps<Values>['rules'];
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  invalidMessage = 'Check this and try again.',
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      errorMessage={fieldState.error && (fieldState.error.message || invalidMessage)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
