import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { bookingGuests, bookings } from '../bookings/booking_tables.ts';
import { calls } from '../calls/call_tables.ts';
import { announceFriendChange } from '../friends/friend_events.ts';
import { blocks, friendships } from '../friends/friend_tables.ts';
import { releaseMedia } from '../media/media_attachment.ts';
import { PUBLIC_PURPOSES } from '../media/media_rules.ts';
import { media } from '../media/media_tables.ts';
import { notifications } from '../notifications/notification_tables.ts';
import { splitShares } from '../orders/share_tables.ts';
import { posts, storyViews } from '../posts/post_tables.ts';
import { reports } from '../reports/report_tables.ts';
import { eraseUserMessages } from '../rooms/message_removal.ts';
import { messages, roomMembers } from '../rooms/room_tables.ts';
import { closeTicket, lockTickets } from '../support/ticket_service.ts';
import { supportTickets } from '../support/ticket_tables.ts';
import type { UserRow } from '../users/user_tables.ts';

/** Deletes the notifications of other users that lead to the user's profile, or name them about something shared. */
export async function eraseMentions({ database }: TransactionContext, { id, name }: UserRow): Promise<void> {
  const sharedResourceIds = sql`(
    select ${roomMembers.roomId}::text from ${roomMembers} where ${roomMembers.userId} = ${id}
    union all select ${splitShares.orderId}::text from ${splitShares} where ${splitShares.userId} = ${id}
    union all select ${bookings.id}::text from ${bookings} where ${bookings.userId} = ${id}
    union all select ${bookingGuests.bookingId}::text from ${bookingGuests} where ${bookingGuests.userId} = ${id}
  )`;
  const linkedId = sql`substring(${notifications.path} from '[0-9a-f-]{36}')`;
  const namesUser = sql`strpos(${notifications.title} || ${notifications.body}, ${name}) > 0`;
  await database
    .delete(notifications)
    .where(or(eq(notifications.path, `/users/${id}`), and(namesUser, inArray(linkedId, sharedResourceIds))));
}

/** A support conversation is about its customer, so the agents' messages in it are deleted too. */
export async function eraseConversations(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await database.delete(calls).where(or(eq(calls.callerId, userId), eq(calls.calleeId, userId)));
  for (const ticket of await lockTickets(transaction, eq(supportTickets.userId, userId))) {
    const supportMessages = await database.delete(messages).where(eq(messages.roomId, ticket.roomId)).returning();
    await releaseMedia(
      transaction,
      supportMessages.map(({ mediaId }) => mediaId),
    );
    await closeTicket(transaction, ticket);
  }
  await eraseUserMessages(transaction, userId);
}

export async function eraseRelationships(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await database.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  const pairs = await database
    .delete(friendships)
    .where(or(eq(friendships.userA, userId), eq(friendships.userB, userId)))
    .returning();
  await announceFriendChange(
    transaction,
    pairs.flatMap(({ userA, userB }) => [userA, userB]),
  );
}

/** Menu and venue photos that the user attached as staff belong to the venue, and stay. */
export async function erasePostsAndMedia(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await database.delete(posts).where(eq(posts.userId, userId));
  await database.delete(storyViews).where(eq(storyViews.viewerId, userId));
  await database.update(reports).set({ excerpt: null, mediaId: null }).where(eq(reports.reportedUserId, userId));

  const isPersonal = or(eq(media.isAttached, false), notInArray(media.purpose, PUBLIC_PURPOSES));
  const files = await database
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.uploaderId, userId), isPersonal));
  await releaseMedia(
    transaction,
    files.map(({ id }) => id),
  );
}
