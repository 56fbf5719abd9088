// The phone's services as the browser preview provides them.

import { createRideEventPushGateway } from '../../src/native/rideEventPushGateway';
import type { MapAdapter } from '../../src/platform/map';
import type {
  KeyValueStorage,
  PlatformServices,
  TextFile,
} from '../../src/platform/types';
import { version } from '../../package.json';
import { FakeCrashReporter } from '../stand-ins/FakeCrashReporter';
import { FakeSecureStorage } from '../stand-ins/FakeStorage';
import {
  fetchWhileConnected,
  openSocketWhileConnected,
} from './browserConnections';
import type { PreviewPhone } from './PreviewPhone';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
  };
}

async function downloadFile({ fileName, mimeType, content }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createPreviewPlatform(
  phone: PreviewPhone,
  map: MapAdapter
): PlatformServices {
  return {
    config: { apiUrl: `${location.origin}/api`, mapboxToken: null },
    map,
    storage: createLocalStorage('storage.'),
    secureStorage: new FakeSecureStorage(createLocalStorage('secureStorage.')),
    geolocation: phone.geolocation,
    network: phone.network,
    notifications: phone.notifications,
    device: {
      platform: 'ios',
      appVersion: version,
      preferredLanguages: navigator.languages.map(
        tag => new Intl.Locale(tag).language
      ),
    },
    crashReporter: new FakeCrashReporter(),
    fetch: request => fetchWhileConnected(phone.network, request),
    createSocket: options => openSocketWhileConnected(phone.network, options),
    createPushGateway: dependencies => {
      dependencies.onRideSnapshot(ride => phone.observeRide(ride));
      return createRideEventPushGateway(dependencies);
    },
    shareFile: downloadFile,
  };
}
