import { createScenario, createUser, deliverOrder, placeOrder } from '../../test/support/api_fixtures';
import { expect, test } from '../support/fixtures';
import { getButton, getText, openCheckoutWithItem, submitOrder } from '../support/page_actions';

test('acceptance check 1: a first delivered order of 1000 earns 10 and counts as 1', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  const page = await openApp(scenario.customer);
  await openCheckoutWithItem(page);
  await deliverOrder(scenario, await submitOrder(page));

  await page.goto('/wallet');
  await expect(getText(page, '+$0.10')).toBeVisible();
  await expect(getText(page, '1 of 20 orders to Gold')).toBeVisible();
});

test('acceptance check 2: the twentieth order reaches Gold, and the next earns 20', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  for (let orderCount = 0; orderCount < 19; orderCount += 1) await deliverOrder(scenario, await placeOrder(scenario));
  const page = await openApp(scenario.customer, '/wallet');
  await expect(getText(page, 'Silver · 1% cashback')).toBeVisible();

  await deliverOrder(scenario, await placeOrder(scenario));
  await expect(getText(page, 'Gold · 2% cashback')).toBeVisible();

  await deliverOrder(scenario, await placeOrder(scenario));
  await expect(getText(page, '+$0.20')).toBeVisible();
});

test('acceptance check 5: a time 10 minutes ahead is refused with the 30-minute minimum', async ({
  serverUrl,
  openApp,
}) => {
  const { customer } = await createScenario(serverUrl);
  const { now } = await customer.api.get('/config');
  const secondsUntilNoon = (86_400 + 43_200 - ((Date.parse(now) / 1000) % 86_400)) % 86_400;
  await customer.api.post('/dev/clock', { advanceSeconds: secondsUntilNoon });
  const page = await openApp(customer);
  await openCheckoutWithItem(page);

  await getButton(page, /^When/).click();
  await page.getByLabel('Or type an exact time').fill('12:10 pm');
  await getButton(page, /^Schedule for/).click();

  await expect(getText(page, 'Choose a time at least 30 minutes from now.')).toBeVisible();
  await expect(getButton(page, /^Place order/)).toBeDisabled();
});

test('acceptance check 12: placing an order offline says so and keeps the cart', async ({ serverUrl, openApp }) => {
  const { customer } = await createScenario(serverUrl);
  const page = await openApp(customer);
  await openCheckoutWithItem(page);

  await page.context().setOffline(true);
  await getButton(page, /^Place order/).click();

  await expect(getText(page, /You're offline/)).toBeVisible();
  await expect(getText(page, 'Margherita')).toBeVisible();
  expect((await customer.api.get('/orders')).items).toEqual([]);
});

test('a customer watches staff and a courier take an order to the door', async ({ serverUrl, openApp }) => {
  const { customer, staff, venue, address } = await createScenario(serverUrl);
  const courier = await createUser(serverUrl, { name: 'Cleo Courier', roles: ['courier'] });
  const customerPage = await openApp(customer);
  const staffPage = await openApp(staff, '/profile');
  const courierPage = await openApp(courier, '/courier', {
    permissions: ['geolocation'],
    geolocation: { latitude: venue.lat, longitude: venue.lng },
  });
  await getButton(staffPage, /^Staff mode/).click();
  await getButton(courierPage, 'Go on duty').click();
  await getButton(courierPage, 'Share and go on duty').click();

  await openCheckoutWithItem(customerPage);
  await submitOrder(customerPage);

  await getButton(staffPage, 'Accept').click();
  await getButton(staffPage, /^Accept order/).click();
  await expect(getText(customerPage, 'Test Kitchen has accepted your order.')).toBeVisible();
  await getButton(staffPage, 'Start preparing').click();
  await getButton(staffPage, 'Mark ready').click();

  await getButton(courierPage, 'Take this delivery').click();
  await expect(getText(courierPage, 'Collect $10.00 in cash')).toBeVisible();
  await getButton(courierPage, "I've collected it").click();
  await expect(getText(customerPage, 'Cleo is 0.6 mi away')).toBeVisible();
  await courierPage.context().setGeolocation({ latitude: address.lat - 0.003, longitude: address.lng });
  await expect(getText(customerPage, 'Cleo is 0.2 mi away')).toBeVisible();
  await getButton(courierPage, 'Mark delivered').click();

  await expect(getText(customerPage, '$0.10 cashback added to your wallet')).toBeVisible();
});

test('a past order is placed again in two taps from Home', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  await deliverOrder(scenario, await placeOrder(scenario));
  const page = await openApp(scenario.customer);

  await getButton(page, 'Order again from Test Kitchen').click();
  await submitOrder(page);

  expect((await scenario.customer.api.get('/orders')).items).toHaveLength(2);
});

test('retrying after a lost answer places one order', async ({ serverUrl, openApp }) => {
  const { customer } = await createScenario(serverUrl);
  const page = await openApp(customer);
  await openCheckoutWithItem(page);
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await getButton(page, /^Place order/).click();
  await expect(getText(page, /We can't reach Tuckin/)).toBeVisible();
  await submitOrder(page);

  expect((await customer.api.get('/orders')).items).toHaveLength(1);
});

test('the cart survives a reload', async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer);
  await openCheckoutWithItem(page);
  await page.reload();
  await expect(getButton(page, 'Place order, $10.00')).toBeEnabled();
});

test('tracking catches up on what happened while offline', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  const order = await placeOrder(scenario);
  const page = await openApp(scenario.customer, `/orders/${order.id}`);
  await expect(getText(page, 'Waiting for Test Kitchen to accept.')).toBeVisible();

  await page.context().setOffline(true);
  await deliverOrder(scenario, order);
  await page.context().setOffline(false);

  await expect(getText(page, 'Tuck in and enjoy!')).toBeVisible();
});

test("Home's filter stays open when the number of columns changes", async ({ serverUrl, openApp }) => {
  const page = await openApp((await createScenario(serverUrl)).customer);
  await getText(page, 'Test Kitchen').waitFor();
  await getButton(page, 'Sort and filter').click();
  await page.setViewportSize({ width: 1280, height: 844 });
  await getText(page, 'Search places and dishes').waitFor();
  await expect(page.getByRole('dialog', { name: 'Sort and filter' })).toBeVisible();
});
