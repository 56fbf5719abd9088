// Names a coordinate after the nearest address, without moving it there.

import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { convertPlace } from '../../helpers/booking/tripEnds';
import { getDistanceM } from '../../helpers/geometry';
import type { Coordinate } from '../../platform/map';
import { findNearestPlace } from '../../services/places';
import type { TripEnd } from '../../stores/tripDraftStore';
import { useAppContext } from '../useAppContext';

/** A place further away than this is only "near" the coordinate. */
const MAX_ADDRESS_DISTANCE_M = 50;

/** Without an answer from the server, `end` is named by its coordinate. */
export function useAddressLookup(coordinate: Coordinate | null) {
  const { t } = useTranslation();
  const { api } = useAppContext();
  const {
    data: place,
    isLoading,
    failureCount,
  } = useQuery({
    queryKey: ['nearestPlace', coordinate],
    queryFn: coordinate
      ? ({ signal }) => findNearestPlace(api, coordinate, signal)
      : skipToken,
  });

  function createEnd({ lat, lng }: Coordinate): TripEnd {
    if (!place) {
      const name = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
      return { name, detail: null, lat, lng };
    }
    const isDistant =
      getDistanceM(place, { lat, lng }) > MAX_ADDRESS_DISTANCE_M;
    const name = isDistant
      ? t('booking.nearPlace', { name: place.name })
      : place.name;
    return { ...convertPlace(place), name, lat, lng };
  }

  return {
    end: coordinate && createEnd(coordinate),
    hasAddress: place !== undefined,
    isResolving: isLoading && failureCount === 0,
  };
}
