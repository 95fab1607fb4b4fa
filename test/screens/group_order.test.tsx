import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, pressControl, server } from '../support/app_harness';
import { addGroupDish, createGroupScenario, startGroupOrder } from '../support/payment_fixtures';

async function createCartWithGracesDish() {
  const scenario = await createGroupScenario(server.url);
  const groupOrder = await startGroupOrder(scenario);
  await addGroupDish(scenario.grace, groupOrder, scenario.item);
  return { ...scenario, path: `/group-orders/${groupOrder.id}` };
}

async function checkOutAsHost({ customer, path }) {
  await openApp(customer, path);
  await pressControl('Lock and check out, $10.00');
  await pressControl('Check out anyway');
}

it('starts from a venue, with chosen friends', async () => {
  const { customer, venue } = await createGroupScenario(server.url);
  await openApp(customer, `/venues/${venue.id}`);
  await pressControl('Order together');
  await pressControl('Alan Turing', 'checkbox');
  await pressControl('Start group order');
  expect(await screen.findByRole('button', { name: 'Group cart' })).toBeOnTheScreen();
});

it("puts a dish in the group's cart and not in the user's own", async () => {
  const { alan, path } = await createCartWithGracesDish();
  const store = await openApp(alan, `${path}/menu`);
  await pressControl('Add Margherita');
  await screen.findByRole('button', { name: "I'm ready · $10.00" });
  expect(store.getState().cart.lines).toEqual([]);
});

it('lets a member change their own line', async () => {
  const { grace, path } = await createCartWithGracesDish();
  await openApp(grace, path);
  await pressControl('Increase Margherita');
  expect(await screen.findByText('2 people · $20.00')).toBeOnTheScreen();
});

it("offers no stepper for another member's line", async () => {
  const { customer, path } = await createCartWithGracesDish();
  await openApp(customer, path);
  await screen.findByText('Margherita');
  expect(screen.queryByRole('button', { name: 'Increase Margherita' })).toBeNull();
});

it('lets the host pay for everyone', async () => {
  await checkOutAsHost(await createCartWithGracesDish());
  fireEvent(await screen.findByLabelText("I'll pay for everyone"), 'valueChange', true);
  await pressControl('Place order, $10.00');
  expect(await screen.findByText('Waiting for Test Kitchen to accept.')).toBeOnTheScreen();
});

it('lets the host unlock the cart from checkout', async () => {
  await checkOutAsHost(await createCartWithGracesDish());
  await pressControl('Unlock cart');
  expect(await screen.findByText('Open for dishes')).toBeOnTheScreen();
});

it('leads back to the open cart when the split fails', async () => {
  const scenario = await createCartWithGracesDish();
  await checkOutAsHost(scenario);
  await pressControl('Ask friends to pay');
  await screen.findByText('1 of 2 paid');
  await scenario.grace.api.post(`/splits/${(await scenario.grace.api.get(scenario.path)).order.id}/decline`);
  await pressControl('Back to the group cart');
  expect(await screen.findByText('Not paid, so open again')).toBeOnTheScreen();
});
