import type { AppContext } from '../../context/app_context.ts';
import { runAfterCommit } from '../../context/transaction.ts';
import { publishEvent } from '../../realtime/events.ts';
import { notificationEvent } from './notification_events.ts';
import { CHANNEL_BY_KIND } from './notification_kinds.ts';
import type { NotificationContent } from './notification_schemas.ts';
import { notifications } from './notification_tables.ts';

/** Pushes after the commit and stores nothing. The caller neither waits for the provider nor sees its failure. */
export function pushToUsers(
  context: AppContext,
  userIds: string[],
  { title, body, ...data }: NotificationContent & { ttlSeconds?: number },
): Promise<void> {
  return runAfterCommit(context, ({ pushSender, logger }) => {
    for (const userId of userIds) {
      pushSender
        .send(userId, title, body, { ...data, channelId: CHANNEL_BY_KIND[data.kind] })
        .catch((error: unknown) => logger.warn({ err: error, userId }, 'Push failed'));
    }
    return Promise.resolve();
  });
}

/**
 * Adds `content` to each user's notifications, then tells their sockets and devices once it is committed.
 * A user who already has a notification with `deduplicationKey` is skipped.
 */
export async function notifyUsers(
  context: AppContext,
  userIds: string[],
  { deduplicationKey, ...content }: NotificationContent & { deduplicationKey?: string },
): Promise<void> {
  if (userIds.length === 0) return;
  const createdAt = context.clock.getNow();
  const recipients = await context.database
    .insert(notifications)
    .values([...new Set(userIds)].map((userId) => ({ ...content, userId, deduplicationKey, createdAt })))
    .onConflictDoNothing()
    .returning({ id: notifications.userId });
  const recipientIds = recipients.map(({ id }) => id);
  await publishEvent(context, notificationEvent, recipientIds, content);
  await pushToUsers(context, recipientIds, content);
}

export function checkPushReceipts({ pushSender }: AppContext): Promise<void> {
  return pushSender.checkReceipts();
}
