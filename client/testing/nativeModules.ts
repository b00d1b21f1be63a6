// Stand-ins for the native modules that jest-expo leaves out or leaves without behaviour.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only Gesture Handler loads it, and does without. Its own stand-in compiles the whole library.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-secure-store', () => require('./secureStore').secureStore);
jest.mock('expo-key-event', () => require('./hardwareKeys').keyEventModule);

/** On iOS, fire `valueChange` on the `DateTimePicker` element. On Android, call what `open` was given. */
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.randomFillSync(array),
    getRandomBytes: (count) => new Uint8Array(crypto.randomBytes(count)),
    getRandomBytesAsync: async (count) => new Uint8Array(crypto.randomBytes(count)),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-network', () => {
  const online = { type: 'WIFI', isConnected: true, isInternetReachable: true };
  return {
    getNetworkStateAsync: jest.fn(async () => online),
    useNetworkState: jest.fn(() => online),
    addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});

jest.mock('expo-notifications', () => {
  const permission = { granted: true, status: 'granted', canAskAgain: true };
  const listen = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: jest.fn(async () => permission),
    requestPermissionsAsync: jest.fn(async () => permission),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier ?? 'notification'),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    dismissNotificationAsync: jest.fn(async () => {}),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    setBadgeCountAsync: jest.fn(async () => true),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: listen(),
    addNotificationResponseReceivedListener: listen(),
  };
});

// With fonts already loaded, an icon draws at once and not in an update after its test has ended.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

// An animation then ends as it starts, and not in an update after its test has.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true });
