import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createIsolatedPosition, createUser } from '../support/api_fixtures';
import { openApp, pressControl, server, setDevicePosition } from '../support/app_harness';
import { createVisibleUser } from '../support/post_fixtures';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});

function setMapsKey(apiKey) {
  Object.assign(process.env, { EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: apiKey, EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: apiKey });
}

beforeEach(() => setMapsKey(''));

async function openMapAt(position, user) {
  setDevicePosition(position);
  await openApp(user ?? (await createUser(server.url)), '/map');
}

it('asks for the location only after a tap', async () => {
  await openMapAt(null);
  await screen.findByText("See who's around");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('offers the settings when location is denied', async () => {
  await openMapAt(null);
  await pressControl('Use my location');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('shows the user to others only after the explanation is accepted', async () => {
  const position = createIsolatedPosition();
  const observer = await createUser(server.url);
  const listNearbyUsers = async () => (await observer.api.get('/users/nearby', { params: position })).items;
  await openMapAt(position);
  await screen.findByText('Nobody nearby right now');
  fireEvent(screen.getByLabelText('Show me on the map'), 'valueChange', true);
  await screen.findByText('Never your exact spot');
  expect(await listNearbyUsers()).toEqual([]);

  await pressControl('Show my area');
  await waitFor(async () => expect(await listNearbyUsers()).toHaveLength(1));
});

it('lets a visible user hide while location is denied', async () => {
  await openMapAt(null, await createVisibleUser(server.url, 'Ada Lovelace', createIsolatedPosition()));
  fireEvent(await screen.findByLabelText('Show me on the map'), 'valueChange', false);
  expect(await screen.findByText('Nobody can see where you are')).toBeOnTheScreen();
});

it.each([
  ['map', 'test-key', 'Marker'],
  ['distance diagram', '', 'View'],
])('reaches the second of two people who share a cell on the %s', async (_description, apiKey, expectedMarkerType) => {
  const position = createIsolatedPosition();
  await createVisibleUser(server.url, 'Grace Hopper', position);
  const { username } = await createVisibleUser(server.url, 'Alan Turing', position);
  setMapsKey(apiKey);
  await openMapAt(position);
  const marker = await screen.findByLabelText('Grace Hopper and 1 more on the map');
  expect(marker.type).toBe(expectedMarkerType);

  fireEvent.press(marker);
  await screen.findByText('2 people here');
  fireEvent.press(screen.getAllByRole('button', { name: 'Alan Turing, In your area' }).at(-1));
  expect(await screen.findByText(`@${username}`)).toBeOnTheScreen();
});
