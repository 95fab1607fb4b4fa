// Renders the whole app, on its native code paths, against a real server that each test file has to itself.
import { setImmediate } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { ExpoRoot, router } from 'expo-router';
import { Dimensions } from 'react-native';
import { AppProviders } from '@/components/shell/app_providers';
import { deleteToken } from '@/lib/storage/token_storage';
import { startAppRuntime } from '@/services/app_runtime';
import { signIn } from '@/services/session_service';
import { TestAccountPicker } from '../../dev/test_account_picker';
import { routeContext } from './route_context';
import { startServerProcess } from './server_process';

configure({ asyncUtilTimeout: 20_000 });

/** Has its `url` from the first test on. */
export const server = {};

let runtime;
let reportedErrors;

async function closeApp() {
  await cleanupAsync();
  await runtime?.stopRuntime();
  runtime = undefined;
}

beforeAll(async () => {
  Object.assign(server, await startServerProcess());
});

beforeEach(() => {
  // Answers from a real server arrive outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  reportedErrors = [];
  jest.clearAllMocks();
  setDevicePosition(null);
  setFontScale(1);
});

afterEach(async () => {
  await closeApp();
  await Promise.all([AsyncStorage.clear(), deleteToken()]);
  expect(reportedErrors).toEqual([]);
});

afterAll(() => server.stopServer());

/** Starts the app, signed in as `user` if there is one. Calling it again is a restart that keeps the device's storage. */
export async function openApp(user, path = '/', dependencyOverrides = {}) {
  await closeApp();
  const dependencies = {
    apiUrl: server.url,
    SignInButton: TestAccountPicker,
    reportError: (error) => reportedErrors.push(error),
    ...dependencyOverrides,
  };
  runtime = startAppRuntime(dependencies);
  const { store } = runtime;
  await new Promise((resolve) => store.subscribe(() => store.getState().auth.isRestored && resolve()));
  if (user) await store.dispatch(signIn(`dev:${user.accountName}`));

  render(
    <AppProviders dependencies={dependencies} store={store}>
      <ExpoRoot context={routeContext} location="/" />
    </AppProviders>,
  );
  if (path !== '/') act(() => router.push(path));
  return store;
}

/** Presses the control once it is there and enabled. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control);
  // The handler's promises settle before the first call resolves, and React renders their result before the second.
  await setImmediate();
  await setImmediate();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => void listener({ isConnected }));
}

export function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

/** Puts the device at `position`, or denies the location permission when it is null. */
export function setDevicePosition(position) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: position !== null });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: position !== null });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: position?.lat, longitude: position?.lng } });
}
