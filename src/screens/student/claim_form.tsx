import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { DateField } from '@/components/forms/date_field';
import { FormField } from '@/components/forms/form_field';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { Notice } from '@/components/states/notice';
import { useSubmitStudentClaimMutation, type CardScan } from '@/generated/api';
import { useConfig } from '@/hooks/use_account';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { useNow } from '@/hooks/use_now';
import { toCalendarDate } from '@/lib/format/date_format';
import { CardPhoto } from './card_photo';

export interface ScannedCard {
  uri: string;
  mediaId: string;
  scan: CardScan;
}

export function ClaimForm({ card, onDone }: { card: ScannedCard; onDone: () => void }): ReactElement {
  const { uri, mediaId, scan } = card;
  const [submitClaim] = useSubmitStudentClaimMutation();
  const form = useForm({ defaultValues: { name: scan.name ?? '', school: scan.school ?? '' } });
  const [expiry, setExpiry] = useState(scan.expiry ?? '');
  const today = toCalendarDate(useNow(), useConfig().timeZone);
  const { control, formState } = form;
  useDiscardGuard(true);

  const submitForm = useFormSubmit(form, async (values) => {
    if (!expiry) return;
    await submitClaim({ body: { ...values, mediaId, expiry } }).unwrap();
    onDone();
  });

  const footer = (
    <Button
      label={expiry ? 'Send for review' : 'Add the expiry date to send'}
      isDisabled={!expiry}
      isBusy={formState.isSubmitting}
      onPress={submitForm}
    />
  );
  return (
    <ScrollContent footer={footer}>
      <Column gap="lg">
        <CardPhoto url={uri} />
        {Object.values(scan).includes(null) ? (
          <Notice message="We couldn't read everything. Fill in what's missing, as it is on your card." />
        ) : (
          <Notice tone="student" icon="sparkles" message="Here's what we read. Check it against your card." />
        )}
        <FormField
          control={control}
          name="name"
          label="Name on card"
          autoCapitalize="words"
          invalidMessage="Enter the name, in up to 80 characters."
          onSubmitEditing={submitForm}
        />
        <FormField
          control={control}
          name="school"
          label="School"
          autoCapitalize="words"
          invalidMessage="Enter the school, in up to 120 characters."
          onSubmitEditing={submitForm}
        />
        <SettingsGroup>
          <DateField label="Expiry date" value={expiry} onChange={setExpiry} />
        </SettingsGroup>
        {expiry !== '' && expiry <= today && (
          <Notice tone="error" message="This card has expired, so it won't unlock student offers." />
        )}
        <Button label="Use another photo" variant="text" onPress={onDone} />
      </Column>
    </ScrollContent>
  );
}
