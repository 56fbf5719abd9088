// The booking request whose outcome is not known yet.

import type { KeyValueStorage } from '../platform/types';
import type { BookingRequest } from '../services/types';
import { createPersistedStore } from './persistedStore';

export interface PendingBookingState {
  request: BookingRequest | null;
  setRequest(request: BookingRequest | null): void;
}

export function createPendingBookingStore(storage: KeyValueStorage) {
  return createPersistedStore<PendingBookingState>(
    { storage, key: 'pendingBooking' },
    set => ({
      request: null,
      setRequest: request => set({ request }),
    })
  );
}
