// Both ends of the trip draft, with the current location as a real address.

import { useTranslation } from 'react-i18next';

import type { DraftEnd } from '../../stores/tripDraftStore';
import { useAppStore } from '../useAppContext';
import { useLocationWatch } from '../useLocationWatch';
import { useAddressLookup } from './useAddressLookup';
import { useRiderLocation } from './useRiderLocation';

export function useTripEnds() {
  const { t } = useTranslation();
  const { origin, destination } = useAppStore('tripDraft', state => state);
  const usesLocation = [origin, destination].includes('currentLocation');
  useLocationWatch(usesLocation);
  const { status, position } = useRiderLocation();
  const lookup = useAddressLookup(usesLocation ? position : null);

  function resolveEnd(end: DraftEnd) {
    return end === 'currentLocation' ? lookup.end : end;
  }

  function getEndName(end: DraftEnd): string | null {
    return end === 'currentLocation' && !lookup.hasAddress
      ? t('booking.currentLocation')
      : (resolveEnd(end)?.name ?? null);
  }

  return {
    origin: resolveEnd(origin),
    destination: resolveEnd(destination),
    names: { origin: getEndName(origin), destination: getEndName(destination) },
    isLocating: usesLocation && status === 'locating',
    isResolvingAddress: lookup.isResolving,
  };
}
