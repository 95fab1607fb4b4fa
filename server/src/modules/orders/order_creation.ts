import type { TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { createReadableCode } from '../../db/readable_code.ts';
import type { VenueRow } from '../venues/venue_tables.ts';
import { announceOrder } from './order_announcements.ts';
import { calculateDeadlines } from './order_deadlines.ts';
import { orders, orderStatusChanges, type OrderRow } from './order_tables.ts';

const SHORT_CODE_LENGTH = 4;

/** A priced cart: everything about an order that the customer decides. */
export type OrderDraft = Pick<
  OrderRow,
  | 'userId'
  | 'items'
  | 'mode'
  | 'scheduledFor'
  | 'address'
  | 'kitchenNote'
  | 'courierNote'
  | 'subtotal'
  | 'deliveryFee'
  | 'discount'
  | 'promoCode'
  | 'total'
  | 'walletUsed'
  | 'cashbackAmount'
>;

export async function insertOrder(
  transaction: TransactionContext,
  venue: VenueRow,
  draft: OrderDraft & Pick<OrderRow, 'id' | 'paymentMethod'>,
): Promise<void> {
  const { database, clock } = transaction;
  const now = clock.getNow();
  const deadlines = calculateDeadlines(venue, now, draft.scheduledFor);
  const rows = await database
    .insert(orders)
    .values({
      ...draft,
      ...deadlines,
      isReleaseAnnounced: deadlines.releaseAt <= now,
      shortCode: createReadableCode(SHORT_CODE_LENGTH),
      venueId: venue.id,
      venueName: venue.name,
      status: 'placed',
      statusChangedAt: now,
      createdAt: now,
    })
    .returning();
  const order = getOnlyRow(rows);
  await database
    .insert(orderStatusChanges)
    .values({ orderId: order.id, status: order.status, actorId: order.userId, createdAt: now });
  await announceOrder(transaction, { order, venue });
}
