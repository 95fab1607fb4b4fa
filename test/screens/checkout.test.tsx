import { screen } from '@testing-library/react-native';
import { createScenario, creditWallet } from '../support/api_fixtures';
import { openApp, pressControl, server, setConnected, typeText } from '../support/app_harness';
import { openCheckout } from '../support/checkout_actions';

async function submitOrder({ customer }, total = '$10.00') {
  await pressControl(`Place order, ${total}`);
  await screen.findByText('Receipt');
  return (await customer.api.get('/orders')).items[0];
}

it('shows the cashback to earn', async () => {
  await openCheckout(await createScenario(server.url));
  expect(await screen.findByText("You'll earn $0.10 cashback")).toBeOnTheScreen();
});

it('drops the delivery fee for pickup', async () => {
  const scenario = await createScenario(server.url, { venue: { deliveryFee: 250 } });
  await openCheckout(scenario);
  await pressControl('Pickup', 'radio');
  expect(await submitOrder(scenario)).toMatchObject({ mode: 'pickup', total: 1000 });
});

it('sends the notes with the order', async () => {
  const scenario = await createScenario(server.url);
  await openCheckout(scenario);
  await pressControl(/^Notes/);
  await typeText('For the kitchen', 'No basil');
  await typeText('For the courier', 'Ring twice');
  await pressControl('Done');
  expect(await submitOrder(scenario)).toMatchObject({ kitchenNote: 'No basil', courierNote: 'Ring twice' });
});

it('pays from the wallet', async () => {
  const scenario = await createScenario(server.url);
  await creditWallet(server.url, scenario.customer, 1500);
  await openCheckout(scenario);
  await pressControl(/^Wallet/, 'radio');
  expect(await submitOrder(scenario)).toMatchObject({ paymentMethod: 'wallet', walletUsed: 1000 });
});

it("schedules a slot in the venue's time", async () => {
  const openingHours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '18:00', close: '18:15' }));
  const scenario = await createScenario(server.url, { venue: { openingHours, timeZone: 'Asia/Tokyo' } });
  await openCheckout(scenario);
  await pressControl(/^When/);
  await pressControl('18:00', 'radio');
  expect((await submitOrder(scenario)).scheduledFor).toMatch(/T09:00:00/);
});

it('says how much is missing below the minimum', async () => {
  await openCheckout(await createScenario(server.url, { venue: { minOrder: 1500 } }));
  expect(await screen.findByText('Add $5.00 more to reach the $15.00 minimum.')).toBeOnTheScreen();
});

it('names the new total when a price changed', async () => {
  const scenario = await createScenario(server.url);
  await openCheckout(scenario);
  await screen.findByText("You'll earn $0.10 cashback");
  await scenario.staff.api.patch(`/menu-items/${scenario.item.id}`, { price: 1200 });
  await pressControl('Place order, $10.00');
  expect(await screen.findByText('Prices have changed. Your total is now $12.00.')).toBeOnTheScreen();
});

it('says that the device is offline', async () => {
  await openCheckout(await createScenario(server.url));
  await screen.findByText("You'll earn $0.10 cashback");
  setConnected(false);
  await pressControl(/^Place order/);
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

it('keeps the cart across a restart', async () => {
  await openCheckout(await createScenario(server.url));
  await openApp();
  expect(await screen.findByRole('button', { name: 'View cart · 1 item, $10.00' })).toBeOnTheScreen();
});
