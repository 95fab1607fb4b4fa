import { subHours } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { Actor } from '../../src/context/caller.ts';
import { createId } from '../../src/db/columns.ts';
import { listAddresses } from '../../src/modules/addresses/address_service.ts';
import { priceCart } from '../../src/modules/checkout/cart_pricing.ts';
import type { Cart, CartLine } from '../../src/modules/checkout/checkout_schemas.ts';
import { placeOrder } from '../../src/modules/checkout/checkout_service.ts';
import { setCourierStatus } from '../../src/modules/couriers/courier_status_service.ts';
import { assignOrder } from '../../src/modules/couriers/job_assignment_service.ts';
import type { MenuItemRow } from '../../src/modules/menus/menu_tables.ts';
import { notifications } from '../../src/modules/notifications/notification_tables.ts';
import { rateOrder } from '../../src/modules/orders/order_service.ts';
import { changeOrderStatus } from '../../src/modules/orders/order_status_service.ts';
import { addFavorite } from '../../src/modules/venues/venue_service.ts';
import type { DevContext } from '../dev_context.ts';
import { FakeClock } from '../fakes/fake_clock.ts';
import { RecordingPushSender } from '../fakes/recording_push_sender.ts';
import type { SeededAccounts } from './seed_accounts.ts';
import type { SeededVenue } from './seed_venues.ts';

const HOURS_BETWEEN_ORDERS = 43;
const SECONDS_BETWEEN_STATUSES = 330;

export function toCartLine({ id, options, optionGroups }: MenuItemRow): CartLine {
  const requiredOptions = optionGroups.flatMap(({ name, minSelections }) =>
    options.filter(({ group }) => group === name).slice(0, minSelections),
  );
  return { itemId: id, qty: 1, optionIds: requiredOptions.map((option) => option.id) };
}

async function seedDeliveredOrder(
  context: DevContext,
  customer: Actor,
  courier: Actor,
  venue: SeededVenue,
): Promise<string> {
  const [address] = await listAddresses(context, customer.id);
  const items = venue.items.filter((_item, index) => index % 4 === 0).map(toCartLine);
  const cart: Cart = { venueId: venue.id, mode: 'delivery', addressId: address?.id, items };
  const { draft } = await priceCart(context, customer.id, cart);
  const request = { userId: customer.id, key: createId(), requestHash: '' };
  const { order } = await placeOrder(context, customer, request, {
    ...cart,
    paymentMethod: 'cash',
    expectedTotal: draft.total,
  });
  if (!order) throw new Error(`The cash checkout at ${venue.name} returned no order`);

  await setCourierStatus(context, courier.id, { isOnDuty: true, lat: venue.lat, lng: venue.lng });
  for (const status of ['accepted', 'preparing', 'ready', 'on_the_way', 'delivered'] as const) {
    context.clock.advanceSeconds(SECONDS_BETWEEN_STATUSES);
    if (status === 'on_the_way') await assignOrder(context, courier.id, order.id);
    await changeOrderStatus(
      context,
      status === 'on_the_way' || status === 'delivered' ? courier : venue.staff,
      order.id,
      { status },
    );
  }
  return order.id;
}

/** Replays past orders through the real services, so that wallets, levels and timelines agree with each other. */
export async function seedOrderHistory(
  context: DevContext,
  accounts: SeededAccounts,
  venues: SeededVenue[],
): Promise<void> {
  const pastContext = { ...context, clock: new FakeClock(context.clock), pushSender: new RecordingPushSender() };
  const histories = [
    { customer: accounts.customer, visitedVenues: venues.slice(0, 12) },
    { customer: accounts.friend, visitedVenues: [...venues.slice(1, 12), ...venues.slice(0, 10)] },
    { customer: accounts.priya, visitedVenues: venues.slice(4, 7) },
  ];
  for (const { customer, visitedVenues } of histories) {
    for (const [recencyIndex, venue] of [...visitedVenues.entries()].reverse()) {
      pastContext.clock.setNow(subHours(context.clock.getNow(), 20 + recencyIndex * HOURS_BETWEEN_ORDERS));
      const orderId = await seedDeliveredOrder(pastContext, customer, accounts.courier, venue);
      if (recencyIndex > 0) await rateOrder(pastContext, customer, orderId, 5 - (recencyIndex % 2));
      if (recencyIndex % 5 === 0) await addFavorite(context, customer, venue.id);
    }
  }
  await setCourierStatus(context, accounts.courier.id, { isOnDuty: false });
  await context.database.delete(notifications).where(lt(notifications.createdAt, subHours(context.clock.getNow(), 1)));
}
