import { screen, waitFor } from '@testing-library/react-native';
import { createScenario, createUser, creditWallet, deliverOrder, placeOrder } from '../support/api_fixtures';
import { openApp, pressControl, server, typeText } from '../support/app_harness';
import { createDirectChat, listMessages, sendText } from '../support/chat_fixtures';

async function openAsAgent(path) {
  await openApp(await createUser(server.url, { name: 'Ines Agent', roles: ['agent'] }), path);
}

async function openRefundSheet() {
  const scenario = await createScenario(server.url);
  const order = await placeOrder(scenario);
  await deliverOrder(scenario, order);
  await openAsAgent(`/agent/orders/${order.id}`);
  await pressControl('Refund Ada Lovelace');
}

it('keeps a customer out of agent mode', async () => {
  await openApp(await createUser(server.url), '/agent');
  expect(await screen.findByText("This area isn't open to your account")).toBeOnTheScreen();
});

it('opens a support chat from Profile', async () => {
  await openApp(await createUser(server.url), '/profile');
  await pressControl('Support');
  expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
});

it('shows a new ticket in the queue without a refresh', async () => {
  const customer = await createUser(server.url, { name: 'Quinn Queue' });
  await openAsAgent('/agent');
  const ticket = await customer.api.post('/support-tickets');
  await sendText(customer, { id: ticket.roomId }, 'Help');
  expect(await screen.findByRole('button', { name: /^Quinn Queue, new, Help/ })).toBeOnTheScreen();
});

it('takes, closes and reopens a ticket', async () => {
  const ticket = await (await createUser(server.url)).api.post('/support-tickets');
  await openAsAgent(`/agent/tickets/${ticket.id}`);
  await pressControl('Take ticket');
  await screen.findByText('Yours');
  await pressControl('Close ticket');
  await pressControl('Reopen');
  expect(await screen.findByText('Conversation reopened')).toBeOnTheScreen();
});

it('refunds part of an order, typed with a decimal comma', async () => {
  await openRefundSheet();
  await typeText('Amount', '4,50');
  await typeText('Reason', 'Cold');
  await pressControl('Issue refund, $4.50');
  expect(await screen.findByText('$4.50 refunded')).toBeOnTheScreen();
});

it('asks for the reason of a refund', async () => {
  await openRefundSheet();
  await pressControl('Full refund', 'radio');
  await pressControl('Issue refund, $10.00');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

it('cancels an order with a reason', async () => {
  const scenario = await createScenario(server.url);
  const order = await placeOrder(scenario);
  await openAsAgent(`/agent/orders/${order.id}`);
  await pressControl('Cancel order');
  await pressControl('The customer asked', 'radio');
  await pressControl('Cancel and refund');
  await waitFor(async () => expect((await scenario.customer.api.get(`/orders/${order.id}`)).status).toBe('cancelled'));
});

it('deducts from a wallet', async () => {
  const customer = await createUser(server.url);
  await creditWallet(server.url, customer, 500);
  await openAsAgent(`/agent/users/${customer.id}`);
  await pressControl('Adjust wallet');
  await pressControl('Deduct', 'radio');
  await typeText('Amount', '2');
  await typeText('Reason', 'Credited twice');
  await pressControl('Deduct from wallet, $2.00');
  expect(await screen.findByText('$3.00')).toBeOnTheScreen();
});

it('finds a user and suspends them', async () => {
  const customer = await createUser(server.url, { name: 'Zoë Search' });
  await openAsAgent('/agent/search');
  await typeText('Name, phone or order code', `@${customer.username}`);
  await pressControl(/^Zoë Search/);
  await pressControl('Suspend');
  await pressControl('Spam', 'radio');
  await pressControl('Suspend account');
  expect(await screen.findByText('This account is suspended.')).toBeOnTheScreen();
});

it('removes a message that a user reported from the chat', async () => {
  const { ada, grace, room, roomPath } = await createDirectChat(server.url);
  await sendText(grace, room, 'Free pizza, click here');
  await openApp(ada, roomPath);
  await pressControl('Grace Hopper: Free pizza, click here');
  await pressControl('Report');
  await pressControl('Spam or scam', 'radio');
  await pressControl('Send report');
  await screen.findByText(/^Thanks/);

  await openAsAgent('/agent/reports');
  await pressControl('Remove');
  await pressControl('Remove it');
  await screen.findByText('No open reports');
  expect(await listMessages(ada, room)).toMatchObject([{ isRemoved: true }]);
});
