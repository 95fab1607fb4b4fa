import type { CreateMenuItemApiArg, MenuItem } from '@/generated/api';
import { formatAmountInput, parseAmountInput, type Currency } from '@/utils/money';
import { parseListInput, parseNumberInput, requireParsed } from '@/utils/number_input';

type ItemInput = CreateMenuItemApiArg['body'];

interface ChoiceValues {
  name: string;
  price: string;
}

export interface ItemFormValues extends Record<'name' | 'category' | 'price' | 'description' | 'allergens', string> {
  optionGroups: { name: string; minSelections: string; maxSelections: string; choices: ChoiceValues[] }[];
  extras: ChoiceValues[];
}

export function toItemFormValues(item: MenuItem | undefined, currency: Currency): ItemFormValues {
  if (!item) return { name: '', category: '', price: '', description: '', allergens: '', optionGroups: [], extras: [] };
  const { options } = item;

  function listChoices(groupName: string | null): ChoiceValues[] {
    return options
      .filter(({ group }) => group === groupName)
      .map(({ name, price }) => ({ name, price: formatAmountInput(price, currency) }));
  }

  return {
    name: item.name,
    category: item.category,
    price: formatAmountInput(item.price, currency),
    description: item.description,
    allergens: item.allergens.join(', '),
    optionGroups: item.optionGroups.map(({ name, minSelections, maxSelections }) => ({
      name,
      minSelections: String(minSelections),
      maxSelections: String(maxSelections),
      choices: listChoices(name),
    })),
    extras: listChoices(null),
  };
}

export function toItemInput({ optionGroups, extras, ...values }: ItemFormValues, currency: Currency): ItemInput {
  function toOptions(choices: ChoiceValues[], group: string | null): NonNullable<ItemInput['options']> {
    return choices.map(({ name, price }) => ({ name, group, price: parseAmountInput(price, currency) ?? 0 }));
  }

  return {
    ...values,
    price: requireParsed(parseAmountInput(values.price, currency)),
    allergens: parseListInput(values.allergens),
    optionGroups: optionGroups.map(({ name, minSelections, maxSelections }) => ({
      name,
      minSelections: requireParsed(parseNumberInput(minSelections)),
      maxSelections: requireParsed(parseNumberInput(maxSelections)),
    })),
    options: [...optionGroups.flatMap(({ name, choices }) => toOptions(choices, name)), ...toOptions(extras, null)],
  };
}
