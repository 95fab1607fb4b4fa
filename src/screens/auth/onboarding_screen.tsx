import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IdentityFields, type IdentityValues } from '@/components/account/identity_fields';
import { Button } from '@/components/controls/button';
import { ScreenFrame } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Logo } from '@/components/visuals/logo';
import { ReferralCodeField, type ReferralValues } from '@/components/wallet/referral_code_field';
import { SPACING } from '@/constants/layout';
import { useUpdateAccountMutation } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { deviceLocale } from '@/lib/format/device_locale';
import { useCreateReferralMutation } from '@/repositories/wallet_repository';
import { signOut } from '@/services/session_service';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const googleName = useAppSelector((state) => state.account.user?.name);
  const [updateAccount] = useUpdateAccountMutation();
  const [createReferral] = useCreateReferralMutation();
  const invitation = useAppSelector((state) => state.invitation);
  const form = useForm<IdentityValues & ReferralValues>({
    defaultValues: { name: googleName ?? '', username: '', phone: '', referralCode: invitation.referralCode },
  });
  const submitForm = useFormSubmit(form, async ({ referralCode, ...identity }) => {
    // Saving the account closes this screen, so the code is checked first.
    if (referralCode.trim()) await createReferral({ body: { referralCode } }).unwrap();
    await updateAccount({ body: { ...identity, phoneRegion: deviceLocale.regionCode } }).unwrap();
  });

  return (
    <ScreenFrame>
      <ScrollContent footer={<Button label="Continue" isBusy={form.formState.isSubmitting} onPress={submitForm} />}>
        <Row justify="space-between" style={styles.header}>
          <Logo size={48} />
          <Button label="Use another account" variant="text" isCompact onPress={() => dispatch(signOut())} />
        </Row>
        <Column gap="sm">
          <AppText variant="amount" role="heading">
            Pull up a chair
          </AppText>
          <AppText color="secondaryText">
            Tell us who&apos;s eating, and we&apos;ll find what&apos;s good nearby.
          </AppText>
        </Column>
        <FormProvider {...form}>
          <Column gap="lg">
            <IdentityFields onSubmit={submitForm} />
            <ReferralCodeField label="Referral code (optional)" onSubmit={submitForm} />
          </Column>
        </FormProvider>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.lg } });
