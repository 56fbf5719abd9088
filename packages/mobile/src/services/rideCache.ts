// Writes ride snapshots to the query cache, whatever their source.

import type { QueryClient } from '@tanstack/react-query';

import { isRideActive } from '../helpers/rideStates';
import { queryKeys } from './queryKeys';
import type { Ride } from './types';

/** Keeps the snapshot with the higher version, and returns it. */
export function cacheRide(queryClient: QueryClient, ride: Ride): Ride {
  const cachedRide = queryClient.getQueryData<Ride>(queryKeys.ride(ride.id));
  if (cachedRide && cachedRide.version > ride.version) {
    return cachedRide;
  }

  queryClient.setQueryData(queryKeys.ride(ride.id), ride);
  if (cachedRide ? hasProgressed(cachedRide, ride) : isRideActive(ride)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.rideHistory });
    void queryClient.invalidateQueries({
      queryKey: queryKeys.receipts(ride.id),
    });
  }
  return ride;
}

function hasProgressed(before: Ride, after: Ride): boolean {
  return (
    before.state !== after.state ||
    before.payment.status !== after.payment.status ||
    before.rating?.id !== after.rating?.id
  );
}
