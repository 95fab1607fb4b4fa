import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, getOrder, placeOrder, requestStatus } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

it.each([[[]], [['staff']], [['courier']], [['admin']]])(
  'hides an order from an unrelated user with roles %j',
  async (roles) => {
    const order = await placeOrder(await createScenario(server));
    const stranger = await createUser(server, { roles });
    expect((await stranger.get(`/orders/${order.id}`)).status).toBe(404);
  },
);

it('does not let another customer cancel an order', async () => {
  const order = await placeOrder(await createScenario(server));
  const stranger = await createUser(server);
  expect((await stranger.post(`/orders/${order.id}/cancel`)).status).toBe(404);
});

it('does not let the staff of another venue accept an order', async () => {
  const order = await placeOrder(await createScenario(server));
  const { staff } = await createScenario(server);
  expect((await requestStatus(staff, order, 'accepted')).status).toBe(404);
});

it('shows staff the phone and that the address is approximate, but not the address', async () => {
  const scenario = await createScenario(server, { address: { isApproximate: true } });
  const order = await getOrder(scenario.staff, await placeOrder(scenario));
  expect(order).toMatchObject({ customerPhone: '+15035550142', isAddressApproximate: true, address: null });
});

it('shows the courier phone and address during the delivery', async () => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  const courier = await advanceOrder(scenario, order, 'on_the_way');
  expect(await getOrder(courier, order)).toMatchObject({
    customerPhone: '+15035550142',
    address: { line: '7 Elm Road' },
  });
});

it('hides phone and address from the courier after the delivery', async () => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  const courier = await advanceOrder(scenario, order, 'delivered');
  expect(await getOrder(courier, order)).toMatchObject({ customerPhone: null, address: null });
});

it("hides the courier's position from staff", async () => {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario);
  const courier = await advanceOrder(scenario, order, 'on_the_way');
  await getBody(courier.put('/me/courier-position', { lat: 51.5, lng: 0 }));
  expect(await getOrder(scenario.staff, order)).toMatchObject({ courierLat: null, courierLng: null });
});
