import { addMinutes } from 'date-fns';
import type { TransactionContext } from '../../context/transaction.ts';
import { toEarthPoint } from '../../db/geography.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { createReadableCode } from '../../db/readable_code.ts';
import type { VenueRow } from '../venues/venue_tables.ts';
import { announceOrder } from './order_announcements.ts';
import { calculateDeadlines, SPLIT_TIMEOUT_MINUTES } from './order_deadlines.ts';
import { orders, orderStatusChanges, type OrderRow } from './order_tables.ts';
import { splitShares, type ShareAmount, type ShareRow } from './share_tables.ts';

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
  | 'splitType'
  | 'groupOrderId'
> & {
  /** The organiser's share comes first. */
  shares?: ShareAmount[];
};

/** The organiser pays as the order is created, and a share of 0 counts as paid. */
function toShareRows(orderId: string, shares: ShareAmount[], now: Date): ShareRow[] {
  return shares.map((share, sortIndex) => {
    const isPaid = sortIndex === 0 || share.amount === 0;
    return { ...share, orderId, sortIndex, status: isPaid ? 'paid' : 'requested', paidAt: isPaid ? now : null };
  });
}

export async function insertOrder(
  transaction: TransactionContext,
  venue: VenueRow,
  { shares = [], ...draft }: OrderDraft & Pick<OrderRow, 'id' | 'paymentMethod'>,
): Promise<OrderRow> {
  const { database, clock } = transaction;
  const now = clock.getNow();
  const shareRows = toShareRows(draft.id, shares, now);
  const progress = shareRows.some(({ status }) => status === 'requested')
    ? { status: 'awaiting_split' as const, splitDueAt: addMinutes(now, SPLIT_TIMEOUT_MINUTES) }
    : { status: 'placed' as const, ...calculateDeadlines(venue, now, draft.scheduledFor) };
  const rows = await database
    .insert(orders)
    .values({
      ...draft,
      ...progress,
      shortCode: createReadableCode(SHORT_CODE_LENGTH),
      venueId: venue.id,
      venueName: venue.name,
      pickupPoint: toEarthPoint(venue.lat, venue.lng),
      statusChangedAt: now,
      createdAt: now,
    })
    .returning();
  const order = getOnlyRow(rows);
  await database
    .insert(orderStatusChanges)
    .values({ orderId: order.id, status: order.status, actorId: order.userId, createdAt: now });
  if (shareRows.length > 0) await database.insert(splitShares).values(shareRows);
  await announceOrder(transaction, { order, venue });
  return order;
}
