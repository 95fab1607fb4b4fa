import { getMinorUnitDigits } from '../system/currency.ts';
import { MENU_COLUMNS } from './menu_file_schemas.ts';
import { EMPTY_ITEM_CONTENT, formatRow, type ItemContent } from './menu_row.ts';

export const TEMPLATE_ITEMS: ItemContent[] = [
  {
    category: 'Pizzas',
    name: 'Margherita',
    price: 1250,
    description: 'Tomato, mozzarella and basil',
    available: true,
    allergens: ['Gluten', 'Milk'],
    optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1 }],
    options: [
      { id: 'small', name: 'Small', price: 0, group: 'Size' },
      { id: 'large', name: 'Large', price: 400, group: 'Size' },
      { id: 'olives', name: 'Olives', price: 100, group: null },
    ],
  },
  { ...EMPTY_ITEM_CONTENT, category: 'Drinks', name: 'Lemonade', price: 350 },
];

export function toMenuFileRows(items: ItemContent[], currencyCode: string): string[][] {
  const minorUnitDigits = getMinorUnitDigits(currencyCode);
  return [[...MENU_COLUMNS], ...items.map((item) => formatRow(item, minorUnitDigits))];
}
