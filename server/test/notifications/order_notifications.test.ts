import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createCourier, createScenario, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';

const server = await startTestServer();

function listPushTitles(user, kind) {
  const pushes = server.context.pushSender.listPushesTo(user.id);
  return pushes.filter(({ data }) => data.kind === kind).map(({ title }) => title);
}

it('pushes each status to the customer once', async () => {
  const scenario = await createScenario(server);
  await advanceOrder(scenario, await placeOrder(scenario), 'delivered');
  expect(listPushTitles(scenario.customer, 'order')).toEqual([
    'Order accepted',
    'Being prepared',
    'Packed and ready',
    'On its way',
    'Delivered',
  ]);
});

it('pushes a new order to the staff', async () => {
  const scenario = await createScenario(server);
  await placeOrder(scenario);
  expect(listPushTitles(scenario.staff, 'staff_order')).toEqual(['New order at Test Kitchen']);
});

it('pushes a scheduled order to the staff only when it is released', async () => {
  const scenario = await createScenario(server);
  await placeOrder(scenario, { scheduledFor: '2027-03-01T14:00:00Z' });
  expect(listPushTitles(scenario.staff, 'staff_order')).toEqual([]);
  await server.advanceMinutes(75);
  expect(listPushTitles(scenario.staff, 'staff_order')).toEqual(['New order at Test Kitchen']);
});

it('pushes an accepted delivery to a nearby courier once', async () => {
  const scenario = await createScenario(server);
  const courier = await createCourier(server, scenario.venue);
  await advanceOrder(scenario, await placeOrder(scenario), 'ready');
  expect(listPushTitles(courier, 'courier_job')).toEqual(['New delivery nearby']);
});

it('links the notification to the order', async () => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  await advanceOrder(scenario, order, 'accepted');
  expect((await getBody(scenario.customer.get('/notifications'))).items).toMatchObject([
    { path: `/orders/${order.id}` },
  ]);
});
