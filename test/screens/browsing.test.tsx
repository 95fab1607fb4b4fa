import { screen, waitFor } from '@testing-library/react-native';
import { createMenuItem, createScenario, createUser, createVenue } from '../support/api_fixtures';
import { openApp, pressControl, server, setDevicePosition, setFontScale, typeText } from '../support/app_harness';
import { uploadPhoto } from '../support/social_fixtures';
import { startTcpProxy } from '../support/tcp_proxy';

function createNeighbor({ venue }, fields) {
  return createVenue(server.url, { lat: venue.lat, lng: venue.lng, ...fields });
}

describe('a first address', () => {
  async function typeAddress() {
    const user = await createUser(server.url);
    await openApp(user);
    await pressControl('Add an address');
    await typeText('Street address', '7 Elm Road');
    await pressControl('Use my current location');
    return user;
  }

  it("takes the device's position and fills Home", async () => {
    setDevicePosition(await createVenue(server.url));
    await typeAddress();
    await pressControl('Save address');
    expect(await screen.findByText('Test Kitchen')).toBeOnTheScreen();
  });

  it('takes an approximate area when location is denied', async () => {
    const { lat, lng } = await createVenue(server.url, { areaName: 'Docks' });
    const user = await typeAddress();
    await screen.findByText(/can't use your location/);
    await pressControl('Choose an area');
    await pressControl(/^Docks/);
    await pressControl('Save address');
    await screen.findByText('Test Kitchen');
    expect((await user.api.get('/addresses')).items).toMatchObject([{ lat, lng, isApproximate: true }]);
  });
});

describe('Home', () => {
  it('switches to shops', async () => {
    const scenario = await createScenario(server.url);
    await createNeighbor(scenario, { name: 'Test Shop', type: 'grocery' });
    await openApp(scenario.customer);
    await pressControl('Grocery', 'radio');
    expect(await screen.findByText('Test Shop')).toBeOnTheScreen();
  });

  it('filters by cuisine', async () => {
    const scenario = await createScenario(server.url);
    await createNeighbor(scenario, { name: 'Test Wok', cuisines: ['Thai'] });
    await openApp(scenario.customer);
    await pressControl('Thai', 'checkbox');
    await screen.findByText('Test Wok');
    expect(screen.queryByText('Test Kitchen')).toBeNull();
  });

  it('offers closed places when none is open', async () => {
    await openApp((await createScenario(server.url, { venue: { openingHours: [] } })).customer);
    await pressControl('Show closed places');
    expect(await screen.findByText('Closed · 0.9 km')).toBeOnTheScreen();
  });

  it.each([
    [1, 2],
    [2, 1],
  ])('at a font scale of %d has %d columns', async (fontScale, columnCount) => {
    setFontScale(fontScale);
    await openApp((await createScenario(server.url)).customer);
    await screen.findByText('Test Kitchen');
    expect(screen.UNSAFE_getByProps({ masonry: true }).props.numColumns).toBe(columnCount);
  });

  it("loads a cover's thumbnail, and not its full size", async () => {
    const { customer, staff, venue } = await createScenario(server.url);
    const cover = await uploadPhoto(staff);
    await staff.api.patch(`/venues/${venue.id}`, { coverMediaId: cover.id });
    await openApp(customer);
    await screen.findByText('Test Kitchen');
    const imageSources = screen.UNSAFE_getAllByType('ExpoImage').map(({ props }) => props.source);
    expect(imageSources.filter((source) => String(source).includes(cover.id))).toEqual([
      `${server.url}/media/${cover.id}/thumbnail`,
    ]);
  });

  it('remembers a favourite', async () => {
    await openApp((await createScenario(server.url)).customer);
    await pressControl('Add Test Kitchen to favourites');
    await pressControl(/^Test Kitchen,/);
    await screen.findByText('Margherita');
    expect(await screen.findByRole('button', { name: 'Remove Test Kitchen from favourites' })).toBeOnTheScreen();
  });
});

it('opens a dish from Search', async () => {
  await openApp((await createScenario(server.url)).customer, '/search');
  await typeText('Search places and dishes', 'MARGH');
  await pressControl('Dishes', 'tab');
  await pressControl(/^Margherita/);
  expect(await screen.findByRole('button', { name: 'Add to cart, $10.00' })).toBeOnTheScreen();
});

describe('Venue', () => {
  async function openPizzaSheet() {
    const { customer, venue } = await createScenario(server.url, {
      item: {
        allergens: ['Gluten', 'Milk'],
        optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1 }],
        options: [
          { name: 'Small', price: 100, group: 'Size' },
          { name: 'Large', price: 300, group: 'Size' },
        ],
      },
    });
    await openApp(customer, `/venues/${venue.id}`);
    await pressControl('Add Margherita');
  }

  it('asks for a required option before adding', async () => {
    await openPizzaSheet();
    expect(await screen.findByRole('button', { name: /^Choose size/ })).toBeDisabled();
  });

  it('shows the cached menu on a second visit while the server is unreachable', async () => {
    const { customer } = await createScenario(server.url);
    const proxy = await startTcpProxy(server.url);
    await openApp(customer, '/', { apiUrl: proxy.url });
    await pressControl(/^Test Kitchen,/);
    await screen.findByText('Margherita');
    await pressControl('Back');
    await waitFor(() => expect(screen.queryByText('Margherita')).toBeNull());
    proxy.stopProxy();
    await pressControl(/^Test Kitchen,/);
    expect(await screen.findByText('Margherita')).toBeOnTheScreen();
  });

  it('lists allergens', async () => {
    await openPizzaSheet();
    expect(await screen.findByText('Contains gluten, milk')).toBeOnTheScreen();
  });

  it('prices the last size chosen, for each unit', async () => {
    await openPizzaSheet();
    await pressControl(/^Small/, 'radio');
    await pressControl(/^Large/, 'radio');
    await pressControl('Increase quantity');
    expect(screen.getByRole('button', { name: 'Add to cart, $26.00' })).toBeEnabled();
  });

  it("asks before replacing another venue's cart", async () => {
    const scenario = await createScenario(server.url);
    const neighbor = await createNeighbor(scenario, { name: 'Test Wok' });
    await createMenuItem(neighbor, { name: 'Pad thai', price: 700 });
    await openApp(scenario.customer, `/venues/${scenario.venue.id}`);
    await pressControl('Add Margherita');
    await openApp(undefined, `/venues/${neighbor.id}`);
    await pressControl('Add Pad thai');
    await pressControl('Start new cart');
    expect(await screen.findByRole('button', { name: 'View cart · 1 item, $7.00' })).toBeOnTheScreen();
  });
});

it('keeps the theme across a restart', async () => {
  await openApp(await createUser(server.url), '/settings');
  await pressControl('Dark', 'radio');
  await openApp(undefined, '/settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
