// Cancelling a ride: gets the current fee, then cancels for no more than that.

import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../services/errors';
import { queryKeys } from '../../services/queryKeys';
import { cacheRide } from '../../services/rideCache';
import { cancelRide, getRide } from '../../services/rides';
import type { Ride } from '../../services/types';
import { useAppContext } from '../useAppContext';

/** The fee on screen. It changes only after the server has refused it. */
export interface CancellationQuote {
  feeCents: number;
  hasChanged: boolean;
}

export function useRideCancellation(ride: Ride) {
  const { t } = useTranslation();
  const { api, queryClient, stores } = useAppContext();
  const [quote, setQuote] = useState<CancellationQuote | null>(null);

  function showQuote(feeCents: number | null) {
    setQuote(feeCents === null ? null : { feeCents, hasChanged: false });
    if (feeCents === null) {
      stores.banner.getState().showBanner({
        tone: 'warning',
        icon: CircleAlert,
        title: t('ride.cancel.tooLate'),
      });
    }
  }

  // No snapshot is sent when the free period ends, so the cached fee may be low.
  const quoteRequest = useMutation({
    mutationFn: () => getRide(api, ride.id),
    onSuccess: snapshot =>
      showQuote(cacheRide(queryClient, snapshot).cancellationFeeCents),
    onError: () => showQuote(ride.cancellationFeeCents),
  });

  const cancellation = useMutation({
    mutationFn: (feeCents: number) => cancelRide(api, ride.id, feeCents),
    onSuccess(snapshot) {
      setQuote(null);
      cacheRide(queryClient, snapshot);
    },
    onError(error) {
      if (hasErrorCode(error, 'cancellation_fee_changed')) {
        const feeCents = error.body.feeCents ?? ride.fareCents;
        setQuote({ feeCents, hasChanged: true });
      } else if (hasErrorCode(error, 'ride_not_cancellable')) {
        showQuote(null);
        void queryClient.invalidateQueries({
          queryKey: queryKeys.ride(ride.id),
        });
      }
    },
  });
  const isErrorShownAsQuote = hasErrorCode(
    cancellation.error,
    'cancellation_fee_changed'
  );

  return {
    quote,
    isQuoting: quoteRequest.isPending,
    isCancelling: cancellation.isPending,
    error: isErrorShownAsQuote ? null : cancellation.error,
    requestQuote() {
      cancellation.reset();
      quoteRequest.mutate();
    },
    confirmFee: (feeCents: number) =>
      cancellation.mutateAsync(feeCents).catch(() => undefined),
    dismissQuote: () => setQuote(null),
  };
}
