import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { isTimerFiring } from './timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock(
  '@shopify/react-native-skia',
  () => new Proxy({ __esModule: true }, { get: (known, name) => known[name] ?? `Skia${String(name)}` }),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ja' }] }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    __esModule: true,
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
// The phone has no app for any file, unless a test gives it one.
jest.mock('expo-intent-launcher', () => ({
  startActivityAsync: jest.fn(() => Promise.reject(new Error('No Activity found'))),
}));
jest.mock('expo-linking', () => require('./standIns').linking);
jest.mock('socket.io-client', () => ({ io: () => require('./standIns').socket }));

// A phone's FormData takes a file by its address. axios notes the class when it is first imported.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
require('expo/src/winter/FormData').installFormDataPatch(FormData);

// Node has this, and a phone's JavaScript engine does not.
delete Intl.PluralRules;

// As on a phone under test: animations end at once, and so inside the step that starts them.
Platform.constants.isDisableAnimations = true;

// Thrown where they are logged, these would be caught by the app.
const faults = [];
const logError = console.error;
console.error = (message, ...details) => {
  if (isTimerFiring && /not wrapped in act/.test(message)) return;
  if (/\bact\(|^No wording/.test(message)) faults.push(new Error(format(message, ...details).split('\n')[0]));
  else logError(message, ...details);
};
afterEach(() => {
  const [first] = faults.splice(0);
  if (first) throw first;
});

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => AsyncStorage.clear());
