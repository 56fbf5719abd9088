// Starts the app on all native adapters, with only their libraries replaced.

import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { FakeBackend } from '../../dev/stand-ins/FakeBackend';
import { registerApp } from './registerApp';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@realm/react', () => {
  const { FakeRealm } = jest.requireActual('../../test/support/FakeRealm');
  return {
    RealmProvider: ({ children }) => children,
    useRealm: () => new FakeRealm(),
  };
});
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock'
  )
);
jest.mock('react-native-encrypted-storage', () => ({ removeItem: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('react-native-maps', () =>
  jest.requireActual('../../test/support/mapsMock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-share', () => ({}));
jest.mock('realm', () => ({ UpdateMode: { Modified: 'modified' } }));
jest.useFakeTimers();

beforeEach(() => {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => '');
  registerApp({
    apiUrl: 'https://api.example.org',
    mapboxToken: null,
    sentryDsn: null,
    tiles: { minZoom: 12, maxZoom: 17, bounds: [11.4, 48.4, 11.6, 48.6] },
  });
});

test('handles background events before a root component mounts', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('shows Welcome on a fresh installation', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(new FakeBackend().fetch);
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRootComponent();

  render(<Root />);

  expect(await screen.findByText('Check a fare first')).toBeOnTheScreen();
});
