// Whether a ride has been rated, or still can be.

import type { RatingInput, Ride } from '../services/types';
import { useAppStore } from './useAppContext';
import { useHasPassed } from './useHasPassed';

export interface GivenRatingStatus {
  kind: 'sent' | 'queued';
  rating: RatingInput;
}

export type RatingStatus =
  { kind: 'open' } | { kind: 'closed' } | GivenRatingStatus;

export function useRatingStatus(ride: Ride): RatingStatus {
  const queued = useAppStore('ratingQueue', state =>
    state.ratings.find(({ rideId }) => rideId === ride.id)
  );
  // A cached snapshot can be older than the end of the rating window.
  const hasWindowClosed = useHasPassed(ride.ratingClosesAt);

  if (ride.rating) {
    return { kind: 'sent', rating: ride.rating };
  }
  if (queued) {
    return { kind: 'queued', rating: queued.rating };
  }
  return { kind: ride.canRate && !hasWindowClosed ? 'open' : 'closed' };
}
