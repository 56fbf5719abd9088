// An offer as a timeline: walk, pickup stop, drop-off stop, destination.

import type { TFunction } from 'i18next';

import type { TimelineItem } from '../../components/Timeline';
import type { Offer } from '../../services/types';
import type { Formatter } from '../formatter';
import { addMinutes, getMinutesBetween } from '../time';

/** When the rider reaches the destination, after the final walk. */
export function getFinalArrival(offer: Offer): number {
  return addMinutes(offer.arrivalEta, offer.walkFromStopMinutes);
}

export function buildItinerary(
  offer: Offer,
  destinationName: string,
  t: TFunction,
  { formatDistance, formatMinutes, formatTime, formatTimeRange }: Formatter
): TimelineItem[] {
  const rideMinutes = getMinutesBetween(offer.pickupFrom, offer.arrivalEta);
  return [
    {
      marker: 'walk',
      title: t('booking.itinerary.walk', {
        duration: formatMinutes(offer.walkToStopMinutes),
        distance: formatDistance(offer.walkToStopM),
      }),
      time: formatTime(addMinutes(offer.pickupFrom, -offer.walkToStopMinutes)),
      leg: 'walk',
    },
    {
      marker: 'stop',
      title: offer.originStop.name,
      detail: t('booking.itinerary.ride', {
        duration: formatMinutes(rideMinutes),
      }),
      time: formatTimeRange(offer.pickupFrom, offer.pickupTo),
      leg: 'ride',
    },
    {
      marker: 'stop',
      title: offer.destStop.name,
      detail: t('booking.itinerary.finalWalk', {
        duration: formatMinutes(offer.walkFromStopMinutes),
        distance: formatDistance(offer.walkFromStopM),
      }),
      time: formatTime(offer.arrivalEta),
      leg: 'walk',
    },
    {
      marker: 'destination',
      title: destinationName,
      time: formatTime(getFinalArrival(offer)),
    },
  ];
}
