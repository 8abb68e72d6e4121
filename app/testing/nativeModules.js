// Only what needs a phone is replaced. The wrappers in platform/ run as they are.
import {NativeModules} from 'react-native';
import {device as mockDevice} from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({service}) =>
    mockDevice.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, {service}) =>
    mockDevice.keychain.set(service, {username, password}),
  resetGenericPassword: async ({service}) =>
    mockDevice.keychain.delete(service),
}));

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: mockDevice.language}],
  getTimeZone: () => mockDevice.zone,
  uses24HourClock: () => mockDevice.uses24Hours,
}));

jest.mock('expo-image', () => {
  const {createElement} = require('react');
  const Image = props => createElement('Image', props);
  Image.prefetch = jest.fn(async () => true);
  Image.clearMemoryCache = jest.fn(async () => true);
  Image.clearDiskCache = jest.fn(async () => true);
  return {Image};
});

jest.mock('expo', () => ({reloadAppAsync: jest.fn()}));

// NetInfo's own code does the probing, against the test's server.
NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({
    type: mockDevice.hasSignal ? 'wifi' : 'none',
    isConnected: mockDevice.hasSignal,
  }),
};
