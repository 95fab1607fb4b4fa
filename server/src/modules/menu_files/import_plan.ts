import { isDeepStrictEqual } from 'node:util';
import { createId } from '../../db/columns.ts';
import type { RowError } from './menu_file_schemas.ts';
import { EMPTY_ITEM_CONTENT, formatRow, parseRow, type ItemContent } from './menu_row.ts';
import type { TableRow } from './menu_table.ts';

type StoredItem = ItemContent & { id: string };

export interface ImportPlan {
  changes: (StoredItem & { isNew: boolean })[];
  unchangedCount: number;
  errors: RowError[];
}

function toMatchText(text = ''): string {
  return text.normalize('NFKC').toLowerCase().replaceAll(/\s+/g, ' ').replaceAll('’', "'");
}

function getItemKey(item: { category?: string; name?: string }): string {
  return JSON.stringify([toMatchText(item.category), toMatchText(item.name)]);
}

/** Matches each row to the item with its category and name, in any letter case. Items that the file omits stay. */
export function planImport(rows: TableRow[], menu: StoredItem[], minorUnitDigits: number): ImportPlan {
  const plan: ImportPlan = { changes: [], unchangedCount: 0, errors: [] };
  const seenKeys = new Set<string>();
  const categoryByMatchText = new Map(menu.map(({ category }) => [toMatchText(category), category]));
  const unmatchedItemsByKey = new Map<string, StoredItem[]>(menu.map((item) => [getItemKey(item), []]));
  for (const item of menu) unmatchedItemsByKey.get(getItemKey(item))?.push(item);

  for (const row of rows) {
    const key = getItemKey(row.cells);
    const current = unmatchedItemsByKey.get(key)?.shift();
    const { content, errors } = parseRow(row, current ?? EMPTY_ITEM_CONTENT, minorUnitDigits);
    if (errors.length === 0 && !current && seenKeys.has(key)) {
      errors.push({ row: row.rowNumber, column: 'name', code: 'duplicate_item', value: content.name });
    }
    seenKeys.add(key);

    // One spelling for each category, so that "mains" and "Mains" do not become two.
    content.category = current?.category ?? categoryByMatchText.get(toMatchText(content.category)) ?? content.category;
    categoryByMatchText.set(toMatchText(content.category), content.category);

    if (errors.length > 0) plan.errors.push(...errors);
    else if (current && isDeepStrictEqual(formatRow(current, minorUnitDigits), formatRow(content, minorUnitDigits)))
      plan.unchangedCount += 1;
    else plan.changes.push({ ...content, id: current?.id ?? createId(), isNew: !current });
  }
  return plan;
}
