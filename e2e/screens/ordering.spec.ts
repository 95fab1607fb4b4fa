import {
  createScenario,
  createUser,
  dispatchOrder,
  placeOrder,
  prepareOrder,
  setStatuses,
  signIn,
} from '../../test/support/api_fixtures';
import { seededTest as test } from '../support/fixtures';
import { getButton, submitOrder } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

/** The seeded customer at the pizzeria that the seeded staff account runs. */
async function loadSeededScenario(serverUrl, customerName = 'customer') {
  const [customer, staff] = await Promise.all([signIn(serverUrl, customerName), signIn(serverUrl, 'staff')]);
  const { id } = (await staff.api.get('/me/venues')).items.find(({ name }) => name === 'Forno Marchetti');
  const item = (await staff.api.get(`/venues/${id}/menu`)).items.find(({ options }) => options.length === 0);
  const [address] = (await customer.api.get('/addresses')).items;
  return { serverUrl, customer, staff, venue: await staff.api.get(`/venues/${id}`), item, address };
}

async function scrollDown(page, distance) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test('browsing', async ({ openApp }) => {
  const page = await openApp({ accountName: 'customer' });
  await captureScreen(page, 'home');
  await getButton(page, 'Sort and filter').click();
  await captureScreen(page, 'home_filter');
  await page.keyboard.press('Escape');
  await scrollDown(page, 900);
  await captureScreen(page, 'home_scrolled');

  await page.goto('/search');
  await captureScreen(page, 'search');
  await page.getByRole('searchbox').fill('chicken');
  await captureScreen(page, 'search_places');
  await page.getByRole('tab', { name: 'Dishes' }).click();
  await captureScreen(page, 'search_dishes');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen(page, 'search_empty');

  await page.goto('/');
  await page.getByRole('radio', { name: 'Grocery' }).click();
  await getButton(page, /^Greenhouse Market,/).click();
  await getButton(page, 'Add Bananas').click();
  await scrollDown(page, 520);
  await captureScreen(page, 'venue_grocery');
});

test('ordering', async ({ serverUrl, openApp }) => {
  const scenario = await loadSeededScenario(serverUrl);
  const { venue, address } = scenario;
  const page = await openApp(scenario.customer, `/venues/${venue.id}`);
  await captureScreen(page, 'venue');
  await getButton(page, 'Add Margherita pizza').click();
  await page.getByRole('radio', { name: /^14 inch/ }).click();
  await captureScreen(page, 'venue_item');
  await getButton(page, /^Add to cart/).click();
  await scrollDown(page, 900);
  await getButton(page, 'Add Pesto farfalle').click();
  await captureScreen(page, 'venue_scrolled');

  await getButton(page, /^View cart/).click();
  await captureScreen(page, 'checkout');
  await getButton(page, /^When/).click();
  await captureScreen(page, 'checkout_schedule');
  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: /^Cash/ }).click();

  const order = await submitOrder(page);
  await captureScreen(page, 'tracking_placed');
  const courier = await dispatchOrder(scenario, order);
  await courier.api.put('/me/courier-position', {
    lat: (venue.lat + address.lat) / 2,
    lng: (venue.lng + address.lng) / 2,
  });
  await captureScreen(page, 'tracking_on_the_way');
  await setStatuses(courier, order, ['delivered']);
  await captureScreen(page, 'tracking_delivered');

  await page.goto('/orders');
  await captureScreen(page, 'orders');
  await page.goto('/addresses');
  await captureScreen(page, 'addresses');
});

test('pickup, rejection and a closed venue', async ({ serverUrl, openApp }) => {
  const scenario = await createScenario(serverUrl);
  const { customer, staff, venue } = scenario;
  const pickupOrder = await placeOrder(scenario, { mode: 'pickup' });
  await prepareOrder(scenario, pickupOrder);
  const page = await openApp(customer, `/orders/${pickupOrder.id}`);
  await captureScreen(page, 'tracking_ready_for_pickup');
  const { id } = await placeOrder(scenario);
  await staff.api.post(`/orders/${id}/status`, { status: 'rejected', reason: 'Too busy right now' });
  await page.goto(`/orders/${id}`);
  await captureScreen(page, 'tracking_rejected');
  await staff.api.patch(`/venues/${venue.id}`, { isPaused: true });
  await page.goto(`/venues/${venue.id}`);
  await captureScreen(page, 'venue_closed');
  await page.goto('/');
  await captureScreen(page, 'home_empty');
});

test('staff and courier', async ({ serverUrl, openApp }) => {
  const scenario = await loadSeededScenario(serverUrl, 'friend');
  const { venue, staff } = scenario;
  await prepareOrder(scenario, await placeOrder(scenario, { courierNote: 'Ring twice' }));
  await setStatuses(staff, await placeOrder(scenario), ['accepted']);
  await placeOrder(scenario, { mode: 'pickup', kitchenNote: 'No parmesan, please' });
  await captureScreen(await openApp(staff, `/staff?venueId=${venue.id}`), 'staff_orders');

  const page = await openApp({ accountName: 'courier' }, '/courier', {
    permissions: ['geolocation'],
    geolocation: { latitude: venue.lat + 0.01, longitude: venue.lng },
  });
  await getButton(page, 'Go on duty').click();
  await captureScreen(page, 'courier_disclosure');
  await getButton(page, 'Share and go on duty').click();
  await captureScreen(page, 'courier_offers');
  await getButton(page, 'Take this delivery').first().click();
  await captureScreen(page, 'courier_delivery');
});

test('states', async ({ serverUrl, openApp }) => {
  const longName = 'The Extraordinarily Long-Named Neighbourhood Trattoria and Wine Bar';
  const { customer, venue } = await createScenario(serverUrl, {
    venue: { name: longName, minOrder: 250_000 },
    item: { name: `${longName} Special`, price: 123_450 },
  });
  const page = await openApp(customer, `/venues/${venue.id}`);
  await getButton(page, /^Add .* Special$/).click();
  await captureScreen(page, 'venue_long_content');
  await getButton(page, /^View cart/).click();
  await captureScreen(page, 'checkout_below_minimum');

  await page.route('**/venues?*', () => undefined);
  await page.goto('/');
  await captureScreen(page, 'home_loading');
  await page.route('**/venues?*', (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'home_error');
  await page.unrouteAll();
  await page.reload();
  await getButton(page, /^The Extraordinarily/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'home_offline');

  const emptyPage = await openApp(await createUser(serverUrl), '/orders');
  await captureScreen(emptyPage, 'orders_empty');
  await emptyPage.goto('/orders/missing');
  await captureScreen(emptyPage, 'order_not_found');
});
