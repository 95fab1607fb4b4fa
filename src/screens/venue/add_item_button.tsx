import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Tag } from '@/components/visuals/tag';
import { SPACING } from '@/constants/layout';
import type { MenuItem, Venue } from '@/generated/api';
import { useMenuCart } from '@/hooks/use_menu_cart';
import { toOrderLine } from '@/utils/menu_selection';

export interface MenuItemViewProps {
  venue: Venue;
  item: MenuItem;
  onOpen: () => void;
}

/** Adds the item at once, or opens its sheet when it has options to choose. */
export function AddItemButton({ venue, item, onOpen }: MenuItemViewProps): ReactElement {
  const { quantity, addLine } = useMenuCart(venue, item.id);
  if (!item.available) return <Tag label="Sold out" style={{ margin: SPACING.xs }} />;
  return (
    <RoundButton
      icon="add"
      label={`Add ${item.name}`}
      variant="raised"
      iconColor="primary"
      size={32}
      badgeCount={quantity}
      onPress={item.options.length > 0 ? onOpen : () => addLine(toOrderLine(item, [], 1))}
    />
  );
}
