import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ShareButton } from '@/components/chat/share_button';
import { Button } from '@/components/controls/button';
import { Stepper } from '@/components/controls/stepper';
import { Row } from '@/components/layout/stacks';
import { Sheet } from '@/components/overlays/sheet';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { Picture } from '@/components/visuals/picture';
import { RADII } from '@/constants/layout';
import type { MenuItem, MenuOption, Venue } from '@/generated/api';
import { useMenuCart } from '@/hooks/use_menu_cart';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { MAX_LINE_QUANTITY } from '@/store/cart_slice';
import { countSelections, toOrderLine } from '@/utils/menu_selection';
import { OptionList } from './option_list';

/** Why the item cannot be added yet, or undefined when it can. */
function findBlocker(item: MenuItem, selectedOptions: MenuOption[]): string | undefined {
  if (!item.available) return 'Sold out';
  const incompleteGroup = item.optionGroups.find(
    (group) => countSelections(group, selectedOptions) < group.minSelections,
  );
  return incompleteGroup && `Choose ${incompleteGroup.name.toLowerCase()}`;
}

interface ItemSheetProps {
  venue: Venue;
  item: MenuItem;
  onClose: () => void;
}

export function ItemSheet({ venue, item, onClose }: ItemSheetProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { addLine } = useMenuCart(venue, item.id);
  const [isAdding, setIsAdding] = useState(false);
  const [quantity, setQuantity] = useState(1);
  const [optionIds, setOptionIds] = useState<string[]>([]);
  const selectedOptions = item.options.filter(({ id }) => optionIds.includes(id));
  const line = toOrderLine(item, selectedOptions, quantity);
  const blocker = findBlocker(item, selectedOptions);

  async function addToCart(): Promise<void> {
    setIsAdding(true);
    if (await addLine(line)) onClose();
    else setIsAdding(false);
  }

  const footer = (
    <Row>
      <Stepper label="quantity" value={quantity} min={1} max={MAX_LINE_QUANTITY} onChange={setQuantity} />
      <Button
        label={blocker ?? 'Add to cart'}
        detail={formatMoney(line.unitPrice * quantity)}
        isDisabled={blocker !== undefined}
        isBusy={isAdding}
        style={styles.addButton}
        onPress={addToCart}
      />
    </Row>
  );

  return (
    <Sheet title={item.name} footer={footer} onClose={onClose}>
      {item.photoUrl !== null && <Picture url={item.photoUrl} style={styles.photo} />}
      <Row>
        <AppText isFlexible>{item.description || item.category}</AppText>
        <ShareButton card={{ type: 'dish', id: item.id }} name={item.name} />
      </Row>
      {item.allergens.length > 0 && (
        <Notice tone="neutral" icon="warning-outline" message={`Contains ${item.allergens.join(', ').toLowerCase()}`} />
      )}
      <OptionList
        item={item}
        selectedOptions={selectedOptions}
        onChange={(options) => setOptionIds(options.map(({ id }) => id))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 10, borderRadius: RADII.card },
  addButton: { flex: 1 },
});
