import { and, count, desc, eq, lt, lte, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { getNewestFirstBounds, toPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { publishEvent } from '../../realtime/events.ts';
import { notificationReadEvent } from './notification_events.ts';
import type { UnreadCount, UserNotification } from './notification_schemas.ts';
import { notifications } from './notification_tables.ts';

const preparePageQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder('userId')), lt(notifications.id, sql.placeholder('beforeId'))))
    .orderBy(desc(notifications.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('notification_page'),
);

const prepareUnreadCountQuery = definePreparedQuery((database) =>
  database
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder('userId')), not(notifications.isRead)))
    .prepare('unread_notification_count'),
);

export async function listNotifications(
  { database }: AppContext,
  userId: string,
  query: PageQuery,
): Promise<Page<UserNotification>> {
  return toPage(await preparePageQuery(database).execute({ userId, ...getNewestFirstBounds(query) }), query.limit);
}

export async function countUnreadNotifications({ database }: AppContext, userId: string): Promise<UnreadCount> {
  return getOnlyRow(await prepareUnreadCountQuery(database).execute({ userId }));
}

/** A notification that arrived after `lastId` has not been seen, and stays unread. */
export async function markNotificationsRead(context: AppContext, userId: string, lastId: string): Promise<void> {
  await context.database
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(notifications.userId, userId), not(notifications.isRead), lte(notifications.id, lastId)));
  await publishEvent(context, notificationReadEvent, [userId], {});
}
