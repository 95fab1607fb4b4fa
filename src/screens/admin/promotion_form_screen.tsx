import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { FieldPair } from '@/components/forms/field_pair';
import { FormField } from '@/components/forms/form_field';
import { AmountField, NumberField } from '@/components/forms/number_fields';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { QueryView } from '@/components/states/query_view';
import {
  useCreatePromotionMutation,
  useGetPromotionQuery,
  useUpdatePromotionMutation,
  type ManagedPromotion,
} from '@/generated/api';
import { useConfig } from '@/hooks/use_account';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { goBack } from '@/lib/navigation';
import { PromotionAudienceFields } from './promotion_audience_fields';
import { toPromotionFormValues, toPromotionInput, type PromotionFormValues } from './promotion_form_values';

const NEW_PROMOTION = { maxRedemptionsPerUser: 1 };

const DISCOUNT_TYPE_CHOICES: Choice<PromotionFormValues['discountType']>[] = [
  { value: 'percentage', label: 'Percentage' },
  { value: 'amount', label: 'Fixed amount' },
];

function PromotionForm({ promotion }: { promotion?: ManagedPromotion }): ReactElement {
  const deployment = useConfig();
  const [createPromotion] = useCreatePromotionMutation();
  const [updatePromotion] = useUpdatePromotionMutation();
  const form = useForm({ defaultValues: toPromotionFormValues(promotion ?? NEW_PROMOTION, deployment) });
  const { control, formState } = form;
  const { value: discountType, onChange: setDiscountType } = useController({ control, name: 'discountType' }).field;
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    const body = toPromotionInput(values, deployment);
    await (promotion ? updatePromotion({ id: promotion.id, body }) : createPromotion({ body })).unwrap();
    markSaved();
    goBack();
  });
  const fieldProps = { control, onSubmitEditing: submitForm };
  const limitProps = { ...fieldProps, isOptional: true, placeholder: 'No limit' };

  return (
    <ScrollContent footer={<Button label="Save promotion" isBusy={formState.isSubmitting} onPress={submitForm} />}>
      <Column gap="md">
        <FormField
          {...fieldProps}
          name="title"
          label="Title"
          placeholder="Lunch is on us, almost"
          invalidMessage="Enter a title of up to 80 characters."
        />
        <FormField
          {...fieldProps}
          name="code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
          invalidMessage="Enter a code without spaces."
        />
      </Column>
      <Section title="Discount">
        <SegmentedPill
          label="Kind of discount"
          choices={DISCOUNT_TYPE_CHOICES}
          value={discountType}
          onChange={setDiscountType}
        />
        {discountType === 'percentage' ? (
          <FieldPair>
            <NumberField
              {...fieldProps}
              name="discountPct"
              label="Percent off"
              invalidMessage="Enter a whole number from 1 to 100."
            />
            <AmountField {...limitProps} name="maxDiscount" label="Up to (optional)" placeholder="" />
          </FieldPair>
        ) : (
          <AmountField {...fieldProps} name="discountAmount" label="Amount off" />
        )}
        <AmountField {...fieldProps} name="minSubtotal" label="Minimum order" placeholder="0" isOptional />
      </Section>
      <PromotionAudienceFields control={control} />
      <FieldPair>
        <NumberField {...limitProps} name="maxRedemptions" label="Uses in total" invalidMessage="Enter 1 or more." />
        <NumberField
          {...limitProps}
          name="maxRedemptionsPerUser"
          label="Uses per person"
          invalidMessage="Enter 1 or more."
        />
      </FieldPair>
    </ScrollContent>
  );
}

export function NewPromotionScreen(): ReactElement {
  return (
    <Screen title="New promotion">
      <PromotionForm />
    </Screen>
  );
}

export function EditPromotionScreen(): ReactElement {
  const { promotionId } = useLocalSearchParams<{ promotionId: string }>();
  return (
    <Screen title="Edit promotion">
      <QueryView query={useGetPromotionQuery({ id: promotionId })}>
        {(promotion) => <PromotionForm promotion={promotion} />}
      </QueryView>
    </Screen>
  );
}
