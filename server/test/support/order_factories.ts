import { getBody } from './api_client.ts';
import { createUser } from './user_factories.ts';
import { createMenuItem, createVenue, movePosition } from './venue_factories.ts';

/**
 * Creates a venue with one 1000-unit item, and a customer 900 m away whose `cart` has that item for delivery.
 * `overrides` has the fields of the `venue`, `item`, `customer`, `address` and `cart` that the test is about.
 */
export async function createScenario(server, overrides = {}) {
  const venue = await createVenue(server, overrides.venue);
  const item = await createMenuItem(venue, overrides.item);
  const customer = await createUser(server, overrides.customer);
  const address = await getBody(
    customer.post('/addresses', {
      label: 'Home',
      line: '7 Elm Road',
      ...movePosition(venue, 900),
      ...overrides.address,
    }),
  );
  const cart = {
    venueId: venue.id,
    mode: 'delivery',
    addressId: address.id,
    items: [{ itemId: item.id, qty: 1 }],
    ...overrides.cart,
  };
  return { server, venue, staff: venue.staff, item, customer, address, cart };
}

export function requestQuote({ customer, cart }, fields = {}) {
  return customer.post('/orders/quote', { ...cart, ...fields });
}

/** Sends the cart as a cash order with an expected total of 1000, unless `fields` says otherwise. */
export function requestOrder({ customer, cart }, fields = {}) {
  return customer.post('/orders', { ...cart, paymentMethod: 'cash', expectedTotal: 1000, ...fields });
}

/** Quotes the cart, places it at that total, and returns the order. */
export async function placeOrder(scenario, fields = {}) {
  const { total } = await getBody(requestQuote(scenario, fields));
  return (await getBody(requestOrder(scenario, { expectedTotal: total, ...fields }))).order;
}

export async function createCourier(server, { lat, lng }) {
  const courier = await createUser(server, { roles: ['courier'] });
  await getBody(courier.put('/me/courier-status', { isOnDuty: true, lat, lng }));
  return courier;
}

export function requestStatus(user, order, status, fields = {}) {
  return user.post(`/orders/${order.id}/status`, { status, ...fields });
}

const STATUS_SEQUENCE_BY_MODE = {
  pickup: ['accepted', 'preparing', 'ready', 'picked_up'],
  delivery: ['accepted', 'preparing', 'ready', 'on_the_way', 'delivered'],
};

/** Moves a placed order through every status up to `finalStatus`, and returns the user who set the last one. */
export async function advanceOrder({ server, venue, staff }, order, finalStatus) {
  const statuses = STATUS_SEQUENCE_BY_MODE[order.mode];
  let actor = staff;
  for (const status of statuses.slice(0, statuses.indexOf(finalStatus) + 1)) {
    if (status === 'on_the_way') {
      actor = await createCourier(server, venue);
      await getBody(actor.post(`/orders/${order.id}/assign`));
    }
    await getBody(requestStatus(actor, order, status));
  }
  return actor;
}

export function getOrder(user, order) {
  return getBody(user.get(`/orders/${order.id}`));
}
