// Keys of the query cache, grouped by how long their data is kept.

import type { Language } from './types';

export const queryKeys = {
  area: ['area'],
  stops: ['stops'],
  legalTexts: (language: Language) => ['legalTexts', language],
  user: ['user'],
  savedPlaces: ['savedPlaces'],
  paymentMethods: ['paymentMethods'],
  rideHistory: ['rideHistory'],
  ride: (rideId: string) => ['ride', rideId],
  receipts: (rideId: string) => ['receipts', rideId],
};

/** First key segments of the data that outlives a session. */
export const PUBLIC_QUERY_ROOTS = ['area', 'stops', 'legalTexts'];

/** First key segments of the data that is stored for offline use. */
export const PERSISTED_QUERY_ROOTS = Object.keys(queryKeys);
