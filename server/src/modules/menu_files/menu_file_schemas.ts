import { z } from 'zod';

export const MENU_COLUMNS = ['category', 'name', 'price', 'description', 'available', 'allergens', 'options'] as const;
export type MenuColumn = (typeof MENU_COLUMNS)[number];

const rowErrorSchema = z
  .object({
    row: z.int().describe('As a spreadsheet numbers it, from 1'),
    column: z.enum(MENU_COLUMNS).nullable(),
    code: z.enum([
      'missing_value',
      'invalid_value',
      'invalid_price',
      'ambiguous_price',
      'invalid_availability',
      'invalid_options',
      'duplicate_item',
      'misaligned_row',
      'unclosed_quote',
    ]),
    value: z.string().describe('The start of the refused cell'),
  })
  .meta({ id: 'MenuRowError' });
export type RowError = z.infer<typeof rowErrorSchema>;

export const menuImportSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    errorCount: z.int(),
    errors: z.array(rowErrorSchema).describe('The first 100'),
    ignoredColumns: z.array(z.string()),
    changes: z
      .array(z.object({ category: z.string(), name: z.string(), price: z.int(), isNew: z.boolean() }))
      .describe('The first 100'),
  })
  .meta({ id: 'MenuImport' });
export type MenuImport = z.infer<typeof menuImportSchema>;
