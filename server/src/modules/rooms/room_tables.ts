import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createId, defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const ROOM_KINDS = ['direct', 'group', 'support'] as const;

/** The cards that a user attaches to a message. The server posts the others. */
export const SHAREABLE_CARD_TYPES = ['venue', 'dish', 'story'] as const;
export const CARD_TYPES = [...SHAREABLE_CARD_TYPES, 'group_order', 'booking'] as const;

/** A notice is a line that the server writes about its sender. The app words it. */
export const NOTICE_TYPES = [
  'group_created',
  'group_renamed',
  'member_joined',
  'member_left',
  'call_completed',
  'call_declined',
  'call_missed',
  'ticket_assigned',
  'ticket_closed',
  'ticket_reopened',
  'order_without_courier',
  'order_overdue',
] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

export const rooms = pgTable('rooms', {
  id: uuid().primaryKey().$defaultFn(createId),
  kind: text({ enum: ROOM_KINDS }).notNull(),
  name: text(),
  /** The sorted member ids of a direct room, so that a pair has only one. */
  pairKey: text().unique('rooms_pair_key_unique'),
  /** The customer of a support room. */
  customerId: uuid().references(() => users.id),
  lastSequence: integer().notNull().default(0),
  /** A UUIDv7 that is renewed with each message, to order and page rooms by activity. */
  activityId: uuid().notNull().$defaultFn(createId),
});

export type RoomRow = typeof rooms.$inferSelect;

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastReadSequence: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().$defaultFn(createId),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    /** Counts from 1 in each room, without gaps. */
    sequence: integer().notNull(),
    senderId: uuid().references(() => users.id),
    clientMessageId: text(),
    text: text(),
    mediaId: uuid(),
    cardType: text({ enum: CARD_TYPES }),
    cardId: uuid(),
    notice: text({ enum: NOTICE_TYPES }),
    callSeconds: integer(),
    isRemoved: boolean().notNull().default(false),
    sentAt: defineInstantColumn().notNull(),
  },
  (table) => [
    unique('messages_sequence_unique').on(table.roomId, table.sequence),
    unique('messages_client_message_id_unique').on(table.senderId, table.roomId, table.clientMessageId),
    index().on(table.mediaId).where(isNotNull(table.mediaId)),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
