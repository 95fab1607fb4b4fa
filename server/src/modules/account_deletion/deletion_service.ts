import { and, arrayContains, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { lockRow, runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { disconnectSockets } from '../../realtime/events.ts';
import { addresses } from '../addresses/address_tables.ts';
import { sessions } from '../auth/session_tables.ts';
import { cancelUpcomingBookings } from '../bookings/booking_status_service.ts';
import { bookingGuests, bookings } from '../bookings/booking_tables.ts';
import { interruptCalls } from '../calls/call_ending.ts';
import { onDutyCouriers } from '../couriers/courier_tables.ts';
import { ACTIVE_GROUP_ORDER_STATUSES, groupOrderMembers, groupOrders } from '../group_orders/group_order_tables.ts';
import { recordGroupActivity } from '../group_orders/group_order_updates.ts';
import { idempotencyKeys } from '../idempotency/idempotency_tables.ts';
import { mapPositions } from '../nearby/nearby_tables.ts';
import { notifications } from '../notifications/notification_tables.ts';
import { orders, orderStatusChanges } from '../orders/order_tables.ts';
import { payments } from '../payments/payment_tables.ts';
import { studentClaims } from '../students/student_tables.ts';
import { getUserRow } from '../users/user_queries.ts';
import { users } from '../users/user_tables.ts';
import { favoriteVenues, venues } from '../venues/venue_tables.ts';
import { assertNoOpenObligation } from './open_obligations.ts';
import { eraseConversations, eraseMentions, erasePostsAndMedia, eraseRelationships } from './social_erasure.ts';

/** Each has a `userId`, and nothing that outlives the account refers to its rows. */
const PERSONAL_TABLES = [
  addresses,
  bookingGuests,
  favoriteVenues,
  idempotencyKeys,
  mapPositions,
  notifications,
  onDutyCouriers,
  sessions,
  studentClaims,
];

/** Closes the shared carts that the user hosts, and takes their dishes out of the others. */
async function leaveGroupOrders(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  const isOwnMembership = eq(groupOrderMembers.userId, userId);
  const activeCarts = await database
    .select({ id: groupOrders.id, hostId: groupOrders.hostId })
    .from(groupOrders)
    .innerJoin(groupOrderMembers, eq(groupOrderMembers.groupOrderId, groupOrders.id))
    .where(and(isOwnMembership, inArray(groupOrders.status, ACTIVE_GROUP_ORDER_STATUSES)));
  for (const { id, hostId } of activeCarts) {
    const isHost = hostId === userId;
    if (!isHost)
      await database.delete(groupOrderMembers).where(and(isOwnMembership, eq(groupOrderMembers.groupOrderId, id)));
    await recordGroupActivity(transaction, id, isHost ? { status: 'closed' } : {});
  }
}

/** Orders, payments and bookings stay for the venues' accounts, without what the customer wrote or where they live. */
async function anonymizeRecords({ database }: TransactionContext, userId: string): Promise<void> {
  const isOwnOrder = eq(orders.userId, userId);
  const orderIds = database.select({ id: orders.id }).from(orders).where(isOwnOrder);
  await database
    .update(orders)
    .set({ address: null, kitchenNote: null, courierNote: null, courierLat: null, courierLng: null })
    .where(isOwnOrder);
  await database
    .update(orderStatusChanges)
    .set({ reason: null })
    .where(and(inArray(orderStatusChanges.orderId, orderIds), eq(orderStatusChanges.actorId, userId)));
  await database.update(payments).set({ orderRequest: null, failure: null }).where(eq(payments.userId, userId));
  await database.update(bookings).set({ note: null }).where(eq(bookings.userId, userId));
}

async function anonymizeUser({ database, clock }: TransactionContext, userId: string): Promise<void> {
  await database
    .update(venues)
    .set({ staffIds: sql`array_remove(${venues.staffIds}, ${userId})` })
    .where(arrayContains(venues.staffIds, [userId]));
  await database
    .update(users)
    .set({
      deletedAt: clock.getNow(),
      name: 'Deleted user',
      // Both are unique, and too long for anyone to choose or enter.
      username: userId,
      referralCode: userId,
      googleSubject: null,
      phone: null,
      bio: null,
      avatarMediaId: null,
      roles: [],
      studentStatus: 'none',
      studentExpiry: null,
      mapVisible: false,
    })
    .where(eq(users.id, userId));
}

export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    // `FOR UPDATE` waits for the transactions that have inserted a row of the user, such as a checkout.
    await lockRow(transaction, users, userId, 'update');
    const user = await getUserRow(transaction, userId);
    await assertNoOpenObligation(transaction, userId);

    // The name goes first, so that the notices of the next steps do not repeat it.
    await anonymizeUser(transaction, userId);
    await interruptCalls(transaction, userId);
    await cancelUpcomingBookings(transaction, user);
    await leaveGroupOrders(transaction, userId);

    await eraseMentions(transaction, user);
    await eraseConversations(transaction, userId);
    await eraseRelationships(transaction, userId);
    await erasePostsAndMedia(transaction, userId);
    await anonymizeRecords(transaction, userId);
    for (const table of PERSONAL_TABLES) await transaction.database.delete(table).where(eq(table.userId, userId));
    await disconnectSockets(transaction, userId);
  });
}
