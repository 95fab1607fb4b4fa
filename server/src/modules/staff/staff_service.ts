import { and, count, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { salesSum } from '../orders/order_sums.ts';
import { orders } from '../orders/order_tables.ts';
import { COMPLETED_STATUSES } from '../orders/order_transitions.ts';
import { venues } from '../venues/venue_tables.ts';
import type { StaffVenue } from './staff_schemas.ts';

const now = sql`${sql.placeholder('now')}::timestamptz`;

const isNewOrder = and(eq(orders.venueId, venues.id), eq(orders.status, 'placed'), lte(orders.releaseAt, now));

const prepareStaffVenueQuery = definePreparedQuery((database) => {
  const today = database
    .select({
      orderCount: count().as('order_count'),
      sales: salesSum.as('sales'),
    })
    .from(orders)
    .where(
      and(
        eq(orders.venueId, venues.id),
        inArray(orders.status, COMPLETED_STATUSES),
        gte(orders.statusChangedAt, sql`date_trunc('day', ${now}, ${venues.timeZone})`),
      ),
    )
    .as('today');
  return database
    .select({
      id: venues.id,
      name: venues.name,
      areaName: venues.areaName,
      newOrderIds: sql<string[]>`array(select ${orders.id} from ${orders} where ${isNewOrder})`,
      today: { orderCount: today.orderCount, sales: today.sales },
    })
    .from(venues)
    .crossJoinLateral(today)
    .where(sql`${venues.staffIds} @> array[${sql.placeholder('staffId')}::uuid]`)
    .orderBy(venues.name)
    .prepare('venues_by_staff');
});

export function listStaffVenues({ database, clock }: AppContext, staffId: string): Promise<StaffVenue[]> {
  return prepareStaffVenueQuery(database).execute({ staffId, now: clock.getNow() });
}
