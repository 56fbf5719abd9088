// The rider's rides, newest first, a page at a time.

import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeys } from '../../services/queryKeys';
import { cacheRide } from '../../services/rideCache';
import { listRides } from '../../services/rides';
import type { Ride } from '../../services/types';
import { useAppContext } from '../useAppContext';

export function useRideHistory() {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: queryKeys.rideHistory,
    queryFn: ({ pageParam }) => listRides(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.rides),
  });
}

/** Returns a function that lets a listed ride's detail open without a request. */
export function usePreloadRide(): (ride: Ride) => void {
  const { queryClient } = useAppContext();
  return ride => {
    cacheRide(queryClient, ride);
    // The list may be old, so the detail refreshes what it shows.
    void queryClient.invalidateQueries({ queryKey: queryKeys.ride(ride.id) });
  };
}
