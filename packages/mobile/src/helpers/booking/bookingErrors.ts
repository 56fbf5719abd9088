// What a failed booking request means, and the words for it.

import type { TFunction } from 'i18next';

import { ApiError, hasErrorCode } from '../../services/errors';
import { getErrorMessage } from '../errorMessages';

const DECLINE_REASONS = [
  'insufficient_funds',
  'card_expired',
  'invalid_card',
] as const;

/** Whether `error` proves that the request did not and will not book a ride. */
export function isDefiniteRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const { status, body } = error;
  if (status >= 500) {
    return ['dispatch_unavailable', 'processor_unavailable'].includes(
      body.code
    );
  }
  // These say nothing about an earlier copy of the same request.
  return !['booking_in_progress', 'rate_limited', 'unauthorized'].includes(
    body.code
  );
}

/** Whether the server aborted the booking, so that its offer is used up. */
export function isBookingAborted(error: unknown): boolean {
  return hasErrorCode(error, 'booking_refused', 'dispatch_unavailable');
}

export function getDeclineMessage({ body }: ApiError, t: TFunction): string {
  const reason = DECLINE_REASONS.find(candidate => candidate === body.reason);
  return t(`payment.declined.${reason ?? 'card_declined'}`);
}

export function describeBookingRefusal(error: ApiError, t: TFunction) {
  function describeCause(
    cause: string,
    title: string = t('payment.notBooked')
  ) {
    return { title, message: `${cause} ${t('payment.notCharged')}` };
  }

  switch (error.body.code) {
    case 'declined':
      return describeCause(
        getDeclineMessage(error, t),
        t('payment.declined.title')
      );
    case 'ride_already_active':
      return describeCause(
        t('payment.rideActive.message'),
        t('payment.rideActive.title')
      );
    case 'booking_refused':
      return describeCause(t('payment.refused'));
    case 'payment_method_required':
      return describeCause(t('payment.cardRemoved'));
    case 'profile_incomplete':
      return describeCause(t('payment.profileIncomplete'));
    default:
      return describeCause(getErrorMessage(error, t));
  }
}
