// Only what has a native half is mocked. jest-expo brings expo-file-system's own in-memory mock.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-date-picker', () => 'DatePicker');

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'pabal', extra: { serverUrl: require('./fake-api').SERVER_URL } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-image-picker', () => require('./device').imagePicker);
jest.mock('expo-document-picker', () => require('./device').documentPicker);
jest.mock('expo-image-manipulator', () => require('./device').imageManipulator);
jest.mock('expo-notifications', () => require('./device').notifications);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

// The preset never calls back, and the dropdown opens only once it knows where it is.
require('react-native').View.prototype.measureInWindow = (report) => report(16, 200, 358, 48);
