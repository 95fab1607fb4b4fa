import { and, count, eq, gte, sql } from 'drizzle-orm';
import { getDistance } from 'geolib';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { matchWithinRadius, measureDistance, queryPoint } from '../../db/geography.ts';
import { definePreparedQuery, extendRow, getOnlyRow } from '../../db/query_helpers.ts';
import type { Position } from '../../http/common_schemas.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { calculateCashDue, toOrder } from '../orders/order_access.ts';
import { listOrderRecords } from '../orders/order_queries.ts';
import { cashCollectedSum } from '../orders/order_sums.ts';
import { isDeliveryOnOffer, orders } from '../orders/order_tables.ts';
import { IN_KITCHEN_STATUSES } from '../orders/order_transitions.ts';
import { getDayBounds, toCalendarDate } from '../system/calendar.ts';
import { venues } from '../venues/venue_tables.ts';
import type { CourierJobs, JobOffer } from './courier_schemas.ts';
import { findOnDutyPosition, JOB_RADIUS_METERS } from './courier_status_service.ts';
import { MAX_ASSIGNED_ORDER_COUNT } from './job_assignment_service.ts';

const MAX_OFFER_COUNT = 20;

const prepareOfferQuery = definePreparedQuery((database) =>
  database
    .select({
      orderId: orders.id,
      venueName: orders.venueName,
      items: orders.items,
      address: orders.address,
      status: orders.status,
      preparationDueAt: orders.preparationDueAt,
      payment: { paymentMethod: orders.paymentMethod, total: orders.total, walletUsed: orders.walletUsed },
      venue: { lat: venues.lat, lng: venues.lng, addressLine: venues.addressLine, coverMediaId: venues.coverMediaId },
    })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .where(and(isDeliveryOnOffer, matchWithinRadius(orders.pickupPoint, queryPoint, JOB_RADIUS_METERS)))
    .orderBy(measureDistance(orders.pickupPoint, queryPoint))
    .limit(MAX_OFFER_COUNT)
    .prepare('job_offers'),
);

const prepareDayTotalsQuery = definePreparedQuery((database) =>
  database
    .select({
      deliveryCount: count(),
      cashCollected: cashCollectedSum,
    })
    .from(orders)
    .where(
      and(
        eq(orders.courierId, sql.placeholder('courierId')),
        eq(orders.status, 'delivered'),
        gte(orders.statusChangedAt, sql.placeholder('dayStart')),
      ),
    )
    .prepare('courier_day_totals'),
);

async function listJobOffers({ database, config }: AppContext, position: Position): Promise<JobOffer[]> {
  const rows = await prepareOfferQuery(database).execute(position);
  return rows.map(({ venue, address, items, status, payment, ...offer }) =>
    extendRow(offer, {
      venueAddressLine: venue.addressLine,
      venueCoverUrl: getPublicMediaUrl(config, venue.coverMediaId, 'thumbnail'),
      pickupDistanceMeters: getDistance(position, venue),
      deliveryDistanceMeters: address ? getDistance(venue, address) : 0,
      isAddressApproximate: address?.isApproximate ?? false,
      itemCount: items.reduce((itemCount, line) => itemCount + line.qty, 0),
      cashDue: calculateCashDue(payment),
      isReady: status === 'ready',
    }),
  );
}

export async function getCourierJobs(context: AppContext, courier: Actor): Promise<CourierJobs> {
  const position = await findOnDutyPosition(context, courier.id);
  const records = await listOrderRecords(context, 'courierQueue', courier.id);
  const { timeZone } = context.config;
  const { start: dayStart } = getDayBounds(toCalendarDate(context.clock.getNow(), timeZone), timeZone);
  return {
    isOnDuty: position !== undefined,
    canTakeJob: position !== undefined && records.length < MAX_ASSIGNED_ORDER_COUNT,
    assignedOrders: records.toReversed().map((record) => ({
      ...toOrder(context, courier, record),
      canRelease: IN_KITCHEN_STATUSES.includes(record.order.status),
    })),
    offers: position ? await listJobOffers(context, position) : [],
    today: getOnlyRow(await prepareDayTotalsQuery(context.database).execute({ courierId: courier.id, dayStart })),
  };
}
