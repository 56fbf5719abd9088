// The ride that the app follows, from booking until the rider is done with it.

import type { KeyValueStorage } from '../platform/types';
import { createPersistedStore } from './persistedStore';

export interface CurrentRideState {
  rideId: string | null;
  setRideId(rideId: string | null): void;
}

export function createCurrentRideStore(storage: KeyValueStorage) {
  return createPersistedStore<CurrentRideState>(
    { storage, key: 'currentRide' },
    set => ({
      rideId: null,
      setRideId: rideId => set({ rideId }),
    })
  );
}
