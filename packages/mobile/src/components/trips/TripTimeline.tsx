// What happened on a ride, or is planned to.

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Formatter } from '../../helpers/formatter';
import { useFormatter } from '../../hooks/useFormatter';
import type { Ride } from '../../services/types';
import { Card } from '../Card';
import { Timeline, type TimelineItem } from '../Timeline';

type TripTimelineProps = {
  ride: Ride;
};

export function TripTimeline({ ride }: TripTimelineProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const booking: TimelineItem = {
    marker: 'stop',
    title: t('trips.timeline.booked'),
    detail: t('trips.timeline.route', {
      origin: ride.originAddress,
      destination: ride.destAddress,
    }),
    time: formatter.formatTime(ride.bookedAt ?? ride.createdAt),
    leg: 'ride',
  };
  const pickup = buildPickupItem(ride, t, formatter);
  const end = buildEndItem(ride, t, formatter);
  const hasEndedBeforePickup = end.marker === 'cancelled' && !ride.boardedAt;

  return (
    <Card>
      <Timeline
        items={hasEndedBeforePickup ? [booking, end] : [booking, pickup, end]}
      />
    </Card>
  );
}

function buildPickupItem(
  ride: Ride,
  t: TFunction,
  formatter: Formatter
): TimelineItem {
  return {
    marker: 'stop',
    title: ride.boardedAt
      ? t('trips.timeline.pickedUp')
      : t('trips.timeline.pickup'),
    detail: ride.pickupStop.name,
    time: ride.boardedAt
      ? formatter.formatTime(ride.boardedAt)
      : formatter.formatTimeRange(ride.pickupFrom, ride.pickupTo),
    leg: 'ride',
  };
}

function buildEndItem(
  ride: Ride,
  t: TFunction,
  formatter: Formatter
): TimelineItem {
  const time = formatter.formatTime(ride.endedAt ?? ride.dropoffEta);
  if (ride.state === 'no_show') {
    return {
      marker: 'cancelled',
      title: t('trips.timeline.noShow'),
      detail: ride.pickupStop.name,
      time,
    };
  }
  if (ride.state === 'cancelled') {
    const title =
      ride.cancelReason === 'rider'
        ? t('trips.timeline.cancelledByRider')
        : t('trips.timeline.cancelledByOperator');
    return { marker: 'cancelled', title, time };
  }
  return {
    marker: 'stop',
    title:
      ride.state === 'completed'
        ? t('trips.timeline.droppedOff')
        : t('trips.timeline.dropoff'),
    detail: ride.dropoffStop.name,
    time,
  };
}
