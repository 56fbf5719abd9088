// Connects the platform's PushGateway to the app, and registers this phone.

import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PushGateway } from '../../platform/notifications';
import type { KeyValueStorage } from '../../platform/types';
import { registerDevice } from '../../services/devices';
import type { Ride } from '../../services/types';
import { createPersistedStore } from '../../stores/persistedStore';
import { useAppContext } from '../useAppContext';

export function usePushGateway(): PushGateway {
  const { api, platform, queryClient } = useAppContext();
  const gateway = useMemo(
    () =>
      platform.createPushGateway({
        storage: platform.storage,
        async registerDevice(pushToken) {
          const device = { pushToken, platform: platform.device.platform };
          await registerDevice(api, device);
        },
        onRideSnapshot: listener => subscribeToRides(queryClient, listener),
      }),
    [api, platform, queryClient]
  );

  // As a query, it succeeds once per session and is repeated after a failure.
  useQuery({
    queryKey: ['deviceRegistration'],
    queryFn: async () => {
      const token = getInstallationToken(platform.storage);
      await gateway.register(token);
      return token;
    },
    staleTime: Infinity,
  });

  return gateway;
}

function subscribeToRides(
  queryClient: QueryClient,
  listener: (ride: Ride) => void
) {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.query.queryKey[0] === 'ride'
    ) {
      listener(event.query.state.data as Ride);
    }
  });
}

/** Identifies the installation; it grants no access, so it is no secret. */
function getInstallationToken(storage: KeyValueStorage): string {
  const installation = createPersistedStore<{ token: string | null }>(
    { storage, key: 'installation' },
    () => ({ token: null })
  );
  const token = installation.getState().token ?? createRandomToken();
  installation.setState({ token });
  return token;
}

function createRandomToken(): string {
  return Array.from({ length: 32 }, () =>
    Math.floor(Math.random() * 16).toString(16)
  ).join('');
}
