// Stand-ins for the native halves of the app's libraries.

// The Android preset lacks these two.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
});

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('expo-notifications', () => {
  const { notifications } = jest.requireActual('./notifications');
  const real = jest.requireActual('expo-notifications');
  const invented = Object.keys(notifications).filter((name) => !(name in real));
  if (invented.length > 0) throw new Error(`expo-notifications has no ${invented}`);
  return { ...real, ...notifications };
});

jest.mock('react-native-mmkv', () => {
  const disk = new Map();
  return {
    disk,
    createMMKV: jest.fn(() => ({
      getString: (key) => disk.get(key),
      set: (key, text) => disk.set(key, text),
      remove: (key) => disk.delete(key),
      getAllKeys: () => [...disk.keys()],
    })),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => keychain.set(key, text),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomBytes: randomBytes, randomUUID };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: process.env.ZONE }],
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: () => [{ granted: true }, async () => {}],
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-screen-capture');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Nothing is laid out here, so a list that draws only what fits would draw nothing.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
