import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useConfig } from '@/hooks/use_account';
import { formatAmountInput, parseAmountInput } from '@/utils/money';
import { parseNumberInput } from '@/utils/number_input';
import { FormField, type FormFieldProps } from './form_field';

interface NumberFieldProps<Values extends FieldValues> extends Omit<FormFieldProps<Values>, 'rules'> {
  /** Accepts an empty field. */
  isOptional?: boolean;
}

/** A form field for a price. Read its text with `parseAmountInput`. */
export function AmountField<Values extends FieldValues>({
  isOptional,
  ...fieldProps
}: NumberFieldProps<Values>): ReactElement {
  const currency = useConfig();
  return (
    <FormField
      inputMode="decimal"
      prefix={currency.currencyCode}
      invalidMessage={`Enter an amount like ${formatAmountInput(1250, currency)}.`}
      {...fieldProps}
      rules={{ validate: (text: string) => (isOptional && !text.trim()) || parseAmountInput(text, currency) !== null }}
    />
  );
}

/** A form field for a count or a measure. Read its text with `parseNumberInput`. */
export function NumberField<Values extends FieldValues>({
  isOptional,
  ...fieldProps
}: NumberFieldProps<Values>): ReactElement {
  return (
    <FormField
      inputMode="numeric"
      {...fieldProps}
      rules={{ validate: (text: string) => (isOptional && !text.trim()) || parseNumberInput(text) !== null }}
    />
  );
}
