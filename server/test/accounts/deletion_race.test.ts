import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { addresses } from '../../src/modules/addresses/address_tables.ts';
import { venues } from '../../src/modules/venues/venue_tables.ts';
import { createScenario, requestOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';

const server = await startTestServer();

function countBlockedQueries() {
  return server.database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);
}

/** Sends the requests in order while a row is locked, each once the previous one is blocked. */
async function sendWhileLocked(table, id, requests) {
  const responses = [];
  await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`select from ${table} where id = ${id} for update`);
    for (const request of requests) {
      responses.push(request.then(({ body }) => body));
      await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(responses.length);
    }
  });
  return Promise.all(responses);
}

it('refuses a deletion that arrives during a checkout', async () => {
  const scenario = await createScenario(server);
  const [, deletion] = await sendWhileLocked(venues, scenario.venue.id, [
    requestOrder(scenario),
    scenario.customer.delete('/me'),
  ]);
  expect(deletion.code).toBe('account_in_use');
});

it('refuses a checkout that arrives during a deletion', async () => {
  const scenario = await createScenario(server);
  const [, checkout] = await sendWhileLocked(addresses, scenario.address.id, [
    scenario.customer.delete('/me'),
    requestOrder(scenario, { mode: 'pickup' }),
  ]);
  expect(checkout.code).toBe('unauthenticated');
});
