import type { MenuItem, MenuOption, OptionGroup, OrderLine } from '@/generated/api';

export function toOrderLine(item: MenuItem, selectedOptions: MenuOption[], qty: number): OrderLine {
  return {
    itemId: item.id,
    name: item.name,
    qty,
    options: selectedOptions.map(({ name }) => name),
    optionIds: selectedOptions.map(({ id }) => id),
    unitPrice: selectedOptions.reduce((unitPrice, option) => unitPrice + option.price, item.price),
  };
}

export function countSelections(group: OptionGroup, selectedOptions: MenuOption[]): number {
  return selectedOptions.filter((option) => option.group === group.name).length;
}

/** The selection after a tap on `option`. In a group that takes one option, it replaces the other. */
export function toggleOption(selectedOptions: MenuOption[], option: MenuOption, group?: OptionGroup): MenuOption[] {
  const isRadioGroup = group?.minSelections === 1 && group.maxSelections === 1;
  if (selectedOptions.includes(option) && !isRadioGroup)
    return selectedOptions.filter((selected) => selected !== option);
  const keptOptions =
    group?.maxSelections === 1 ? selectedOptions.filter((selected) => selected.group !== group.name) : selectedOptions;
  return [...keptOptions, option];
}
