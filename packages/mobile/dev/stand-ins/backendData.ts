// The records behind FakeBackend's default routes.

import type { Ride } from '../../src/services/types';
import {
  createArea,
  createCard,
  createOffers,
  createSavedPlaces,
  createUser,
  PLACES,
} from '../fixtures';
import { FakeApiFailure } from './FakeApiFailure';

export function createBackendData() {
  return {
    area: createArea(),
    user: createUser(),
    savedPlaces: createSavedPlaces(),
    paymentMethods: [createCard()],
    places: PLACES,
    offers: createOffers(),
    /** Newest first. */
    rides: [] as Ride[],
  };
}

export type BackendData = ReturnType<typeof createBackendData>;

export function findRecord<Entry extends { id: string }>(
  records: Entry[],
  id: string
): Entry {
  const record = records.find(entry => entry.id === id);
  if (!record) {
    throw new FakeApiFailure(404, { code: 'not_found' });
  }
  return record;
}

export function storeRide(data: BackendData, ride: Ride): Ride {
  data.rides = data.rides.some(({ id }) => id === ride.id)
    ? data.rides.map(entry => (entry.id === ride.id ? ride : entry))
    : [ride, ...data.rides];
  return ride;
}
