// Keeps a vehicle's latest position apart from its ride's snapshot, so that a
// position neither re-renders the ride's screens nor is written to disk.

import {
  queryOptions,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';

import { toTimestamp } from '../helpers/time';
import { queryKeys } from './queryKeys';
import type { PositionMessage, Ride } from './types';

export interface VehiclePosition extends PositionMessage {
  /** The version of the ride's snapshot when the position arrived. */
  rideVersion: number;
}

export function getVehiclePositionQuery(rideId: string) {
  return queryOptions<VehiclePosition | null>({
    queryKey: ['vehiclePosition', rideId],
    queryFn: skipToken,
    initialData: null,
  });
}

/** Ignores a position that is older than the cached one. */
export function cacheVehiclePosition(
  queryClient: QueryClient,
  rideId: string,
  message: PositionMessage
) {
  const ride = queryClient.getQueryData<Ride>(queryKeys.ride(rideId));
  queryClient.setQueryData(getVehiclePositionQuery(rideId).queryKey, cached =>
    cached &&
    toTimestamp(cached.vehicle.updatedAt) >
      toTimestamp(message.vehicle.updatedAt)
      ? cached
      : { ...message, rideVersion: ride?.version ?? 0 }
  );
}
