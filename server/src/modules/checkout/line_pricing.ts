import { createFieldError } from '../../http/api_error.ts';
import type { MenuItem, MenuOption } from '../menus/menu_schemas.ts';
import type { OrderLine } from '../orders/order_snapshot_schemas.ts';
import type { CartLine } from './checkout_schemas.ts';

export interface PricedMenuItem extends Pick<
  MenuItem,
  'id' | 'name' | 'price' | 'options' | 'optionGroups' | 'available'
> {
  archivedAt: Date | null;
}

function selectOptions(item: PricedMenuItem, optionIds: string[], field: string): MenuOption[] {
  const parameters = { itemName: item.name };
  const options = item.options.filter(({ id }) => optionIds.includes(id));
  if (options.length < optionIds.length) {
    throw createFieldError(
      'option_unavailable',
      field,
      `An option is repeated, or is not offered for ${item.name}`,
      parameters,
    );
  }
  for (const { name, minSelections, maxSelections } of item.optionGroups) {
    const selectionCount = options.filter(({ group }) => group === name).length;
    if (selectionCount < minSelections || selectionCount > maxSelections) {
      const message = `Group ${name} of ${item.name} takes ${minSelections} to ${maxSelections} options, not ${selectionCount}`;
      throw createFieldError('invalid_option_selection', field, message, parameters);
    }
  }
  return options;
}

/** Prices `lines` from the current menu, and refuses any that the menu no longer allows. */
export function priceLines(lines: CartLine[], menu: PricedMenuItem[]): OrderLine[] {
  return lines.map(({ itemId, qty, optionIds = [], participantIds }, index) => {
    const item = menu.find(({ id }) => id === itemId);
    if (!item || item.archivedAt || !item.available) {
      const message = `Item ${item?.name ?? itemId} is sold out or not on this venue's menu`;
      throw createFieldError('item_unavailable', `items.${index}.itemId`, message, item && { itemName: item.name });
    }
    const options = selectOptions(item, optionIds, `items.${index}.optionIds`);
    return {
      itemId,
      name: item.name,
      qty,
      options: options.map(({ name }) => name),
      optionIds: options.map(({ id }) => id),
      unitPrice: options.reduce((unitPrice, option) => unitPrice + option.price, item.price),
      participantIds,
    };
  });
}

export function calculateSubtotal(lines: OrderLine[]): number {
  return lines.reduce((subtotal, line) => subtotal + line.unitPrice * line.qty, 0);
}
