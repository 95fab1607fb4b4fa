import { z } from 'zod';
import { amountSchema, createTextSchema, idSchema } from '../../http/common_schemas.ts';

export const MAX_OPTION_COUNT = 100;

const menuOptionSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    price: z.int(),
    group: z.string().nullable().describe('The name of its option group; null for an extra without limits'),
  })
  .meta({ id: 'MenuOption' });
export type MenuOption = z.infer<typeof menuOptionSchema>;

const optionGroupSchema = z
  .object({ name: z.string(), minSelections: z.int(), maxSelections: z.int() })
  .meta({ id: 'OptionGroup' });
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const menuItemSchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    category: z.string(),
    name: z.string(),
    description: z.string(),
    price: z.int(),
    allergens: z.array(z.string()),
    options: z.array(menuOptionSchema),
    optionGroups: z.array(optionGroupSchema),
    available: z.boolean(),
    photoUrl: z.string().nullable(),
    photoThumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'MenuItem' });
export type MenuItem = z.infer<typeof menuItemSchema>;

export const optionIdSchema = createTextSchema(64).min(1);

const optionInputSchema = z.object({
  id: optionIdSchema.optional(),
  name: createTextSchema(80).min(1),
  price: amountSchema,
  group: createTextSchema(80).min(1).nullable().optional(),
});
export type OptionInput = z.infer<typeof optionInputSchema>;

const optionGroupInputSchema = z.object({
  name: createTextSchema(80).min(1),
  minSelections: z.int().min(0).max(MAX_OPTION_COUNT),
  maxSelections: z.int().min(1).max(MAX_OPTION_COUNT),
});

export const menuItemInputSchema = z.object({
  category: createTextSchema(80).min(1),
  name: createTextSchema(120).min(1),
  description: createTextSchema(500).optional(),
  price: amountSchema,
  allergens: z
    .array(createTextSchema(40).regex(/^[^,;]+$/, 'Expected one allergen, without a comma or semicolon'))
    .max(20)
    .optional(),
  photoMediaId: idSchema.nullable().optional().describe('An upload of the caller; null removes the photo'),
  options: z.array(optionInputSchema).max(MAX_OPTION_COUNT).optional(),
  optionGroups: z.array(optionGroupInputSchema).max(20).optional(),
  available: z.boolean().optional(),
});
export type MenuItemInput = z.infer<typeof menuItemInputSchema>;

const categorySchema = menuItemInputSchema.shape.category;

export const menuMoveSchema = z.object({
  category: categorySchema,
  itemId: idSchema.optional().describe('Moves this item within the category, instead of the category itself'),
  direction: z.enum(['up', 'down']),
});
export type MenuMove = z.infer<typeof menuMoveSchema>;

export const categoryRenamingSchema = z.object({ category: categorySchema, newName: categorySchema });
