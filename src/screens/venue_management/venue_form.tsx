import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { FieldPair } from '@/components/forms/field_pair';
import { FormField } from '@/components/forms/form_field';
import { AmountField, NumberField } from '@/components/forms/number_fields';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SwitchRow } from '@/components/rows/settings_row';
import type { Venue, VenueType } from '@/generated/api';
import { useConfig } from '@/hooks/use_account';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { toVenueDetails, type VenueDetails, type VenueFormValues } from './venue_form_values';
import { VenueLocationFields } from './venue_location_fields';

const TYPE_CHOICES: Choice<VenueType>[] = [
  { value: 'restaurant', label: 'Restaurant', icon: 'fast-food' },
  { value: 'grocery', label: 'Shop', icon: 'basket' },
];

interface VenueFormProps {
  defaultValues: VenueFormValues;
  submitLabel: string;
  saveDetails: (details: VenueDetails) => Promise<Venue>;
  onSaved: (venue: Venue) => void;
}

export function VenueForm({ defaultValues, submitLabel, saveDetails, onSaved }: VenueFormProps): ReactElement {
  const currency = useConfig();
  const form = useForm({ defaultValues });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const submitForm = useFormSubmit(form, async (values) => {
    const venue = await saveDetails(toVenueDetails(values, currency));
    markSaved();
    onSaved(venue);
  });
  const fieldProps = { control, onSubmitEditing: submitForm };

  return (
    <FormProvider {...form}>
      <ScrollContent footer={<Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitForm} />}>
        <Column gap="md">
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <SegmentedPill
                label="Kind of venue"
                choices={TYPE_CHOICES}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormField
            {...fieldProps}
            name="name"
            label="Name"
            autoCapitalize="words"
            invalidMessage="Enter a name of up to 100 characters."
          />
          <FormField
            {...fieldProps}
            name="cuisines"
            label="Cuisines"
            placeholder="Pizza, Italian"
            invalidMessage="Enter up to 10, separated by commas."
          />
          <FormField control={control} name="description" label="Description" multiline maxLength={500} />
        </Column>
        <VenueLocationFields />
        <Section title="Delivery">
          <FieldPair>
            <AmountField {...fieldProps} name="deliveryFee" label="Delivery fee" />
            <AmountField {...fieldProps} name="minOrder" label="Minimum order" />
          </FieldPair>
          <NumberField
            {...fieldProps}
            name="deliveryRadiusKm"
            label="Delivery radius in km"
            inputMode="decimal"
            invalidMessage="Enter a distance from 0 to 100."
          />
        </Section>
        <Section title="Table bookings">
          <SettingsGroup>
            <Controller
              control={control}
              name="acceptsBookings"
              render={({ field }) => (
                <SwitchRow icon="calendar-outline" title="Take bookings" isOn={field.value} onChange={field.onChange} />
              )}
            />
          </SettingsGroup>
          <FieldPair>
            <NumberField {...fieldProps} name="seatCapacity" label="Seats" invalidMessage="Enter a whole number." />
            <NumberField
              {...fieldProps}
              name="tableDiscountPct"
              label="Discount in %"
              invalidMessage="Enter a whole number from 0 to 100."
            />
          </FieldPair>
        </Section>
      </ScrollContent>
    </FormProvider>
  );
}
