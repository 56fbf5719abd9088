// Sends the queued ratings one at a time, and tells the rider the outcome.

import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBackoffDelayMs } from '../../helpers/backoff';
import { getErrorMessage } from '../../helpers/errorMessages';
import type { ApiClient } from '../../services/client';
import {
  ApiError,
  hasErrorCode,
  isTransientError,
  NetworkError,
} from '../../services/errors';
import { queryKeys } from '../../services/queryKeys';
import { cacheRide } from '../../services/rideCache';
import { getRide, rateRide } from '../../services/rides';
import type { Ride } from '../../services/types';
import type { QueuedRating } from '../../stores/ratingQueueStore';
import { useAppContext, useAppStore, useIsOnline } from '../useAppContext';
import { buildQueuedBanner } from './useSubmitRating';

export function useRatingDelivery() {
  const { t } = useTranslation();
  const { api, queryClient } = useAppContext();
  const isOnline = useIsOnline();
  const nextRating = useAppStore('ratingQueue', state => state.ratings[0]);
  const removeRating = useAppStore('ratingQueue', state => state.removeRating);
  const showBanner = useAppStore('banner', state => state.showBanner);
  // The rider was told of this one's delay before the app was restarted.
  const [restoredRating] = useState(nextRating);

  const { mutate, isPending } = useMutation({
    mutationFn: (queued: QueuedRating) => sendRating(api, queued),
    // A `NetworkError` takes the app offline; sending resumes on its return.
    retry: (_count, error) =>
      error instanceof ApiError && isTransientError(error),
    retryDelay: getBackoffDelayMs,
    onSuccess(ride) {
      cacheRide(queryClient, ride);
      void queryClient.invalidateQueries({ queryKey: queryKeys.rideHistory });
      removeRating(ride.id);
      showBanner({
        tone: 'success',
        icon: Star,
        title: t('rating.sent.title'),
      });
    },
    onError(error, { rideId }) {
      if (error instanceof NetworkError) {
        if (rideId !== restoredRating?.rideId) {
          showBanner(buildQueuedBanner(t));
        }
      } else if (!hasErrorCode(error, 'unauthorized')) {
        removeRating(rideId);
        void queryClient.invalidateQueries({
          queryKey: queryKeys.ride(rideId),
        });
        showBanner({
          tone: 'error',
          icon: CircleAlert,
          title: t('rating.refused.title'),
          message: describeRefusal(error, t),
        });
      }
    },
  });

  useEffect(() => {
    if (nextRating && isOnline && !isPending) {
      mutate(nextRating);
    }
  }, [nextRating, isOnline, isPending, mutate]);
}

/** Returns the rated ride. */
async function sendRating(
  api: ApiClient,
  { rideId, rating }: QueuedRating
): Promise<Ride> {
  try {
    await rateRide(api, rideId, rating);
  } catch (error) {
    if (!hasErrorCode(error, 'already_rated')) {
      throw error;
    }
    // The same rating is an earlier attempt whose response was lost.
    const ride = await getRide(api, rideId);
    if (
      ride.rating?.stars !== rating.stars ||
      (ride.rating.comment ?? '') !== (rating.comment ?? '')
    ) {
      throw error;
    }
    return ride;
  }
  return getRide(api, rideId);
}

function describeRefusal(error: Error, t: TFunction): string {
  if (hasErrorCode(error, 'already_rated')) {
    return t('rating.refused.alreadyRated');
  }
  return hasErrorCode(error, 'rating_window_closed', 'ride_not_completed')
    ? t('rating.closed.message')
    : getErrorMessage(error, t);
}
