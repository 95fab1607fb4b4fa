import { and, desc, eq, getTableColumns, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context/app_context.ts';
import { lockRow, type TransactionContext } from '../../context/transaction.ts';
import { selectAsJson } from '../../db/json_selection.ts';
import { definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { users, type UserRow } from '../users/user_tables.ts';
import { venues, type VenueRow } from '../venues/venue_tables.ts';
import { orders, type OrderRow } from './order_tables.ts';
import { UNFINISHED_STATUSES } from './order_transitions.ts';
import { listShares, type ShareRecord } from './share_queries.ts';
import { splitShares } from './share_tables.ts';

const couriers = alias(users, 'couriers');

export const orderVenueColumns = {
  id: venues.id,
  type: venues.type,
  cuisines: venues.cuisines,
  coverMediaId: venues.coverMediaId,
  addressLine: venues.addressLine,
  lat: venues.lat,
  lng: venues.lng,
  timeZone: venues.timeZone,
  staffIds: venues.staffIds,
};

/** An order with what authorisation and display need from its venue, customer and courier. */
export interface OrderRecord {
  order: OrderRow;
  venue: Pick<VenueRow, keyof typeof orderVenueColumns>;
  customer: Pick<UserRow, 'name' | 'phone'>;
  courierName: string | null;
  shares: ShareRecord[];
}

const subjectId = sql.placeholder('subjectId');
const isUnfinished = inArray(orders.status, UNFINISHED_STATUSES);
const beforeId = sql.placeholder('beforeId');

/** Takes one page of ids from each index first, so that the cost does not grow with the customer's history. */
function matchCustomerPage(condition: SQL): SQL {
  const pageClauses = sql`and ${condition} and ${orders.id} < ${beforeId}
    order by ${orders.id} desc limit ${sql.placeholder('rowLimit')}`;
  return sql`${orders.id} = any(array(
    (select ${orders.id} from ${orders} where ${orders.userId} = ${subjectId} ${pageClauses})
    union all
    (select ${orders.id} from ${orders} join ${splitShares} on ${splitShares.orderId} = ${orders.id}
      where ${splitShares.userId} = ${subjectId} ${pageClauses})
  ))`;
}

/** `subjectId` is the id of the order, customer, venue or courier that the filter names. */
const CONDITION_BY_FILTER = {
  id: eq(orders.id, subjectId),
  customer: matchCustomerPage(sql`true`),
  customerUnfinished: matchCustomerPage(isUnfinished),
  venueQueue: and(eq(orders.venueId, subjectId), isUnfinished, lte(orders.releaseAt, sql.placeholder('now'))),
  courierQueue: and(eq(orders.courierId, subjectId), isUnfinished),
} satisfies Record<string, SQL | undefined>;

type OrderFilter = keyof typeof CONDITION_BY_FILTER;

const prepareRecordQuery = definePreparedQueryVariants((database, filter: OrderFilter) =>
  database
    .select({
      order: selectAsJson(getTableColumns(orders)),
      venue: selectAsJson(orderVenueColumns),
      customer: selectAsJson({ name: users.name, phone: users.phone }),
      courierName: couriers.name,
    })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .innerJoin(users, eq(users.id, orders.userId))
    .leftJoin(couriers, eq(couriers.id, orders.courierId))
    .where(CONDITION_BY_FILTER[filter])
    .orderBy(desc(orders.id))
    .limit(sql.placeholder('rowLimit')),
);

/** Lists newest first. Without `bounds` every matching order is returned. */
export async function listOrderRecords(
  context: AppContext,
  filter: OrderFilter,
  subjectId: string,
  bounds?: { beforeId: string; rowLimit: number },
): Promise<OrderRecord[]> {
  const placeholderValues = { subjectId, now: context.clock.getNow(), rowLimit: null, ...bounds };
  const rows = await prepareRecordQuery(context.database, filter).execute(placeholderValues);
  const shares = await listShares(
    context,
    rows.map(({ order }) => order),
  );
  return rows.map((row) => Object.assign(row, { shares: shares.filter(({ orderId }) => orderId === row.order.id) }));
}

export async function getOrderRecord(context: AppContext, orderId: string): Promise<OrderRecord> {
  const [record] = await listOrderRecords(context, 'id', orderId);
  if (!record) throw createNotFoundError('Order', orderId);
  return record;
}

export async function lockOrderRecord(transaction: TransactionContext, orderId: string): Promise<OrderRecord> {
  await lockRow(transaction, orders, orderId);
  return getOrderRecord(transaction, orderId);
}
