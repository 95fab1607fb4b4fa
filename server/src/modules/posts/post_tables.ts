import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { media } from '../media/media_tables.ts';
import type { OrderLine } from '../orders/order_snapshot_schemas.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';

export const POST_KINDS = ['story', 'gallery'] as const;

/** What a post keeps of an order: no id, time, quantity or price. */
export type TaggedDish = Pick<OrderLine, 'itemId' | 'name' | 'optionIds'>;

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: POST_KINDS }).notNull(),
    /** A story's file expires with it, and deleting the file deletes the story. */
    mediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    caption: text().notNull().default(''),
    venueId: uuid().references(() => venues.id),
    dishes: jsonb().$type<TaggedDish[]>().notNull().default([]),
    createdAt: defineInstantColumn().notNull(),
    expiresAt: defineInstantColumn(),
  },
  (table) => [
    index().on(table.userId, table.kind, table.id),
    uniqueIndex().on(table.mediaId),
    check('posts_only_stories_expire', sql`(${table.kind} = 'story') = (${table.expiresAt} is not null)`),
  ],
);

export const storyViews = pgTable(
  'story_views',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    viewerId: uuid()
      .notNull()
      .references(() => users.id),
    viewedAt: defineInstantColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.postId, table.viewerId), index().on(table.viewerId)],
);
