import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { IdentityFields } from '@/components/account/identity_fields';
import { Button } from '@/components/controls/button';
import { FormField } from '@/components/forms/form_field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { useUpdateAccountMutation } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { deviceLocale } from '@/lib/format/device_locale';
import { goBack } from '@/lib/navigation';
import { AvatarEditor } from './avatar_editor';

export function EditProfileScreen(): ReactElement {
  const { name, username, phone, bio } = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({ defaultValues: { name, username, phone: phone ?? '', bio: bio ?? '' } });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    await updateAccount({ body: { ...values, phoneRegion: deviceLocale.regionCode } }).unwrap();
    markSaved();
    goBack();
  });

  return (
    <Screen title="Edit profile">
      <ScrollContent footer={<Button label="Save" isBusy={form.formState.isSubmitting} onPress={submitForm} />}>
        <AvatarEditor />
        <Column gap="lg">
          <FormProvider {...form}>
            <IdentityFields onSubmit={submitForm} />
          </FormProvider>
          <FormField
            control={form.control}
            name="bio"
            label="Bio"
            hint="Anyone on Tuckin can read this."
            multiline
            maxLength={300}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
