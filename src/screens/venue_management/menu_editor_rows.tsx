import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { ToggleSwitch } from '@/components/controls/toggle_switch';
import { FormField } from '@/components/forms/form_field';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stacks';
import { Sheet } from '@/components/overlays/sheet';
import { ListRow, THUMBNAIL_STYLE } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { Picture } from '@/components/visuals/picture';
import { useMoveMenuEntryMutation, useRenameCategoryMutation, type MenuItem } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useUpdateMenuItemMutation } from '@/repositories/management_repository';

interface CategoryProps {
  venueId: string;
  category: string;
}

function MoveButtons({ venueId, category, item }: CategoryProps & { item?: MenuItem }): ReactElement {
  const { showError } = useFeedback();
  const [moveMenuEntry] = useMoveMenuEntryMutation();
  return (
    <Row gap="none">
      {(['up', 'down'] as const).map((direction) => (
        <RoundButton
          key={direction}
          icon={`arrow-${direction}`}
          label={`Move ${item?.name ?? category} ${direction}`}
          variant="raised"
          size={32}
          onPress={() =>
            moveMenuEntry({ id: venueId, body: { category, itemId: item?.id, direction } })
              .unwrap()
              .catch(showError)
          }
        />
      ))}
    </Row>
  );
}

function RenameSheet({ venueId, category, onClose }: CategoryProps & { onClose: () => void }): ReactElement {
  const [renameCategory] = useRenameCategoryMutation();
  const form = useForm({ defaultValues: { newName: category } });
  const submitForm = useFormSubmit(form, ({ newName }) =>
    renameCategory({ id: venueId, body: { category, newName } }).unwrap().then(onClose),
  );
  return (
    <Sheet
      title="Rename category"
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Rename" isBusy={form.formState.isSubmitting} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="newName"
        label="Category name"
        invalidMessage="Enter a name of up to 80 characters."
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

export function EditorCategoryRow({
  isReordering,
  ...categoryProps
}: CategoryProps & { isReordering: boolean }): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const { category } = categoryProps;
  const renameButton = (
    <RoundButton
      icon="pencil"
      label={`Rename ${category}`}
      variant="plain"
      size={32}
      iconColor="secondaryText"
      onPress={() => setIsRenaming(true)}
    />
  );
  return (
    <Section title={category} action={isReordering ? <MoveButtons {...categoryProps} /> : renameButton}>
      {isRenaming && <RenameSheet {...categoryProps} onClose={() => setIsRenaming(false)} />}
    </Section>
  );
}

export function EditorItemTile({ item, isReordering }: { item: MenuItem; isReordering: boolean }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const [updateMenuItem] = useUpdateMenuItemMutation();
  const availabilitySwitch = (
    <ToggleSwitch
      label={`${item.name} is available`}
      isOn={item.available}
      onChange={(available) => void updateMenuItem({ id: item.id, body: { available } }).unwrap().catch(showError)}
    />
  );
  return (
    <ListRow
      variant="tile"
      leading={<Picture url={item.photoThumbnailUrl} style={THUMBNAIL_STYLE} />}
      title={item.name}
      subtitle={formatMoney(item.price)}
      trailing={
        isReordering ? <MoveButtons venueId={item.venueId} category={item.category} item={item} /> : availabilitySwitch
      }
      onPress={() => router.push(`/manage/${item.venueId}/item?itemId=${item.id}`)}
    >
      <StatusLine label={item.available ? 'Available' : 'Sold out'} color={item.available ? 'success' : 'error'} />
    </ListRow>
  );
}
