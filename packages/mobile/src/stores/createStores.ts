// Builds one set of the app's stores.

import type { PlatformServices } from '../platform/types';
import { createBannerStore } from './bannerStore';
import { createConnectionStore } from './connectionStore';
import { createCurrentRideStore } from './currentRideStore';
import { createLocationStore } from './locationStore';
import { createPendingBookingStore } from './pendingBookingStore';
import { createRatingQueueStore } from './ratingQueueStore';
import { createRecentPlacesStore } from './recentPlacesStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createTripDraftStore } from './tripDraftStore';

export function createStores({ storage, geolocation }: PlatformServices) {
  return {
    banner: createBannerStore(),
    connection: createConnectionStore(storage),
    currentRide: createCurrentRideStore(storage),
    location: createLocationStore(storage, geolocation),
    pendingBooking: createPendingBookingStore(storage),
    ratingQueue: createRatingQueueStore(storage),
    recentPlaces: createRecentPlacesStore(storage),
    session: createSessionStore(storage),
    settings: createSettingsStore(storage),
    tripDraft: createTripDraftStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;
