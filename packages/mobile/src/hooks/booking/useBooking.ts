// Books an offer, and leaves Payment confirm according to the outcome.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isBookingAborted } from '../../helpers/booking/bookingErrors';
import type { RootStackParamList } from '../../navigation/types';
import type { ApiError } from '../../services/errors';
import { queryKeys } from '../../services/queryKeys';
import { cacheRide } from '../../services/rideCache';
import type { BookingRequest } from '../../services/types';
import { useAppContext } from '../useAppContext';
import { useBookingRequest, type BookingOutcome } from './useBookingRequest';
import { useOfferExpiry } from './useOfferExpiry';
import { useShowRide } from './useShowRide';

/** A decline is reported only while `cardId` is the card that was declined. */
export function useBooking(
  { offer, originAddress, destAddress }: RootStackParamList['PaymentConfirm'],
  cardId: string | undefined
) {
  const navigation = useNavigation();
  const showRide = useShowRide();
  const { queryClient, stores } = useAppContext();
  const [outcome, setOutcome] = useState<BookingOutcome | null>(null);
  const [attemptedCardId, setAttemptedCardId] = useState<string | null>();
  const phase = useBookingRequest(handleOutcome);
  const isPending = phase !== 'idle';
  const ride = outcome?.ride;
  const refusal = outcome?.refusal ?? null;
  const isRefusedAsExpired = refusal?.body.code === 'offer_expired';
  const isDeclineOutdated =
    refusal?.body.code === 'declined' && attemptedCardId !== cardId;
  const isOfferOpen =
    !isPending && !ride && !isRefusedAsExpired && !isBookingAborted(refusal);

  function handleOutcome(nextOutcome: BookingOutcome, request: BookingRequest) {
    setOutcome(nextOutcome);
    setAttemptedCardId(request.paymentMethodId);
    if (nextOutcome.ride) {
      cacheRide(queryClient, nextOutcome.ride);
      stores.currentRide.getState().setRideId(nextOutcome.ride.id);
    } else {
      discardOutdatedData(nextOutcome.refusal);
    }
  }

  function discardOutdatedData(error: ApiError) {
    const { code } = error.body;
    if (code === 'offer_expired') {
      stores.tripDraft.getState().discardOffers('expired');
    } else if (isBookingAborted(error)) {
      stores.tripDraft.getState().discardOffers('refused');
    } else if (code === 'payment_method_required') {
      void queryClient.invalidateQueries({
        queryKey: queryKeys.paymentMethods,
      });
    } else if (code === 'profile_incomplete') {
      // New terms are not asked for while there is a current ride, even an ended one.
      stores.currentRide.getState().setRideId(null);
      void queryClient.invalidateQueries({ queryKey: queryKeys.user });
      void queryClient.invalidateQueries({ queryKey: queryKeys.area });
    }
  }

  usePreventRemove(isPending, () => undefined);

  useOfferExpiry(isOfferOpen ? offer : null, () => {
    stores.tripDraft.getState().discardOffers('expired');
    navigation.goBack();
  });

  // The screen can only be left after a render in which nothing is pending.
  useEffect(() => {
    if (isPending) {
      return;
    }
    if (ride) {
      showRide(ride.id);
      stores.tripDraft.getState().resetDraft();
    } else if (isRefusedAsExpired) {
      navigation.goBack();
    }
  }, [navigation, stores, showRide, isPending, ride, isRefusedAsExpired]);

  function bookOffer(paymentMethodId: string) {
    const { origin, destination, passengers, mobilityNeeds } =
      stores.tripDraft.getState();
    setOutcome(null);
    stores.pendingBooking.getState().startBooking({
      request: {
        offerId: offer.id,
        originAddress,
        destAddress,
        paymentMethodId,
      },
      offer,
      draft: {
        origin,
        destination,
        passengers,
        mobilityNeeds,
        paymentMethodId,
      },
    });
  }

  return {
    phase: ride || isRefusedAsExpired ? 'paying' : phase,
    isOfferOpen,
    refusal: isRefusedAsExpired || isDeclineOutdated ? null : refusal,
    bookOffer,
  } as const;
}
