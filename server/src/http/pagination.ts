import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';
import { createQueryNumberSchema, idSchema } from './common_schemas.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageLimitSchema = createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE);

/** The query of a list that is ordered by id. The cursor is the last id of the previous page. */
export const pageQuerySchema = z.object({ cursor: idSchema.optional(), limit: pageLimitSchema });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Placeholder values for `id < beforeId ORDER BY id DESC LIMIT rowLimit`. The extra row shows whether a page follows. */
export function getNewestFirstBounds({ cursor, limit }: PageQuery): { beforeId: string; rowLimit: number } {
  return { beforeId: cursor ?? MAX_UUID, rowLimit: limit + 1 };
}

/** Turns up to `limit + 1` rows into a page whose cursor is that of its last item. */
export function toCursorPage<Item>(rows: Item[], limit: number, getCursor: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? getCursor(lastItem) : null };
}

/** Turns up to `limit + 1` rows into a page whose cursor is the last id. */
export function toPage<Item extends { id: string }>(rows: Item[], limit: number): Page<Item> {
  return toCursorPage(rows, limit, ({ id }) => id);
}

/** A list that is bounded by a rule of its own and so fits one page. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** The query of a list in any other order. The cursor is the number of items before the page. */
export const offsetPageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,6}$/, 'Expected the nextCursor of a previous page')
    .optional(),
  limit: pageLimitSchema,
});
export type OffsetPageQuery = z.infer<typeof offsetPageQuerySchema>;

export function getOffsetBounds({ cursor, limit }: OffsetPageQuery): { offset: number; rowLimit: number } {
  return { offset: Number(cursor ?? 0), rowLimit: limit + 1 };
}

export function toOffsetPage<Item>(rows: Item[], query: OffsetPageQuery): Page<Item> {
  const nextOffset = getOffsetBounds(query).offset + query.limit;
  return { items: rows.slice(0, query.limit), nextCursor: rows.length > query.limit ? String(nextOffset) : null };
}
