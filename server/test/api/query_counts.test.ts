import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { CITY_CENTER } from '../../dev/seed/seed_accounts.ts';
import { seedEmptyDatabase } from '../../dev/seed/seed_database.ts';
import { getBody } from '../support/api_client.ts';
import { createBookableVenue, requestBooking } from '../support/booking_factories.ts';
import { advanceOrder, createCourier, createScenario, placeOrder } from '../support/order_factories.ts';
import { createDirectChat, sendText } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, signIn } from '../support/user_factories.ts';

const server = await startTestServer({ prepareData: seedEmptyDatabase });

async function measurePage(user, path, query, listField = 'items') {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  querySpy.mockClear();
  const body = await getBody(user.get(path, query));
  return { itemCount: body[listField].length, queryCount: querySpy.mock.calls.length };
}

it.each([
  ['customer', '/venues', CITY_CENTER],
  ['customer', '/dishes', { ...CITY_CENTER, query: 'chicken' }],
  ['customer', '/orders', {}],
  ['customer', '/friends', {}],
  ['customer', '/friend-picks', CITY_CENTER],
  ['customer', '/stories', {}],
  ['customer', '/rooms', {}],
  ['customer', '/users/nearby', CITY_CENTER],
  ['customer', '/notifications', {}],
  ['customer', '/wallet/transactions', {}],
  ['agent', '/accounts', {}],
  ['agent', '/orders/search', { query: 'maya' }],
  ['admin', '/admin/venues', {}],
  ['admin', '/admin/users', {}],
  ['admin', '/promotions/all', {}],
])('runs no more queries for a larger page: %s, %s', async (accountName, path, query) => {
  const user = await signIn(server, accountName);
  const singleItemPage = await measurePage(user, path, { ...query, limit: 1 });
  const largerPage = await measurePage(user, path, { ...query, limit: 10 });
  expect(largerPage.itemCount).toBeGreaterThan(1);
  expect(largerPage.queryCount).toBe(singleItemPage.queryCount);
});

describe('a list that the test fills', () => {
  async function prepareMessages() {
    const { ada, room } = await createDirectChat(server);
    return { user: ada, path: `/rooms/${room.id}/messages`, addItem: () => sendText(ada, room, 'Lunch?') };
  }

  async function prepareBookings() {
    const user = await createUser(server);
    const addItem = async () => getBody(requestBooking(user, await createBookableVenue(server)));
    return { user, path: '/bookings', addItem };
  }

  async function prepareStaffBookings() {
    const venue = await createBookableVenue(server, { seatCapacity: 40 });
    const addItem = async () => getBody(requestBooking(await createUser(server), venue));
    return { user: venue.staff, path: `/venues/${venue.id}/bookings`, addItem };
  }

  async function prepareStaffOrders() {
    const scenario = await createScenario(server);
    return { user: scenario.staff, path: `/venues/${scenario.venue.id}/orders`, addItem: () => placeOrder(scenario) };
  }

  async function prepareCourierJobs() {
    const scenario = await createScenario(server);
    const addItem = async () => advanceOrder(scenario, await placeOrder(scenario), 'ready');
    return {
      user: await createCourier(server, scenario.venue),
      path: '/me/courier-jobs',
      addItem,
      listField: 'offers',
    };
  }

  it.each([
    ['messages', prepareMessages],
    ['bookings', prepareBookings],
    ["a venue's bookings", prepareStaffBookings],
    ["a venue's orders", prepareStaffOrders],
    ["a courier's offers", prepareCourierJobs],
  ])('runs no more queries for three items than for one: %s', async (_listName, prepareList) => {
    const { user, path, addItem, listField } = await prepareList();
    await addItem();
    const { queryCount } = await measurePage(user, path, {}, listField);
    await addItem();
    await addItem();
    expect(await measurePage(user, path, {}, listField)).toEqual({ itemCount: 3, queryCount });
  });
});
