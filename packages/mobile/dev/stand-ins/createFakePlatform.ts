// Assembles the stand-ins into the platform that tests and the gallery use.

import { Platform } from 'react-native';

import type { PlatformServices, TextFile } from '../../src/platform/types';
import { ORIGIN } from '../fixtures/places';
import type { FakeBackend } from './FakeBackend';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeMap } from './FakeMap';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeNotifications } from './FakeNotifications';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStorage, FakeStorage } from './FakeStorage';

export interface FakePlatform extends PlatformServices {
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  geolocation: FakeGeolocation;
  network: FakeNetworkStatus;
  notifications: FakeNotifications;
  crashReporter: FakeCrashReporter;
  /** The gateway that `createPushGateway` returns. */
  pushGateway: FakePushGateway;
  /** The files that were passed to `shareFile`. */
  sharedFiles: TextFile[];
}

export function createFakePlatform(backend: FakeBackend): FakePlatform {
  const pushGateway = new FakePushGateway();
  const sharedFiles: TextFile[] = [];
  return {
    config: { apiUrl: 'https://api.ortolo.test', mapboxToken: null },
    map: FakeMap,
    storage: new FakeStorage(),
    secureStorage: new FakeSecureStorage(),
    geolocation: new FakeGeolocation({ lat: ORIGIN.lat, lng: ORIGIN.lng }),
    network: new FakeNetworkStatus(),
    notifications: new FakeNotifications('granted'),
    device: {
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      appVersion: '1.0.0',
      preferredLanguages: ['en'],
    },
    crashReporter: new FakeCrashReporter(),
    fetch: backend.fetch,
    createSocket: backend.stream.createSocket,
    createPushGateway: () => pushGateway,
    shareFile: async file => {
      sharedFiles.push(file);
    },
    pushGateway,
    sharedFiles,
  };
}
