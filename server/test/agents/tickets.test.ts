import { expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { advanceOrder, createScenario, placeOrder } from '../support/order_factories.ts';
import { listFrameTypes, listMessages, sendText } from '../support/room_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

async function createTicket() {
  const customer = await createUser(server);
  const agent = await createUser(server, { name: 'Ines', roles: ['agent'] });
  const ticket = await getBody(customer.post('/support-tickets'));
  return { customer, agent, ticket, room: { id: ticket.roomId }, path: `/support-tickets/${ticket.id}` };
}

async function listOrderTickets(order) {
  const agent = await createUser(server, { roles: ['agent'] });
  const { items } = await getBody(agent.get('/support-tickets', { limit: 100 }));
  return items.filter(({ orderId }) => orderId === order.id);
}

async function createOrderInStatus(status, fields) {
  const scenario = await createScenario(server);
  const order = await placeOrder(scenario, fields);
  await advanceOrder(scenario, order, status);
  return { ...scenario, order };
}

it('opens one ticket for concurrent requests about an order', async () => {
  const { customer, order } = await createOrderInStatus('accepted');
  await Promise.all([1, 2].map(() => getBody(customer.post('/support-tickets', { orderId: order.id }))));
  expect(await listOrderTickets(order)).toMatchObject([{ status: 'open', order: { venueName: 'Test Kitchen' } }]);
});

it("refuses a ticket about someone else's order", async () => {
  const { order } = await createOrderInStatus('accepted');
  expect((await (await createUser(server)).post('/support-tickets', { orderId: order.id })).status).toBe(404);
});

it('tells an agent when a customer writes', async () => {
  const { customer, agent, ticket, room } = await createTicket();
  const socket = await agent.openSocket();
  await sendText(customer, room, 'Help');
  expect(await socket.waitForFrame('ticket.changed')).toEqual({ roomId: room.id });
  expect(server.context.pushSender.listPushesTo(agent.id)).toMatchObject([
    { data: { path: `/agent/tickets/${ticket.id}` } },
  ]);
});

it('assigns the ticket to the first agent who replies', async () => {
  const { agent, room, path } = await createTicket();
  await sendText(agent, room, 'Hello');
  await sendText(await createUser(server, { roles: ['agent'] }), room, 'Me too');
  expect((await getBody(agent.get(path))).agentId).toBe(agent.id);
});

it("lists a taken ticket in the agent's own queue", async () => {
  const { agent, ticket, path } = await createTicket();
  await getBody(agent.post(`${path}/assign`));
  expect((await getBody(agent.get('/support-tickets', { queue: 'mine' }))).items).toMatchObject([{ id: ticket.id }]);
});

it('shows the customer when the ticket is closed and reopened', async () => {
  const { customer, agent, room, path } = await createTicket();
  for (const action of ['close', 'close', 'reopen']) await getBody(agent.post(`${path}/${action}`));
  expect(await listMessages(customer, room)).toMatchObject([
    { notice: 'ticket_reopened' },
    { notice: 'ticket_closed' },
  ]);
});

it('returns a closed ticket to the queue when the customer writes', async () => {
  const { customer, agent, room, path } = await createTicket();
  for (const action of ['assign', 'close']) await getBody(agent.post(`${path}/${action}`));
  await sendText(customer, room, 'One more thing');
  expect(await getBody(agent.get(path))).toMatchObject({ status: 'open', agentId: null });
});

it("keeps support rooms out of an agent's own chats", async () => {
  const { agent, room } = await createTicket();
  await sendText(agent, room, 'Hello');
  expect((await getBody(agent.get('/rooms'))).items).toEqual([]);
});

it('shows a former agent nothing more of the conversation', async () => {
  const { customer, agent, room } = await createTicket();
  await sendText(agent, room, 'Hello');
  await getBody((await createUser(server, { roles: ['admin'] })).put(`/users/${agent.id}/roles`, { roles: [] }));
  const socket = await agent.openSocket();
  await sendText(customer, room, 'My address is');
  expect(await listFrameTypes(socket)).toEqual(['heartbeat']);
  expect((await agent.get(`/rooms/${room.id}/messages`)).status).toBe(404);
});

it.each([
  [14, 0],
  [15, 1],
])('after %i minutes ready without a courier, an order has %i tickets', async (minutes, ticketCount) => {
  const { order } = await createOrderInStatus('ready');
  await server.advanceMinutes(minutes);
  expect(await listOrderTickets(order)).toHaveLength(ticketCount);
});

it.each([
  [79, 0],
  [80, 1],
])('%i minutes after a 20-minute ETA was given, an unfinished order has %i tickets', async (minutes, ticketCount) => {
  const { order } = await createOrderInStatus('preparing', { mode: 'pickup' });
  await server.advanceMinutes(minutes);
  expect(await listOrderTickets(order)).toHaveLength(ticketCount);
});

it('does not reopen a closed ticket for the same delay', async () => {
  const { order } = await createOrderInStatus('ready');
  await server.advanceMinutes(15);
  const [ticket] = await listOrderTickets(order);
  await getBody((await createUser(server, { roles: ['agent'] })).post(`/support-tickets/${ticket.id}/close`));
  await server.advanceMinutes(15);
  expect(await listOrderTickets(order)).toEqual([]);
});
