// One ride's latest snapshot.

import { skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import { cacheRide } from '../services/rideCache';
import { getRide } from '../services/rides';
import { useAppContext, useAppStore } from './useAppContext';

export function useRide(rideId: string | null) {
  const { api, queryClient } = useAppContext();
  return useQuery({
    queryKey: queryKeys.ride(rideId ?? ''),
    queryFn: rideId
      ? async () => cacheRide(queryClient, await getRide(api, rideId))
      : skipToken,
  });
}

/** The ride that the app follows: an active one, or one that just ended. */
export function useCurrentRide() {
  return useRide(useAppStore('currentRide', state => state.rideId)).data;
}
