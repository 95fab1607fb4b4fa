import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { CITY_CENTER } from '../../dev/seed/seed_accounts.ts';
import { seedEmptyDatabase } from '../../dev/seed/seed_database.ts';
import { getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { signIn } from '../support/user_factories.ts';

const server = await startTestServer({ prepareData: seedEmptyDatabase });

async function measurePage(user, path, query) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  querySpy.mockClear();
  const { items } = await getBody(user.get(path, query));
  return { itemCount: items.length, queryCount: querySpy.mock.calls.length };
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
