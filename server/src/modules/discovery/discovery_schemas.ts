import { z } from 'zod';
import { createTextSchema, positionQuerySchema, queryBooleanSchema } from '../../http/common_schemas.ts';
import { offsetPageQuerySchema, pageLimitSchema } from '../../http/pagination.ts';
import { menuItemSchema } from '../menus/menu_schemas.ts';
import { venueSchema, venueTypeSchema } from '../venues/venue_schemas.ts';

export const venueSummarySchema = venueSchema
  .pick({
    id: true,
    name: true,
    type: true,
    cuisines: true,
    coverThumbnailUrl: true,
    areaName: true,
    lat: true,
    lng: true,
    isOpen: true,
    deliveryFee: true,
    minOrder: true,
    acceptsBookings: true,
    tableDiscountPct: true,
    rating: true,
    ratingCount: true,
    isFavorite: true,
  })
  .extend({
    distanceMeters: z.int(),
    etaMinutes: z.int().describe('Until delivery, or until pickup when `isPickupOnly`'),
    isPickupOnly: z.boolean(),
    isNewlyOpened: z.boolean(),
  })
  .meta({ id: 'VenueSummary' });
export type VenueSummary = z.infer<typeof venueSummarySchema>;

const venueSortSchema = z.enum(['distance', 'rating', 'deliveryFee', 'newest']).meta({ id: 'VenueSort' });
export type VenueSort = z.infer<typeof venueSortSchema>;

export const venueListQuerySchema = positionQuerySchema.extend({
  type: venueTypeSchema.optional(),
  cuisine: createTextSchema(40).optional(),
  query: createTextSchema(100).optional().describe('Matches venue, cuisine and dish names'),
  sort: venueSortSchema.default('distance'),
  isOpenOnly: queryBooleanSchema.optional().describe('Defaults to true without `query`, and to false with it'),
  isFavoriteOnly: queryBooleanSchema.default(false),
  cursor: z
    .string()
    .regex(/^(delivery|pickup):\d{1,6}$/, 'Expected the nextCursor of a previous page')
    .optional(),
  limit: pageLimitSchema,
});
export type VenueListQuery = z.infer<typeof venueListQuerySchema>;

export const dishSchema = menuItemSchema
  .pick({ id: true, venueId: true, name: true, description: true, price: true, photoThumbnailUrl: true })
  .extend({ venueName: z.string(), isVenueOpen: z.boolean(), distanceMeters: z.int() })
  .meta({ id: 'Dish' });
export type Dish = z.infer<typeof dishSchema>;

export const dishListQuerySchema = positionQuerySchema.extend({
  query: createTextSchema(100).min(1),
  isOpenOnly: queryBooleanSchema.default(false),
  ...offsetPageQuerySchema.shape,
});
export type DishListQuery = z.infer<typeof dishListQuerySchema>;

export const cuisineListQuerySchema = positionQuerySchema.extend({ type: venueTypeSchema });
export type CuisineListQuery = z.infer<typeof cuisineListQuerySchema>;

export const cuisineSchema = z.object({ name: z.string(), venueCount: z.int() }).meta({ id: 'Cuisine' });
export type Cuisine = z.infer<typeof cuisineSchema>;

export const areaSchema = z
  .object({ name: z.string(), lat: z.number(), lng: z.number(), venueCount: z.int() })
  .meta({ id: 'Area' });
export type Area = z.infer<typeof areaSchema>;
