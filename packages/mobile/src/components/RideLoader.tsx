// Shows a ride's screen once the ride is known, and a loading screen until then.

import type { ReactNode } from 'react';

import { useRide } from '../hooks/useRide';
import type { Ride } from '../services/types';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

type RideLoaderProps = {
  rideId: string;
  /** The title of the loading screen. */
  title?: string;
  children: (ride: Ride) => ReactNode;
};

export function RideLoader({ rideId, title, children }: RideLoaderProps) {
  const query = useRide(rideId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryContent query={query} skeletonShape="cards">
        {children}
      </QueryContent>
    </Screen>
  );
}
