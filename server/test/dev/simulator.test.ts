import { expect, it } from 'vitest';
import { seedWorkers } from '../../dev/seed/seed_workers.ts';
import { simulateWorkers } from '../../dev/simulator.ts';
import { getBody } from '../support/api_client.ts';
import { createScenario, getOrder, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();
const simulatedStaff = await seedWorkers(server.context);

async function simulateTwoMinutes() {
  for (let elapsedSeconds = 0; elapsedSeconds < 120; elapsedSeconds += 5) {
    server.clock.advanceSeconds(5);
    await simulateWorkers(server.context);
  }
}

it('delivers an order at one of its venues within two minutes', async () => {
  const scenario = await createScenario(server);
  const admin = await createUser(server, { roles: ['admin'] });
  await getBody(admin.put(`/venues/${scenario.venue.id}/staff/${simulatedStaff.id}`));
  const order = await placeOrder(scenario);
  await simulateTwoMinutes();
  expect((await getOrder(scenario.customer, order)).status).toBe('delivered');
});

it('leaves the orders of other venues alone', async () => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  await simulateTwoMinutes();
  expect((await getOrder(scenario.customer, order)).status).toBe('placed');
});
