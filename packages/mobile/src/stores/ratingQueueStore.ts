// Ratings that the backend has not received yet.

import type { KeyValueStorage } from '../platform/types';
import type { RatingInput } from '../services/types';
import { createPersistedStore } from './persistedStore';

export interface QueuedRating {
  rideId: string;
  rating: RatingInput;
}

export interface RatingQueueState {
  ratings: QueuedRating[];
  addRating(queuedRating: QueuedRating): void;
  removeRating(rideId: string): void;
}

export function createRatingQueueStore(storage: KeyValueStorage) {
  return createPersistedStore<RatingQueueState>(
    { storage, key: 'ratingQueue' },
    (set, get) => {
      function getRatingsExcept(rideId: string) {
        return get().ratings.filter(queued => queued.rideId !== rideId);
      }

      return {
        ratings: [],
        addRating: queued =>
          set({ ratings: [...getRatingsExcept(queued.rideId), queued] }),
        removeRating: rideId => set({ ratings: getRatingsExcept(rideId) }),
      };
    }
  );
}
