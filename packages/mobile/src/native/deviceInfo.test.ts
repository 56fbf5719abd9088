// Tests the device information adapter.

import { getSystemName } from 'react-native-device-info';

import { readDeviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getSystemName: jest.fn(),
  getVersion: () => '0.1.0',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'de', languageTag: 'de-AT' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));

test.each([
  ['iOS', 'ios'],
  ['iPadOS', 'ios'],
  ['Android', 'android'],
])('reads the system %s as the platform %s', (systemName, expected) => {
  getSystemName.mockReturnValue(systemName);
  expect(readDeviceInfo().platform).toBe(expected);
});

test('lists language codes without regions, in order of preference', () => {
  expect(readDeviceInfo().preferredLanguages).toEqual(['de', 'en']);
});
