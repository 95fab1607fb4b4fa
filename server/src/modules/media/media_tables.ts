import { isNotNull } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.ts';
import { users } from '../users/user_tables.ts';

export const MEDIA_PURPOSES = ['story', 'gallery', 'avatar', 'chat', 'student_card', 'menu', 'venue'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

export const MEDIA_TYPES = ['photo', 'video'] as const;

/** Rows are deleted when they expire, so a foreign key to this table needs an `onDelete` action. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until the upload or its attachment names one. */
    purpose: text({ enum: MEDIA_PURPOSES }),
    isAttached: boolean().notNull().default(false),
    mediaType: text({ enum: MEDIA_TYPES }).notNull(),
    contentType: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSeconds: doublePrecision(),
    /** Base64. Null for a video without a poster frame, which has no thumbnail either. */
    thumbhash: text(),
    /** When the file stops being served and is due for deletion. */
    expiresAt: defineInstantColumn(),
  },
  (table) => [index().on(table.uploaderId), index().on(table.expiresAt).where(isNotNull(table.expiresAt))],
);

export type MediaRow = typeof media.$inferSelect;
