// Keeps the cache current from the ride's stream until its payment has settled.

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { AppContext } from '../../app/createAppContext';
import { isPaymentSettled } from '../../helpers/ride/ridePhase';
import { isRideActive } from '../../helpers/rideStates';
import { hasErrorCode } from '../../services/errors';
import { queryKeys } from '../../services/queryKeys';
import { cacheRide } from '../../services/rideCache';
import { openRideStream } from '../../services/rideStream';
import type { RideStreamMessage } from '../../services/types';
import { cacheVehiclePosition } from '../../services/vehiclePositionCache';
import { useAppContext, useAppStore } from '../useAppContext';
import { useRide } from '../useRide';

export function useRideStream() {
  const context = useAppContext();
  const token = useAppStore('session', state => state.token);
  const { data: ride, error } = useRide(useLastCurrentRideId());
  const isChanging = ride && (isRideActive(ride) || !isPaymentSettled(ride));
  const rideId =
    isChanging && !hasErrorCode(error, 'not_found') ? ride.id : null;

  useEffect(
    () => (rideId && token ? followRide(context, rideId, token) : undefined),
    [context, rideId, token]
  );
}

/** The rider may dismiss a ride before its payment has settled. */
function useLastCurrentRideId(): string | null {
  const currentRideId = useAppStore('currentRide', state => state.rideId);
  const [lastRideId, setLastRideId] = useState(currentRideId);
  if (currentRideId && currentRideId !== lastRideId) {
    setLastRideId(currentRideId);
  }
  return lastRideId;
}

/**
 * The socket stays open in the background for as long as the system allows,
 * because it is the only source of notifications.
 */
function followRide(context: AppContext, rideId: string, token: string) {
  const { platform, queryClient, stores } = context;
  const stream = openRideStream({
    apiUrl: platform.config.apiUrl,
    rideId,
    token,
    createSocket: platform.createSocket,
    onMessage: message => applyMessage(context, rideId, message),
    onPoll() {
      // While offline, the connection monitor probes with backoff instead.
      if (stores.connection.getState().isOnline) {
        void queryClient.refetchQueries(
          { queryKey: queryKeys.ride(rideId) },
          { cancelRefetch: false }
        );
      }
    },
  });

  // A socket can die without notice while the app is suspended.
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      stream.reconnect();
    }
  });
  const unsubscribe = stores.connection.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      stream.reconnect();
    }
  });

  return () => {
    appStateSubscription.remove();
    unsubscribe();
    stream.close();
  };
}

function applyMessage(
  { queryClient, stores }: AppContext,
  rideId: string,
  message: RideStreamMessage
) {
  switch (message.type) {
    case 'ride':
      cacheRide(queryClient, message.ride);
      break;
    case 'position':
      cacheVehiclePosition(queryClient, rideId, message);
      break;
    case 'heartbeat':
      stores.connection.getState().reportServerTime(message.serverTime);
      break;
  }
}
