// Follows a ride that this installation does not know of yet, such as one that
// was booked on another phone.

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRideActive } from '../../helpers/rideStates';
import { cacheRide } from '../../services/rideCache';
import { getActiveRide } from '../../services/rides';
import { useAppContext } from '../useAppContext';

export function useActiveRideDiscovery() {
  const { api, queryClient, stores } = useAppContext();
  const { data: ride } = useQuery({
    queryKey: ['activeRide'],
    queryFn: async () => (await getActiveRide(api)).ride,
    // Stale queries are refetched on every return to the foreground.
    staleTime: 0,
  });

  useEffect(() => {
    // The cache may know already that the ride has ended.
    if (ride && isRideActive(cacheRide(queryClient, ride))) {
      stores.currentRide.getState().setRideId(ride.id);
    }
  }, [queryClient, stores, ride]);
}
