import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { FieldPair } from '@/components/forms/field_pair';
import { FormField } from '@/components/forms/form_field';
import { AmountField } from '@/components/forms/number_fields';
import { Rail } from '@/components/layout/rail';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { NotFoundState } from '@/components/states/error_state';
import { QueryView } from '@/components/states/query_view';
import {
  useArchiveMenuItemMutation,
  useCreateMenuItemMutation,
  useGetMenuQuery,
  type Media,
  type MenuItem,
} from '@/generated/api';
import { useConfig } from '@/hooks/use_account';
import { useDiscardGuard } from '@/hooks/use_discard_guard';
import { useFeedback } from '@/hooks/use_feedback';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { goBack } from '@/lib/navigation';
import { useUpdateMenuItemMutation } from '@/repositories/management_repository';
import { toItemFormValues, toItemInput } from './item_form_values';
import { OptionFields } from './option_fields';
import { PhotoField } from './photo_field';

interface ItemFormProps {
  venueId: string;
  item?: MenuItem;
  categories: string[];
}

function ItemForm({ venueId, item, categories }: ItemFormProps): ReactElement {
  const currency = useConfig();
  const { requestConfirmation, showError } = useFeedback();
  const [createMenuItem] = useCreateMenuItemMutation();
  const [updateMenuItem] = useUpdateMenuItemMutation();
  const [archiveMenuItem] = useArchiveMenuItemMutation();
  /** Undefined while the photo is unchanged, and null once it is removed. */
  const [newPhoto, setNewPhoto] = useState<Media | null | undefined>();
  const form = useForm({ defaultValues: toItemFormValues(item, currency) });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty || newPhoto !== undefined);

  function closeForm(): void {
    markSaved();
    goBack();
  }

  const submitForm = useFormSubmit(form, (values) => {
    const body = { ...toItemInput(values, currency), photoMediaId: newPhoto && newPhoto.id };
    return (item ? updateMenuItem({ id: item.id, body }) : createMenuItem({ id: venueId, body }))
      .unwrap()
      .then(closeForm);
  });

  async function removeItem({ id, name }: MenuItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'Past orders keep it. To hide it for a while, mark it sold out instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await archiveMenuItem({ id }).unwrap().then(closeForm, showError);
  }

  const fieldProps = { control, onSubmitEditing: submitForm };
  return (
    <ScrollContent footer={<Button label="Save item" isBusy={formState.isSubmitting} onPress={submitForm} />}>
      <PhotoField
        purpose="menu"
        url={(newPhoto === undefined ? item?.photoUrl : newPhoto?.url) ?? null}
        onChange={setNewPhoto}
      />
      <Column gap="md">
        <FormField {...fieldProps} name="name" label="Name" invalidMessage="Enter a name of up to 120 characters." />
        <FieldPair>
          <FormField
            {...fieldProps}
            name="category"
            label="Category"
            placeholder="Mains"
            invalidMessage="Enter a category."
          />
          <AmountField {...fieldProps} name="price" label="Price" />
        </FieldPair>
        <Rail>
          {categories.map((category) => (
            <Chip
              key={category}
              label={category}
              onPress={() => form.setValue('category', category, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Rail>
        <FormField control={control} name="description" label="Description" multiline maxLength={500} />
        <FormField
          {...fieldProps}
          name="allergens"
          label="Allergens"
          placeholder="Gluten, Milk"
          invalidMessage="Enter up to 20, separated by commas."
        />
      </Column>
      <OptionFields control={control} />
      {item && <Button label="Remove from the menu" variant="danger" onPress={() => removeItem(item)} />}
    </ScrollContent>
  );
}

export function ItemFormScreen(): ReactElement {
  const { venueId, itemId } = useLocalSearchParams<{ venueId: string; itemId?: string }>();
  return (
    <Screen title={itemId ? 'Edit item' : 'New item'}>
      <QueryView query={useGetMenuQuery({ id: venueId })}>
        {({ items }) => {
          const item = items.find(({ id }) => id === itemId);
          if (itemId && !item) return <NotFoundState />;
          return (
            <ItemForm venueId={venueId} item={item} categories={[...new Set(items.map(({ category }) => category))]} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
