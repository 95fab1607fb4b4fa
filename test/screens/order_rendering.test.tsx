import { fireEvent, screen } from '@testing-library/react-native';
import { serverEventReceived } from '@/store/connection_slice';
import { createScenario, dispatchOrder, placeOrder } from '../support/api_fixtures';
import { openApp, server } from '../support/app_harness';
import { listRenderedIds } from '../support/render_profiler';
import { createMultipartRequest } from '../support/social_fixtures';

function mockProfileComponent(...profileArguments) {
  return jest.requireActual('../support/render_profiler').profileComponent(...profileArguments);
}

jest.mock('@/screens/venue/product_tile', () =>
  mockProfileComponent('@/screens/venue/product_tile', 'ProductTile', ({ item }) => item.name),
);
jest.mock('@/screens/venue/venue_overview', () =>
  mockProfileComponent('@/screens/venue/venue_overview', 'VenueOverview'),
);
jest.mock('@/screens/tracking/tracking_cover', () =>
  mockProfileComponent('@/screens/tracking/tracking_cover', 'TrackingCover'),
);
jest.mock('@/screens/tracking/order_headline', () =>
  mockProfileComponent('@/screens/tracking/order_headline', 'OrderHeadline'),
);
jest.mock('@/components/orders/order_receipt', () =>
  mockProfileComponent('@/components/orders/order_receipt', 'OrderReceipt'),
);

it('re-renders only the added product in a shop of 5,000 items', async () => {
  const { staff, customer, venue } = await createScenario(server.url, { venue: { type: 'grocery' } });
  const rows = Array.from({ length: 5_000 }, (_, index) => `Mains,Item ${index},2.50`);
  const menuFile = Buffer.from(['category,name,price', ...rows].join('\n'));
  await staff.api.request({ url: `/venues/${venue.id}/menu-imports`, ...createMultipartRequest(menuFile) });
  const store = await openApp(customer, `/venues/${venue.id}`);
  fireEvent.press(await screen.findByLabelText('Add Item 0'));
  await screen.findByText(/^View cart/);
  const addItem = (name) => fireEvent.press(screen.getByLabelText(`Add ${name}`));

  expect(listRenderedIds(store, addItem, ['Item 1', 'Item 2'])).toEqual(['Item 2']);
});

it('re-renders only the map and the ETA for a courier position', async () => {
  const scenario = await createScenario(server.url);
  const order = await placeOrder(scenario);
  await dispatchOrder(scenario, order);
  const store = await openApp(scenario.customer, `/orders/${order.id}`);
  await screen.findByText('Your order is on its way to you.');
  const receivePosition = (lat) =>
    store.dispatch(
      serverEventReceived({ type: 'courier.pos', data: { orderId: order.id, lat, lng: 10, etaAt: order.etaAt } }),
    );

  expect(listRenderedIds(store, receivePosition, [40, 40.001])).toEqual(['OrderHeadline', 'TrackingCover']);
});
