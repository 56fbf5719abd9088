// Registers the app with React Native, on the phone's own services.

import { RealmProvider, useRealm } from '@realm/react';
import { useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../App';
import type { PlatformServices } from '../platform/types';
import type { BuildConfig } from './buildConfig';
import { createCrashReporter } from './crashReporter';
import { readDeviceInfo } from './deviceInfo';
import { createGeolocation } from './geolocation';
import { createMapAdapter } from './map/createMapAdapter';
import { createNetworkStatus } from './networkStatus';
import { listenForNotificationPresses } from './notificationPresses';
import { createNotifications } from './notifications';
import { createRealmStorage, realmConfig } from './realmStorage';
import { createRideEventPushGateway } from './rideEventPushGateway';
import { secureStorage } from './secureStorage';
import { shareFile } from './shareFile';
import { createSocket } from './socket';

type RootProps = {
  /** From AppDelegate: the file URL of the iOS app bundle, ending in a slash. */
  bundleUrl?: string;
};

export function registerApp(
  { apiUrl, mapboxToken, sentryDsn, tiles }: BuildConfig,
  overrides: Partial<PlatformServices> = {}
) {
  // These belong to the process. Android starts it without a root component
  // for a notification event, and mounts a new root for each new activity.
  const onPress = listenForNotificationPresses();
  const crashReporter = createCrashReporter(sentryDsn);
  const geolocation = createGeolocation();
  const network = createNetworkStatus();

  function NativeApp({ bundleUrl }: RootProps) {
    const realm = useRealm();
    const [platform] = useState((): PlatformServices => {
      const storage = createRealmStorage(realm);
      const device = readDeviceInfo();
      return {
        config: { apiUrl, mapboxToken },
        map: createMapAdapter({ tiles, mapboxToken, bundleUrl }),
        storage,
        secureStorage,
        geolocation,
        network,
        notifications: { ...createNotifications(storage, device), onPress },
        device,
        crashReporter,
        fetch: request => fetch(request),
        createSocket,
        createPushGateway: createRideEventPushGateway,
        shareFile,
        ...overrides,
      };
    });
    return <App platform={platform} />;
  }

  function NativeRoot(props: RootProps) {
    // A response that arrives after unmounting is still written to storage.
    return (
      <RealmProvider {...realmConfig} closeOnUnmount={false}>
        <NativeApp {...props} />
      </RealmProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => NativeRoot);
}
