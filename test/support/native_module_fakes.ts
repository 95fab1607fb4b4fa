// Replaces the native modules that every screen test loads. A feature's own fakes live beside its tests.
import { WebSocket } from 'ws';

globalThis.WebSocket = WebSocket;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => jest.requireActual('react').createElement('ExpoImage', props), {
    clearDiskCache: jest.fn(),
  }),
}));

jest.mock('expo-secure-store', () => {
  const valueByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    getItemAsync: async (key) => valueByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valueByKey.set(key, value)),
    deleteItemAsync: async (key) => valueByKey.delete(key),
  };
});

jest.mock('expo-location', () => {
  const runningTaskNames = new Set();
  return {
    Accuracy: { Balanced: 3, High: 4 },
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    getCurrentPositionAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(async (taskName) => runningTaskNames.add(taskName)),
    stopLocationUpdatesAsync: async (taskName) => runningTaskNames.delete(taskName),
    hasStartedLocationUpdatesAsync: async (taskName) => runningTaskNames.has(taskName),
  };
});

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  return { useAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
