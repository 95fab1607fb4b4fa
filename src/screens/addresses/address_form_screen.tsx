import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { FormField } from '@/components/forms/form_field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { NotFoundState } from '@/components/states/error_state';
import { QueryView } from '@/components/states/query_view';
import {
  useCreateAddressMutation,
  useListAddressesQuery,
  useReplaceAddressMutation,
  type Address,
} from '@/generated/api';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { goBack } from '@/lib/navigation';
import { LocationPicker, type AddressLocation } from './location_picker';

function AddressForm({ address }: { address?: Address }): ReactElement {
  const [createAddress] = useCreateAddressMutation();
  const [replaceAddress] = useReplaceAddressMutation();
  const [location, setLocation] = useState<AddressLocation | undefined>(address);
  const form = useForm({
    defaultValues: { label: address?.label ?? 'Home', line: address?.line ?? '', note: address?.note ?? '' },
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    if (!location) return;
    const body = { ...location, ...values };
    await (address ? replaceAddress({ id: address.id, body }) : createAddress({ body })).unwrap();
    markSaved();
    goBack();
  });

  return (
    <ScrollContent
      footer={
        <Button
          label={location ? 'Save address' : 'Confirm the location to save'}
          isDisabled={!location}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Column gap="lg">
        <FormField
          control={control}
          name="line"
          label="Street address"
          autoComplete="street-address"
          invalidMessage="Enter the street and number, in up to 200 characters."
          onSubmitEditing={submitForm}
        />
        <FormField
          control={control}
          name="label"
          label="Save as"
          placeholder="Home, Work, Sam's place"
          invalidMessage="Give it a name of up to 40 characters."
          onSubmitEditing={submitForm}
        />
        <FormField
          control={control}
          name="note"
          label="Directions (optional)"
          placeholder="Door code, floor, landmark"
          maxLength={300}
          onSubmitEditing={submitForm}
        />
      </Column>
      <LocationPicker location={location} onChange={setLocation} />
    </ScrollContent>
  );
}

export function NewAddressScreen(): ReactElement {
  return (
    <Screen title="New address">
      <AddressForm />
    </Screen>
  );
}

export function EditAddressScreen(): ReactElement {
  const { addressId } = useLocalSearchParams<{ addressId: string }>();
  return (
    <Screen title="Edit address">
      <QueryView query={useListAddressesQuery()}>
        {({ items }) => {
          const address = items.find(({ id }) => id === addressId);
          return address ? <AddressForm address={address} /> : <NotFoundState />;
        }}
      </QueryView>
    </Screen>
  );
}
