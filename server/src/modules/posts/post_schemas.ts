import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, positionQuerySchema } from '../../http/common_schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { mediaSchema } from '../media/media_schemas.ts';
import { orderLineSchema } from '../orders/order_snapshot_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { POST_KINDS } from './post_tables.ts';

export const MAX_TAGGED_DISH_COUNT = 10;

const postKindSchema = z.enum(POST_KINDS).meta({ id: 'PostKind' });

export const postSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    author: userSummarySchema,
    kind: postKindSchema,
    mediaUrl: z.string(),
    mediaType: mediaSchema.shape.mediaType,
    media: mediaSchema,
    caption: z.string(),
    venue: z.object({ id: z.string(), name: z.string() }).nullable(),
    dishNames: z.array(z.string()),
    isSeen: z.boolean().describe('Whether the caller has viewed this story'),
    viewCount: z.int().nullable().describe("Only on the caller's own stories"),
    createdAt: instantSchema,
    expiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export const postInputSchema = z
  .object({
    kind: postKindSchema,
    mediaId: idSchema,
    caption: createTextSchema(300).optional(),
    orderId: idSchema.optional().describe('A completed order of the caller, whose venue the post tags'),
    itemIds: z.array(idSchema).max(MAX_TAGGED_DISH_COUNT).optional().describe('The items of that order to tag'),
  })
  .refine(({ orderId, itemIds }) => orderId || !itemIds?.length, { path: ['orderId'], error: 'Required with itemIds' });
export type PostInput = z.infer<typeof postInputSchema>;

export const storyQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() });

export const friendPickQuerySchema = pageQuerySchema
  .extend({ ...positionQuerySchema.partial().shape, venueId: idSchema.optional() })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'lat and lng must be given together',
  });
export type FriendPickQuery = z.infer<typeof friendPickQuerySchema>;

export const storyAuthorSchema = userSummarySchema.extend({ hasUnseenStory: z.boolean() }).meta({ id: 'StoryAuthor' });
export type StoryAuthor = z.infer<typeof storyAuthorSchema>;

export const storyViewSchema = z
  .object({ id: z.string(), viewer: userSummarySchema, viewedAt: instantSchema })
  .meta({ id: 'StoryView' });
export type StoryView = z.infer<typeof storyViewSchema>;

export const dishOfferSchema = z
  .object({
    venueStatus: z.enum(['open', 'closed', 'unlisted']),
    lines: z.array(orderLineSchema).describe("One of each tagged dish that can be ordered, at today's price"),
    unavailableDishes: z.array(
      z.object({ name: z.string(), reason: z.enum(['sold_out', 'removed', 'options_changed']) }),
    ),
  })
  .meta({ id: 'DishOffer' });
export type DishOffer = z.infer<typeof dishOfferSchema>;
