import {configure} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {storage} from '../src/platform/storage';
import {resetDevice} from './device';

// The server is real and the machine may be busy. A wait ends as soon as it is met.
configure({asyncUtilTimeout: 30_000});

// Replies arrive by themselves, as on a phone, so no `act` can wrap them.
const report = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|inside an `act` scope/.test(message)) {
    report(message, ...details);
  }
};

beforeEach(async () => {
  resetDevice();
  Linking.getInitialURL.mockResolvedValue(null);
  await storage.clear();
});
