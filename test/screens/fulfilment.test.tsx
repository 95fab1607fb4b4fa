import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import {
  createCourier,
  createScenario,
  createUser,
  creditWallet,
  deliverOrder,
  dispatchOrder,
  placeOrder,
  prepareOrder,
} from '../support/api_fixtures';
import { openApp, pressControl, server, setDevicePosition } from '../support/app_harness';

const getAudioPlayer = Audio.useAudioPlayer;

async function createPlacedOrder(overrides) {
  const scenario = await createScenario(server.url, overrides);
  return { ...scenario, order: await placeOrder(scenario) };
}

describe('Order tracking', () => {
  it('follows the order over the socket', async () => {
    const scenario = await createPlacedOrder();
    await openApp(scenario.customer, `/orders/${scenario.order.id}`);
    await screen.findByText('Waiting for Test Kitchen to accept.');
    await dispatchOrder(scenario, scenario.order);
    expect(await screen.findByText('Cleo is 0.9 km away')).toBeOnTheScreen();
  });

  it('shows the wallet refund of a cancellation', async () => {
    const scenario = await createScenario(server.url);
    await creditWallet(server.url, scenario.customer, 300);
    const order = await placeOrder(scenario, { walletAmount: 300 });
    await openApp(scenario.customer, `/orders/${order.id}`);
    await pressControl('Cancel order');
    await pressControl('Yes, cancel it');
    expect(await screen.findByText('$3.00 refunded to your wallet')).toBeOnTheScreen();
  });

  it('takes a rating after the delivery', async () => {
    const scenario = await createPlacedOrder();
    await deliverOrder(scenario, scenario.order);
    await openApp(scenario.customer, `/orders/${scenario.order.id}`);
    await pressControl('4 stars');
    await pressControl('Send rating');
    expect(await screen.findByText('You gave this order 4 stars. Thank you!')).toBeOnTheScreen();
  });

  it("shows another customer's order as not found", async () => {
    const { order } = await createPlacedOrder();
    await openApp(await createUser(server.url), `/orders/${order.id}`);
    expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
  });
});

describe('Staff', () => {
  it('hear a new order', async () => {
    const scenario = await createScenario(server.url);
    await openApp(scenario.staff, '/staff');
    await screen.findByText('No orders right now');
    await placeOrder(scenario);
    await waitFor(() => expect(getAudioPlayer().play).toHaveBeenCalled());
  });

  it('end the alert by acknowledging it', async () => {
    await openApp((await createPlacedOrder()).staff, '/staff');
    await pressControl(/^New order at/);
    expect(screen.queryByText(/^New order at/)).toBeNull();
  });

  it('reject with a reason', async () => {
    const { staff, customer, order } = await createPlacedOrder();
    await openApp(staff, '/staff');
    await pressControl('Reject');
    await pressControl('Closing soon', 'radio');
    await pressControl('Reject order');
    await screen.findByText('No orders right now');
    expect((await customer.api.get(`/orders/${order.id}`)).timeline.at(-1)).toMatchObject({
      status: 'rejected',
      reason: 'Closing soon',
    });
  });

  it('see that an address is approximate before they accept', async () => {
    await openApp((await createPlacedOrder({ address: { isApproximate: true } })).staff, '/staff');
    expect(await screen.findByText('Approximate address')).toBeOnTheScreen();
  });
});

describe('Courier', () => {
  async function goOnDuty() {
    await openApp(await createUser(server.url, { roles: ['courier'] }), '/courier');
    await pressControl('Go on duty');
    await pressControl('Share and go on duty');
  }

  /** Calls the task as the system does, whether or not the phone is locked. */
  function runBackgroundTask(coordinates) {
    const [, executeTask] = defineTask.mock.lastCall;
    return executeTask({
      data: { locations: coordinates.map(([latitude, longitude]) => ({ coords: { latitude, longitude } })) },
      error: null,
    });
  }

  it('starts location updates with a foreground service on duty', async () => {
    setDevicePosition({ lat: 1, lng: 1 });
    await goOnDuty();
    await waitFor(() =>
      expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
        'courier-position',
        expect.objectContaining({ foregroundService: expect.any(Object) }),
      ),
    );
  });

  it('stops location updates off duty', async () => {
    await openApp(await createCourier(await createScenario(server.url)), '/courier');
    fireEvent(await screen.findByRole('switch', { name: 'On duty' }), 'valueChange', false);
    await screen.findByText("You're off duty");
    await waitFor(async () => expect(await Location.hasStartedLocationUpdatesAsync('courier-position')).toBe(false));
  });

  it('points to settings when location is denied', async () => {
    await goOnDuty();
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('reports the latest position from the background task, with the courier screen closed', async () => {
    const scenario = await createPlacedOrder();
    await openApp(await dispatchOrder(scenario, scenario.order));
    await runBackgroundTask([
      [40.001, 10],
      [40.002, 10],
    ]);
    expect(await scenario.customer.api.get(`/orders/${scenario.order.id}`)).toMatchObject({
      courierLat: 40.002,
      courierLng: 10,
    });
  });

  it('ends the background task after going off duty on another device', async () => {
    await openApp(await createUser(server.url, { roles: ['courier'] }));
    await Location.startLocationUpdatesAsync('courier-position');
    await runBackgroundTask([[40, 10]]);
    expect(await Location.hasStartedLocationUpdatesAsync('courier-position')).toBe(false);
  });

  it('can release a job before collecting it', async () => {
    const scenario = await createPlacedOrder();
    await prepareOrder(scenario, scenario.order);
    await openApp(await createCourier(scenario), '/courier');
    await pressControl('Take this delivery');
    await pressControl('Release this delivery');
    expect(await screen.findByText('Available nearby')).toBeOnTheScreen();
  });

  it('navigates to the written address when the position is approximate', async () => {
    Linking.openURL.mockResolvedValue(true);
    const scenario = await createPlacedOrder({ address: { isApproximate: true, line: '7 Elm & Oak' } });
    await openApp(await dispatchOrder(scenario, scenario.order), '/courier');
    await pressControl('Navigate to the customer');
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://www.google.com/maps/dir/?api=1&destination=7%20Elm%20%26%20Oak',
    );
  });
});
