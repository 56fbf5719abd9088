// What the query cache keeps across a restart.

import { createBookedRide, createCompletedRide } from '../../dev/fixtures';
import { FakeBackend } from '../../dev/stand-ins/FakeBackend';
import { createFakePlatform } from '../../dev/stand-ins/createFakePlatform';
import { queryKeys } from '../services/queryKeys';
import { cacheRide } from '../services/rideCache';
import { createAppContext } from './createAppContext';

function setUpCache() {
  const platform = createFakePlatform(new FakeBackend());
  return {
    storage: platform.storage,
    queryClient: createAppContext(platform).queryClient,
    restoreCache: () => createAppContext(platform).queryClient,
  };
}

test('a ride is restored whole', () => {
  const { queryClient, restoreCache } = setUpCache();
  const ride = cacheRide(queryClient, createBookedRide());

  expect(restoreCache().getQueryData(queryKeys.ride(ride.id))).toEqual(ride);
});

test('a ride whose refresh failed is restored without the failure', async () => {
  const { queryClient, restoreCache } = setUpCache();
  const ride = cacheRide(queryClient, createBookedRide());
  const queryKey = queryKeys.ride(ride.id);
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('Failure')),
    staleTime: 0,
  });

  cacheRide(queryClient, createCompletedRide({ id: 'other-ride' }));

  expect(restoreCache().getQueryState(queryKey)).toMatchObject({
    data: ride,
    status: 'success',
    error: null,
  });
});

test('the ten most recently updated rides are kept', () => {
  const { queryClient, restoreCache } = setUpCache();

  for (let index = 1; index <= 11; index++) {
    queryClient.setQueryData(
      queryKeys.ride(`ride-${index}`),
      createCompletedRide(),
      { updatedAt: index }
    );
  }

  const restoredCache = restoreCache();
  expect(restoredCache.getQueryData(queryKeys.ride('ride-1'))).toBeUndefined();
  expect(restoredCache.getQueryData(queryKeys.ride('ride-2'))).toBeDefined();
});

test('an active ride is kept however many past rides are opened after it', () => {
  const { queryClient, restoreCache } = setUpCache();
  const queryKey = queryKeys.ride('active-ride');
  queryClient.setQueryData(queryKey, createBookedRide(), { updatedAt: 1 });

  for (let index = 1; index <= 10; index++) {
    cacheRide(queryClient, createCompletedRide({ id: `ride-${index}` }));
  }

  expect(restoreCache().getQueryData(queryKey)).toBeDefined();
});

test('queries of an unknown format version are not restored', () => {
  const { storage, queryClient, restoreCache } = setUpCache();
  const ride = cacheRide(queryClient, createBookedRide());
  const stored = JSON.parse(storage.getItem('queries.ride'));

  storage.setItem('queries.ride', JSON.stringify({ ...stored, version: 999 }));

  expect(restoreCache().getQueryData(queryKeys.ride(ride.id))).toBeUndefined();
});
