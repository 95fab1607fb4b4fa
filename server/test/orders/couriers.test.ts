import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createCourier, createScenario, getOrder, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';
import { movePosition } from '../support/venue_factories.ts';

const server = await startTestServer();

async function createAcceptedOrder(scenario, fields) {
  const order = await placeOrder(scenario, fields);
  await advanceOrder(scenario, order, 'accepted');
  return order;
}

function getJobs(courier) {
  return getBody(courier.get('/me/courier-jobs'));
}

describe('offers', () => {
  it('show an accepted delivery with the cash to collect', async () => {
    const scenario = await createScenario(server);
    const order = await createAcceptedOrder(scenario);
    const courier = await createCourier(server, movePosition(scenario.venue, 9_900));
    expect((await getJobs(courier)).offers).toMatchObject([
      { orderId: order.id, cashDue: 1000, deliveryDistanceMeters: 900 },
    ]);
  });

  it('end at 10 km', async () => {
    const scenario = await createScenario(server);
    await createAcceptedOrder(scenario);
    expect((await getJobs(await createCourier(server, movePosition(scenario.venue, 10_100)))).offers).toEqual([]);
  });

  it('leave out pickup orders', async () => {
    const scenario = await createScenario(server);
    await createAcceptedOrder(scenario, { mode: 'pickup' });
    expect((await getJobs(await createCourier(server, scenario.venue))).offers).toEqual([]);
  });

  it('are announced to nearby couriers', async () => {
    const scenario = await createScenario(server);
    const socket = await (await createCourier(server, scenario.venue)).openSocket();
    await createAcceptedOrder(scenario);
    expect(await socket.waitForFrame('courier.jobs')).toEqual({});
  });
});

describe('taking a job', () => {
  it('succeeds for exactly one of five concurrent couriers', async () => {
    const scenario = await createScenario(server);
    const order = await createAcceptedOrder(scenario);
    const couriers = await Promise.all(Array.from({ length: 5 }, () => createCourier(server, scenario.venue)));
    const responses = await Promise.all(couriers.map((courier) => courier.post(`/orders/${order.id}/assign`)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it('stops at two jobs, even concurrently', async () => {
    const scenario = await createScenario(server);
    const orders = await Promise.all(Array.from({ length: 4 }, () => createAcceptedOrder(scenario)));
    const courier = await createCourier(server, scenario.venue);
    await Promise.all(orders.map((order) => courier.post(`/orders/${order.id}/assign`)));
    expect((await getJobs(courier)).assignedOrders).toHaveLength(2);
  });

  it('is refused off duty', async () => {
    const order = await createAcceptedOrder(await createScenario(server));
    const courier = await createUser(server, { roles: ['courier'] });
    expect((await courier.post(`/orders/${order.id}/assign`)).body.code).toBe('courier_off_duty');
  });
});

describe('releasing a job', () => {
  it('offers it again', async () => {
    const scenario = await createScenario(server);
    const order = await createAcceptedOrder(scenario);
    const courier = await createCourier(server, scenario.venue);
    await getBody(courier.post(`/orders/${order.id}/assign`));
    await getBody(courier.post(`/orders/${order.id}/release`));
    expect(await getJobs(courier)).toMatchObject({ assignedOrders: [], offers: [{ orderId: order.id }] });
  });

  it('is refused after collecting it', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    const courier = await advanceOrder(scenario, order, 'on_the_way');
    expect((await courier.post(`/orders/${order.id}/release`)).body.code).toBe('invalid_transition');
  });
});

describe('a position report', () => {
  it('reaches the customer with a new ETA while the order is on the way', async () => {
    const scenario = await createScenario(server);
    const order = await placeOrder(scenario);
    const courier = await advanceOrder(scenario, order, 'on_the_way');
    const socket = await scenario.customer.openSocket();
    const position = movePosition(scenario.venue, 700);
    await getBody(courier.put('/me/courier-position', position));
    expect(await socket.waitForFrame('courier.pos')).toEqual({
      orderId: order.id,
      ...position,
      etaAt: '2027-03-01T12:01:00.000Z',
    });
  });

  it('is hidden from the customer before the order is collected', async () => {
    const scenario = await createScenario(server);
    const order = await createAcceptedOrder(scenario);
    const courier = await createCourier(server, scenario.venue);
    await getBody(courier.post(`/orders/${order.id}/assign`));
    await getBody(courier.put('/me/courier-position', movePosition(scenario.venue, 100)));
    expect((await getOrder(scenario.customer, order)).courierLat).toBeNull();
  });

  it('does not put a courier on duty', async () => {
    const courier = await createUser(server, { roles: ['courier'] });
    expect(await getBody(courier.put('/me/courier-position', { lat: 1, lng: 1 }))).toEqual({ isOnDuty: false });
  });
});
