// The order of ride snapshots in the cache.

import { createApproachingRide, createBookedRide } from '../../dev/fixtures';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { cacheRide } from './rideCache';

test('an older snapshot does not replace a newer one', () => {
  const queryClient = createQueryClient();
  const newerRide = createApproachingRide({ version: 3 });
  cacheRide(queryClient, newerRide);

  cacheRide(queryClient, createBookedRide({ version: 2 }));

  expect(queryClient.getQueryData(queryKeys.ride(newerRide.id))).toEqual(
    newerRide
  );
});

test('a change of state marks the ride history as stale', () => {
  const queryClient = createQueryClient();
  cacheRide(queryClient, createBookedRide({ version: 2 }));
  queryClient.setQueryData(queryKeys.rideHistory, {
    pages: [],
    pageParams: [],
  });

  cacheRide(queryClient, createApproachingRide({ version: 3 }));

  expect(queryClient.getQueryState(queryKeys.rideHistory).isInvalidated).toBe(
    true
  );
});
