// The offers for the trip draft and the selected one, replaced when it expires.

import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Coordinate } from '../../platform/map';
import { getQueryError } from '../../services/errors';
import { listOffers } from '../../services/offers';
import { useAppContext, useAppStore, useIsSignedIn } from '../useAppContext';
import { useOfferExpiry } from './useOfferExpiry';
import { useTripOptions } from './useTripOptions';

export function useOffers(
  origin: Coordinate | null,
  destination: Coordinate | null
) {
  const { api } = useAppContext();
  const { passengers, mobilityNeeds, isProfileLoading } = useTripOptions();
  const { offerRevision, haveOffersExpired, discardOffers, acknowledgeExpiry } =
    useAppStore('tripDraft', state => state);
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const request =
    origin && destination
      ? {
          from: { lat: origin.lat, lng: origin.lng },
          to: { lat: destination.lat, lng: destination.lng },
          passengers,
          mobilityNeeds,
        }
      : null;
  const query = useQuery({
    // A guest who has signed in gets fresh offers.
    queryKey: ['offers', request, offerRevision, isSignedIn],
    queryFn: request
      ? ({ signal }) => listOffers(api, request, signal)
      : skipToken,
    enabled: request !== null && isFocused && !isProfileLoading,
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const error = getQueryError(query);
  const offers = request && !error ? query.data : undefined;
  const selectedOffer =
    offers?.find(offer => offer.id === selectedId) ?? offers?.[0] ?? null;
  const isUpdating = query.isFetching || query.isPlaceholderData;

  useOfferExpiry(isUpdating ? null : selectedOffer, () =>
    discardOffers('expired')
  );
  // The notice about the expiry has been seen once the rider leaves the screen.
  useEffect(
    () => (isFocused ? acknowledgeExpiry : undefined),
    [isFocused, acknowledgeExpiry]
  );

  return {
    offers,
    selectedOffer,
    error,
    /** While true, `offers` are those of the previous request. */
    isUpdating,
    haveOffersExpired,
    selectOffer: setSelectedId,
    refetchOffers: () => void query.refetch(),
  };
}
