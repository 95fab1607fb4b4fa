import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { ChipGroup } from '@/components/controls/chip_group';
import type { Choice } from '@/components/controls/choice';
import { FormField } from '@/components/forms/form_field';
import { Sheet } from '@/components/overlays/sheet';
import { useConfig } from '@/hooks/use_account';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { formatAmountInput, parseAmountInput } from '@/utils/money';

export interface AmountRequest {
  amount: number;
  reason: string;
  /** The same for every attempt from one sheet, so that a retry cannot pay twice. */
  idempotencyKey: string;
}

interface AmountSheetProps {
  title: string;
  confirmLabel: string;
  suggestedAmounts?: Choice<number>[];
  /** Shown above the fields. */
  children: ReactNode;
  onSubmit: (request: AmountRequest) => Promise<unknown>;
  onClose: () => void;
}

/** Asks an agent for an amount of money and the reason for moving it. */
export function AmountSheet({
  title,
  confirmLabel,
  suggestedAmounts,
  children,
  onSubmit,
  onClose,
}: AmountSheetProps): ReactElement {
  const currency = useConfig();
  const formatMoney = useMoneyFormatter();
  const [idempotencyKey] = useState(randomUUID);
  const form = useForm({ defaultValues: { amount: '', reason: '' } });
  const amount = parseAmountInput(useWatch({ control: form.control, name: 'amount' }), currency) ?? 0;
  const submitForm = useFormSubmit(form, ({ reason }) => onSubmit({ amount, reason, idempotencyKey }).then(onClose));

  const footer = (
    <Button
      label={confirmLabel}
      detail={formatMoney(amount)}
      isBusy={form.formState.isSubmitting}
      onPress={submitForm}
    />
  );
  return (
    <Sheet title={title} hasUnsavedChanges={form.formState.isDirty} footer={footer} onClose={onClose}>
      {children}
      {suggestedAmounts && (
        <ChipGroup
          label="Suggested amounts"
          choices={suggestedAmounts}
          value={amount}
          onChange={(value) => form.setValue('amount', formatAmountInput(value, currency), { shouldValidate: true })}
        />
      )}
      <FormField
        control={form.control}
        name="amount"
        label="Amount"
        inputMode="decimal"
        rules={{ validate: (text) => Boolean(parseAmountInput(text, currency)) }}
        invalidMessage={`Enter an amount, such as ${formatAmountInput(450, currency)}.`}
      />
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The customer sees it, and it goes in the audit log."
        maxLength={300}
        invalidMessage="Give a reason."
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
