// Sends the stored booking request, and repeats it until the answer is definite.

import { useEffect, useEffectEvent, useState } from 'react';

import { getBackoffDelayMs } from '../../helpers/backoff';
import { isDefiniteRefusal } from '../../helpers/booking/bookingErrors';
import type { ApiError } from '../../services/errors';
import { bookRide } from '../../services/rides';
import type { BookingRequest, Ride } from '../../services/types';
import { useAppContext, useAppStore } from '../useAppContext';

export type BookingOutcome =
  { ride: Ride; refusal?: never } | { ride?: never; refusal: ApiError };

/** `onOutcome` runs before the stored request is removed. */
export function useBookingRequest(
  onOutcome: (outcome: BookingOutcome, request: BookingRequest) => void
): 'idle' | 'paying' | 'checking' {
  const { api, stores } = useAppContext();
  const request = useAppStore(
    'pendingBooking',
    state => state.booking?.request
  );
  // A request that is already stored on mount may have been sent before.
  const [unansweredRequest, setUnansweredRequest] = useState(request);

  const handleOutcome = useEffectEvent(
    (outcome: BookingOutcome, body: BookingRequest) => {
      onOutcome(outcome, body);
      stores.pendingBooking.getState().finishBooking();
    }
  );

  useEffect(() => {
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendRequest(body: BookingRequest, attemptIndex: number) {
      const outcome = await bookRide(api, body).then(
        ride => ({ ride }),
        (error: unknown) =>
          isDefiniteRefusal(error) ? { refusal: error } : null
      );
      if (isCancelled) {
        return;
      }
      if (outcome) {
        handleOutcome(outcome, body);
        return;
      }
      setUnansweredRequest(body);
      retryTimer = setTimeout(
        () => void sendRequest(body, attemptIndex + 1),
        getBackoffDelayMs(attemptIndex)
      );
    }

    if (request) {
      void sendRequest(request, 0);
    }
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [api, request]);

  if (!request) {
    return 'idle';
  }
  return request === unansweredRequest ? 'checking' : 'paying';
}
