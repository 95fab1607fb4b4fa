import { and, count, eq, gte, inArray, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { cashCollectedSum, salesSum, sumAmounts } from '../orders/order_sums.ts';
import { orders } from '../orders/order_tables.ts';
import { COMPLETED_STATUSES } from '../orders/order_transitions.ts';
import { payments, refunds } from '../payments/payment_tables.ts';
import { formatMajorUnits, getMinorUnitDigits } from '../system/currency.ts';
import { getDayBounds, toCalendarDate } from '../system/calendar.ts';
import { users } from '../users/user_tables.ts';
import { venues } from '../venues/venue_tables.ts';
import type { AdminOverview, Period } from './admin_schemas.ts';

const orderRefundTotal: SQLWrapper = sql`(
  select sum(${refunds.amount}) from ${refunds}
  join ${payments} on ${payments.id} = ${refunds.paymentId} where ${payments.orderId} = ${orders.id}
)`;

function matchCompletedIn({ from, to }: Period, timeZone: string): SQL | undefined {
  return and(
    inArray(orders.status, COMPLETED_STATUSES),
    gte(orders.statusChangedAt, getDayBounds(from, timeZone).start),
    lt(orders.statusChangedAt, getDayBounds(to, timeZone).end),
  );
}

export async function getAdminOverview({ database, clock, config }: AppContext): Promise<AdminOverview> {
  const date = toCalendarDate(clock.getNow(), config.timeZone);
  const totals = await database
    .select({ orderCount: count(), sales: salesSum })
    .from(orders)
    .where(matchCompletedIn({ from: date, to: date }, config.timeZone));
  return {
    publishedVenueCount: await database.$count(venues, eq(venues.isPublished, true)),
    today: getOnlyRow(totals),
  };
}

/** One row for each venue with orders that were completed in `period`, below a header row. */
export async function listVenueSalesRows({ database, config }: AppContext, period: Period): Promise<string[][]> {
  const rows = await database
    .select({
      id: venues.id,
      name: venues.name,
      orderCount: count(),
      subtotal: sumAmounts(orders.subtotal),
      discount: sumAmounts(orders.discount),
      deliveryFee: sumAmounts(orders.deliveryFee),
      total: sumAmounts(orders.total),
      refunded: sumAmounts(orderRefundTotal),
      cash: cashCollectedSum,
    })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .where(matchCompletedIn(period, config.timeZone))
    .groupBy(venues.id)
    .orderBy(venues.name, venues.id);

  const minorUnitDigits = getMinorUnitDigits(config.currencyCode);
  return [
    [
      'venue_id',
      'venue',
      'orders',
      'subtotal',
      'discounts',
      'delivery_fees',
      'total',
      'refunded',
      'paid_in_cash',
      'currency',
    ],
    ...rows.map((row) => {
      const amounts = [row.subtotal, row.discount, row.deliveryFee, row.total, row.refunded, row.cash];
      return [
        row.id,
        row.name,
        String(row.orderCount),
        ...amounts.map((amount) => formatMajorUnits(amount, minorUnitDigits)),
        config.currencyCode,
      ];
    }),
  ];
}

/** One row for each courier with deliveries in `period`, below a header row. */
export async function listCourierCashRows({ database, config }: AppContext, period: Period): Promise<string[][]> {
  const rows = await database
    .select({ id: users.id, name: users.name, deliveryCount: count(), cash: cashCollectedSum })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.courierId))
    .where(matchCompletedIn(period, config.timeZone))
    .groupBy(users.id)
    .orderBy(users.name, users.id);

  const minorUnitDigits = getMinorUnitDigits(config.currencyCode);
  return [
    ['courier_id', 'courier', 'deliveries', 'cash_collected', 'currency'],
    ...rows.map(({ id, name, deliveryCount, cash }) => [
      id,
      name,
      String(deliveryCount),
      formatMajorUnits(cash, minorUnitDigits),
      config.currencyCode,
    ]),
  ];
}
