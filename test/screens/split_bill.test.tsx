import { screen } from '@testing-library/react-native';
import { placeOrder } from '../support/api_fixtures';
import { openApp, pressControl, server } from '../support/app_harness';
import { openCheckout } from '../support/checkout_actions';
import { createSplitScenario, startEqualSplit } from '../support/payment_fixtures';

async function splitWithGrace() {
  await openCheckout(await createSplitScenario(server.url));
  await pressControl(/^Split bill/);
  await pressControl('Grace Hopper', 'checkbox');
  await pressControl('Done');
}

it('shows each amount before paying', async () => {
  await splitWithGrace();
  expect(await screen.findAllByText('$5.00')).toHaveLength(2);
});

it('gives an assigned dish to its person', async () => {
  await splitWithGrace();
  await pressControl('By item', 'radio');
  await pressControl('Margherita: Grace', 'checkbox');
  await pressControl('Continue to checkout');
  expect(await screen.findByRole('button', { name: 'Ask friends to pay' })).toBeOnTheScreen();
});

it('offers no cash', async () => {
  await splitWithGrace();
  await pressControl('Continue to checkout');
  await screen.findByRole('radio', { name: 'Card', checked: true });
  expect(screen.queryByRole('radio', { name: 'Cash' })).toBeNull();
});

it('lets a friend pay from the card on Home', async () => {
  const scenario = await createSplitScenario(server.url);
  await startEqualSplit(scenario);
  await openApp(scenario.grace);
  await pressControl('Ada asks you to pay $3.33');
  await pressControl('Pay your share, $3.33');
  await pressControl('Pay now, $3.33');
  expect(await screen.findByText('2 of 3 paid')).toBeOnTheScreen();
});

it('shows a friend what they pay for', async () => {
  const scenario = await createSplitScenario(server.url, { venue: { deliveryFee: 200 } });
  const split = { type: 'by_item', friendIds: [scenario.grace.id] };
  const order = await placeOrder(scenario, { paymentMethod: 'wallet', split });
  await openApp(scenario.grace, `/orders/${order.id}`);
  expect(await screen.findByText('Margherita, shared by 2')).toBeOnTheScreen();
  expect(screen.getByText('Your part of the delivery fee')).toBeOnTheScreen();
});

it('restores the cart and its split in one tap after a decline', async () => {
  const scenario = await createSplitScenario(server.url);
  const order = await startEqualSplit(scenario);
  await scenario.alan.api.post(`/splits/${order.id}/decline`);
  await openApp(scenario.customer, `/orders/${order.id}`);
  await pressControl('Restore cart');
  expect(await screen.findByRole('button', { name: 'Pay your share, $3.34' })).toBeOnTheScreen();
});
