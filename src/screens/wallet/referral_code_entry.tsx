import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { ReferralCodeField, type ReferralValues } from '@/components/wallet/referral_code_field';
import type { Wallet } from '@/generated/api';
import { useConfig } from '@/hooks/use_account';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useCreateReferralMutation } from '@/repositories/wallet_repository';

function ReferralCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [createReferral] = useCreateReferralMutation();
  const form = useForm<ReferralValues>({ defaultValues: { referralCode: '' } });
  const submitForm = useFormSubmit(form, (body) => createReferral({ body }).unwrap().then(onClose));
  return (
    <Sheet
      title="Enter a friend's code"
      footer={<Button label="Use this code" isBusy={form.formState.isSubmitting} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ReferralCodeField label="Referral code" onSubmit={submitForm} />
      </FormProvider>
    </Sheet>
  );
}

/** Until the first completed order: the way to enter a code, or the reward that an entered one will bring. */
export function ReferralCodeEntry({ wallet }: { wallet: Wallet }): ReactElement | null {
  const rewardText = useMoneyFormatter()(useConfig().referralReward);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (wallet.completedOrders > 0) return null;
  if (!wallet.canEnterReferralCode) {
    return <Notice tone="success" icon="gift" message={`Your ${rewardText} reward arrives with your first order.`} />;
  }
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="gift-outline"
          title="Invited by a friend?"
          description="Enter their code before your first order"
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {isSheetOpen && <ReferralCodeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
