import { ApiError } from '../../http/api_error.ts';
import { buildOptions } from '../menus/menu_options.ts';
import { menuItemInputSchema, type MenuItem } from '../menus/menu_schemas.ts';
import { formatMajorUnits } from '../system/currency.ts';
import { MENU_COLUMNS, type MenuColumn, type RowError } from './menu_file_schemas.ts';
import type { TableRow } from './menu_table.ts';
import { formatOptionsText, parseOptionsText } from './options_text.ts';
import { parsePriceText } from './price_text.ts';

const MAX_QUOTED_VALUE_LENGTH = 60;
const AVAILABLE_PATTERN = /^(yes|y|true|1|available|in stock)$/i;
const SOLD_OUT_PATTERN = /^(no|n|false|0|sold out|out of stock)$/i;

/** What a file can say about an item. */
export type ItemContent = Pick<MenuItem, MenuColumn | 'optionGroups'>;

export const EMPTY_ITEM_CONTENT: ItemContent = {
  category: '',
  name: '',
  price: 0,
  description: '',
  available: true,
  allergens: [],
  options: [],
  optionGroups: [],
};

type CellResult = Partial<ItemContent> | RowError['code'];

/** The cells of `item`, in the order of `MENU_COLUMNS`. */
export function formatRow(item: ItemContent, minorUnitDigits: number): string[] {
  const cells: Record<MenuColumn, string> = {
    ...item,
    price: formatMajorUnits(item.price, minorUnitDigits),
    available: item.available ? 'yes' : 'no',
    allergens: item.allergens.join(', '),
    options: formatOptionsText(item.options, item.optionGroups, minorUnitDigits),
  };
  return MENU_COLUMNS.map((column) => cells[column]);
}

const optionFieldsSchema = menuItemInputSchema.pick({ options: true, optionGroups: true }).required();

function parseOptionsCell(cell: string, current: ItemContent, minorUnitDigits: number): CellResult {
  const { data } = optionFieldsSchema.safeParse(parseOptionsText(cell, minorUnitDigits));
  if (!data) return 'invalid_options';
  try {
    return { optionGroups: data.optionGroups, options: buildOptions(data.options, data.optionGroups, current.options) };
  } catch (error) {
    if (error instanceof ApiError) return 'invalid_options';
    throw error;
  }
}

/** Applies the API's own field rules, so a file can hold exactly what the menu editor can. */
function parseCell(column: MenuColumn, cell: string, current: ItemContent, minorUnitDigits: number): CellResult {
  const { shape } = menuItemInputSchema;
  switch (column) {
    case 'category':
    case 'name':
    case 'description': {
      const text = shape[column].safeParse(cell);
      return text.success ? { [column]: text.data } : 'invalid_value';
    }
    case 'price': {
      const price = parsePriceText(cell, minorUnitDigits);
      if ('problem' in price) return price.problem;
      return shape.price.safeParse(price.amount).success ? { price: price.amount } : 'invalid_price';
    }
    case 'available':
      if (SOLD_OUT_PATTERN.test(cell) || AVAILABLE_PATTERN.test(cell))
        return { available: AVAILABLE_PATTERN.test(cell) };
      return cell ? 'invalid_availability' : {};
    case 'allergens': {
      const allergens = shape.allergens.safeParse(cell.split(/[,;]/).filter((allergen) => allergen.trim()));
      return allergens.success ? { allergens: allergens.data } : 'invalid_value';
    }
    case 'options':
      return parseOptionsCell(cell, current, minorUnitDigits);
  }
}

/** Lays the row over `current`. A column that the file lacks leaves its field as it is. */
export function parseRow(
  { rowNumber, cells, structureProblem }: TableRow,
  current: ItemContent,
  minorUnitDigits: number,
): { content: ItemContent; errors: RowError[] } {
  const content = { ...current };
  if (structureProblem)
    return { content, errors: [{ row: rowNumber, column: null, code: structureProblem, value: '' }] };

  const errors: RowError[] = [];
  for (const column of MENU_COLUMNS) {
    const cell = cells[column];
    if (cell === undefined) continue;
    const result = parseCell(column, cell, current, minorUnitDigits);
    if (typeof result === 'object') Object.assign(content, result);
    else
      errors.push({
        row: rowNumber,
        column,
        code: cell ? result : 'missing_value',
        value: cell.slice(0, MAX_QUOTED_VALUE_LENGTH),
      });
  }
  return { content, errors };
}
