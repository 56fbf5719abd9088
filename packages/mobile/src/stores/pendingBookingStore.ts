// The booking request whose outcome is not known yet.

import type { KeyValueStorage } from '../platform/types';
import type { BookingRequest, Offer } from '../services/types';
import { createPersistedStore } from './persistedStore';
import type { TripDraft } from './tripDraftStore';

/** `offer` and `draft` restore the booking screens after a relaunch. */
export interface PendingBooking {
  request: BookingRequest;
  offer: Offer;
  draft: TripDraft;
}

export interface PendingBookingState {
  booking: PendingBooking | null;
  /** Does nothing while another booking is pending. */
  startBooking(booking: PendingBooking): void;
  finishBooking(): void;
}

export function createPendingBookingStore(storage: KeyValueStorage) {
  return createPersistedStore<PendingBookingState>(
    { storage, key: 'pendingBooking' },
    (set, get) => ({
      booking: null,
      startBooking: booking => set({ booking: get().booking ?? booking }),
      finishBooking: () => set({ booking: null }),
    })
  );
}
