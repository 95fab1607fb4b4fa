// Plays staff and courier at the seeded venues that the test staff account does not run.
import { differenceInSeconds } from 'date-fns';
import { and, arrayContains, eq, inArray, lte } from 'drizzle-orm';
import type { AppContext } from '../src/context/app_context.ts';
import type { Actor } from '../src/context/caller.ts';
import { decideBooking } from '../src/modules/bookings/booking_status_service.ts';
import { bookings } from '../src/modules/bookings/booking_tables.ts';
import { reportCourierPosition } from '../src/modules/couriers/courier_position_service.ts';
import { setCourierStatus } from '../src/modules/couriers/courier_status_service.ts';
import { assignOrder } from '../src/modules/couriers/job_assignment_service.ts';
import { getOrderRecord, listOrderRecords, type OrderRecord } from '../src/modules/orders/order_queries.ts';
import { changeOrderStatus } from '../src/modules/orders/order_status_service.ts';
import { orders } from '../src/modules/orders/order_tables.ts';
import { UNFINISHED_STATUSES, type OrderStatus } from '../src/modules/orders/order_transitions.ts';
import { users } from '../src/modules/users/user_tables.ts';
import { venues } from '../src/modules/venues/venue_tables.ts';
import { SIMULATED_WORKERS } from './seed/seed_workers.ts';

const STEP_SECONDS = 10;
const RIDE_SECONDS = 60;
const PREPARATION_MINUTES = 1;

const NEXT_KITCHEN_STATUS: Partial<Record<OrderStatus, OrderStatus>> = {
  placed: 'accepted',
  accepted: 'preparing',
  preparing: 'ready',
  ready: 'picked_up',
};

async function assignIdleCourier(context: AppContext, couriers: Actor[], { order, venue }: OrderRecord): Promise<void> {
  for (const courier of couriers) {
    if ((await listOrderRecords(context, 'courierQueue', courier.id)).length > 0) continue;
    await setCourierStatus(context, courier.id, { isOnDuty: true, lat: venue.lat, lng: venue.lng });
    await assignOrder(context, courier.id, order.id);
    return;
  }
}

async function advanceDelivery(
  context: AppContext,
  couriers: Actor[],
  record: OrderRecord,
  elapsedSeconds: number,
): Promise<void> {
  const { order, venue } = record;
  if (order.courierId === null) return assignIdleCourier(context, couriers, record);

  // A delivery that a person has taken is theirs to finish.
  const courier = couriers.find(({ id }) => id === order.courierId);
  if (!courier || !order.address) return;
  if (order.status === 'ready') return changeOrderStatus(context, courier, order.id, { status: 'on_the_way' });

  const progress = elapsedSeconds / RIDE_SECONDS;
  if (progress > 1) return changeOrderStatus(context, courier, order.id, { status: 'delivered' });
  await reportCourierPosition(context, courier.id, {
    lat: venue.lat + (order.address.lat - venue.lat) * progress,
    lng: venue.lng + (order.address.lng - venue.lng) * progress,
  });
}

async function confirmBookings(context: AppContext, staff: Actor): Promise<void> {
  const requests = await context.database
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(and(arrayContains(venues.staffIds, [staff.id]), eq(bookings.status, 'requested')));
  for (const { id } of requests) await decideBooking(context, staff, id, { status: 'confirmed' });
}

export async function simulateWorkers(context: AppContext): Promise<void> {
  const { database, clock } = context;
  const workerSubjects = SIMULATED_WORKERS.map(({ googleSubject }) => googleSubject);
  const workers = await database.select().from(users).where(inArray(users.googleSubject, workerSubjects));
  const staff = workers.find(({ roles }) => roles.includes('staff'));
  const couriers = workers.filter(({ roles }) => roles.includes('courier'));
  if (!staff) return;

  await confirmBookings(context, staff);
  const simulatedOrders = await database
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .where(
      and(
        arrayContains(venues.staffIds, [staff.id]),
        inArray(orders.status, UNFINISHED_STATUSES),
        lte(orders.releaseAt, clock.getNow()),
      ),
    );

  for (const { id } of simulatedOrders) {
    const record = await getOrderRecord(context, id);
    const { status, mode, statusChangedAt } = record.order;
    const elapsedSeconds = differenceInSeconds(clock.getNow(), statusChangedAt);
    const nextStatus = NEXT_KITCHEN_STATUS[status];
    if (mode === 'delivery' && (status === 'ready' || status === 'on_the_way')) {
      await advanceDelivery(context, couriers, record, elapsedSeconds);
    } else if (nextStatus && elapsedSeconds >= STEP_SECONDS) {
      await changeOrderStatus(context, staff, id, { status: nextStatus, preparationMinutes: PREPARATION_MINUTES });
    }
  }
}
