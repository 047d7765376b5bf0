// What iOS and Android answer where the app calls out, as React Native passes it on.
import { Linking, Platform } from 'react-native';
import { addressProblem } from '../../api/addressProblem';
import { http } from '../../api/http';
import { callPhone } from '../../services/device/contact';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Linking: { openURL: () => Promise.reject(new Error('Unable to open URL')) },
}));

test('cancelling a call says nothing, and a device that cannot call says so', async () => {
  Linking.canOpenURL = async () => true;
  await expect(callPhone('251-555-0142')).resolves.toBeUndefined();
  // It rejects, in place of answering no, for a scheme that the app has not declared.
  for (const answer of [async () => false, () => Promise.reject(new Error('Unable to open URL'))]) {
    Linking.canOpenURL = answer;
    await expect(callPhone('251-555-0142')).rejects.toThrow('This phone has no app for calls.');
  }
});

test.each([
  ['ios', 'http://blasting.example.com', 'iOS blocks'],
  ['ios', 'HTTP://blasting.example.com:8787/api', 'iOS blocks'],
  ['ios', 'https://blasting.example.com', undefined],
  ['ios', 'http://192.168.1.20:8787', undefined],
  ['ios', 'http://shop.local:8787', undefined],
  ['ios', 'http://shop', undefined],
  ['android', 'http://192.168.1.20:8787', 'Android blocks'],
])('a release build for %s with the address %s says %j', (os, address, words) => {
  Object.defineProperty(globalThis, '__DEV__', { configurable: true, value: false });
  Platform.OS = os;
  http.defaults.baseURL = address;
  expect(addressProblem()?.split(' ', 2).join(' ')).toBe(words);
});
