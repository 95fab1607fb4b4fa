import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField } from '@/components/forms/form_field';
import { useConfig } from '@/hooks/use_account';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';

export interface ReferralValues {
  referralCode: string;
}

/** The referral code field of the form that a `FormProvider` supplies. */
export function ReferralCodeField({ label, onSubmit }: { label: string; onSubmit: () => void }): ReactElement {
  const { control } = useFormContext<ReferralValues>();
  const rewardText = useMoneyFormatter()(useConfig().referralReward);
  return (
    <FormField
      control={control}
      name="referralCode"
      label={label}
      autoCapitalize="characters"
      autoCorrect={false}
      hint={`You and your friend each get ${rewardText} after your first order.`}
      invalidMessage="Enter the code that your friend sent you."
      onSubmitEditing={onSubmit}
    />
  );
}
