import type { MenuItem } from '@/generated/api';

export type MenuRow =
  { kind: 'category'; id: string; category: string } | { kind: 'items'; id: string; items: [MenuItem, ...MenuItem[]] };

function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
}

/** Indexes `items` once, and returns the function that finds those whose name or category has every word of a query. */
export function createMenuSearch(items: MenuItem[]): (query: string) => MenuItem[] {
  const entries = items.map((item) => ({ item, searchText: toSearchText(`${item.name} ${item.category}`) }));
  return (query) => {
    const terms = toSearchText(query).split(/\s+/);
    return entries.filter(({ searchText }) => terms.every((term) => searchText.includes(term))).map(({ item }) => item);
  };
}

/** Turns items in display order into list rows: a heading for each category, then rows of up to `columnCount` items. */
export function buildMenuRows(items: MenuItem[], columnCount: number): MenuRow[] {
  const rows: MenuRow[] = [];
  for (const [index, item] of items.entries()) {
    if (item.category !== items[index - 1]?.category)
      rows.push({ kind: 'category', id: item.category, category: item.category });
    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'items' && lastRow.items.length < columnCount) lastRow.items.push(item);
    else rows.push({ kind: 'items', id: item.id, items: [item] });
  }
  return rows;
}
