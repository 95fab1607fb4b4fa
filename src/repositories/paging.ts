export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGING = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

/** Flattens pages. An item that moved to a later page between two requests is kept once. */
export function flattenPages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
