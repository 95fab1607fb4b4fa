import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushProvider } from '@/lib/push/expo_push_provider';
import { signOut } from '@/services/session_service';
import { createScenario, createUser, placeOrder, setStatuses } from '../support/api_fixtures';
import { openApp, pressControl, server } from '../support/app_harness';
import { createDirectChat } from '../support/chat_fixtures';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[test]' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true }));

function openAppWithPush(user, path) {
  return openApp(user, path, { pushProvider: createPushProvider('project-id') });
}

function createPush(data) {
  return { request: { content: { data } } };
}

async function createAcceptedOrder() {
  const scenario = await createScenario(server.url);
  await setStatuses(scenario.staff, await placeOrder(scenario), ['accepted']);
  return scenario;
}

it("opens a notification's screen", async () => {
  await openApp((await createAcceptedOrder()).customer, '/notifications');
  await pressControl(/^Order accepted, new/);
  expect(await screen.findByText('Receipt')).toBeOnTheScreen();
});

it('clears the badge once the notifications have been seen', async () => {
  await openApp((await createAcceptedOrder()).customer);
  await pressControl('Notifications, 1');
  await screen.findByRole('button', { name: /^Order accepted, new/ });
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /^Notifications$/ })).toBeOnTheScreen();
});

it('asks the system for permission only after the user agrees, then registers the token', async () => {
  const store = await openAppWithPush(await createUser(server.url), '/chats');
  const sendRequest = store.dispatch((_dispatch, _getState, { httpClient }) => jest.spyOn(httpClient, 'sendRequest'));
  await screen.findByText('Turn on notifications');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await pressControl(/^Turn on$/);
  const expectedRequest = { url: '/devices', data: { pushToken: 'ExponentPushToken[test]' } };
  await waitFor(() => expect(sendRequest).toHaveBeenCalledWith(expect.objectContaining(expectedRequest)));
});

it('creates the channels that the server names on Android, and none on iOS', async () => {
  await createPushProvider('project-id').requestPermission();
  const expectedIds = Platform.OS === 'android' ? ['orders', 'messages', 'calls', 'work', 'activity'] : [];
  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(expectedIds);
});

it('offers the settings when the permission is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await openAppWithPush(await createUser(server.url), '/notifications');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('opens the screen of the push that launched the app', async () => {
  const { ada, roomPath } = await createDirectChat(server.url);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: createPush({ path: roomPath }) });
  await openAppWithPush(ada);
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it('opens the screen of a push that is tapped while the app runs', async () => {
  const { ada, roomPath } = await createDirectChat(server.url);
  await openAppWithPush(ada, '/wallet');
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => handleResponse({ notification: createPush({ path: roomPath }) }));
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it.each([
  ['/wallet', false],
  ['/orders', true],
])('on the wallet screen, a push for %s shows a banner: %s', async (path, shouldShowBanner) => {
  await openAppWithPush(await createUser(server.url), '/wallet');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(createPush({ path }))).toMatchObject({ shouldShowBanner });
});

it('unregisters the device on sign-out', async () => {
  const store = await openAppWithPush(await createUser(server.url), '/chats');
  await pressControl(/^Turn on$/);
  await store.dispatch(signOut());
  await waitFor(() => expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1));
});
