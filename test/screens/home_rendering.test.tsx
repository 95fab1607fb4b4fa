import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { linesAdded } from '@/store/cart_slice';
import { toOrderLine } from '@/utils/menu_selection';
import { createScenario, signIn } from '../support/api_fixtures';
import { openApp, server } from '../support/app_harness';
import { listRenderedIds } from '../support/render_profiler';

function mockProfileComponent(...profileArguments) {
  return jest.requireActual('../support/render_profiler').profileComponent(...profileArguments);
}

jest.mock('@/components/venues/venue_list', () => mockProfileComponent('@/components/venues/venue_list', 'VenueList'));
jest.mock('@/components/cart/cart_button', () => mockProfileComponent('@/components/cart/cart_button', 'CartButton'));

const VENUE_COUNT = 1_000;
const PAGING_TIMEOUT_MS = 90_000;

/** A press that coincides with a background refetch loads nothing, so this presses whenever the button shows. */
function loadEveryPage() {
  return waitFor(
    () => {
      const moreButton = screen.queryByLabelText('Show more');
      if (moreButton) fireEvent.press(moreButton);
      expect(screen.UNSAFE_getByProps({ masonry: true }).props.data.length).toBe(VENUE_COUNT);
    },
    { timeout: PAGING_TIMEOUT_MS },
  );
}

/** Opens Home among 1,000 venues, with every page loaded. */
async function openFullHome() {
  const scenario = await createScenario(server.url);
  const admin = await signIn(server.url, 'admin');
  const { venue } = scenario;
  for (let index = 1; index < VENUE_COUNT; index += 1) {
    await admin.api.post('/venues', { ...venue, name: `Kitchen ${index}`, lat: venue.lat - index / 1e5 });
  }
  const store = await openApp(scenario.customer);
  await loadEveryPage();
  return { ...scenario, store };
}

it('mounts fewer than 50 of 1,000 venue cards', async () => {
  await openFullHome();
  expect(screen.getAllByLabelText(/to favourites$/).length).toBeLessThan(50);
});

it('re-renders only the cart button of Home for an addition to the cart', async () => {
  const { store, venue, item } = await openFullHome();
  const addItem = (qty) => store.dispatch(linesAdded({ venue, lines: [toOrderLine(item, [], qty)] }));
  expect(listRenderedIds(store, addItem, [1, 2])).toEqual(['CartButton']);
});
