// A ride's state in a word.

import { useTranslation } from 'react-i18next';

import type { Ride } from '../../services/types';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';

type RideStatus = Ride['state'] | 'refunded';

const STATUS_TONES: Record<RideStatus, Tone> = {
  requested: 'neutral',
  booked: 'accent',
  vehicle_approaching: 'accent',
  on_board: 'accent',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'warning',
  refunded: 'neutral',
};

export function getRideStatus(ride: Ride): RideStatus {
  return ride.state !== 'cancelled' && ride.payment.status === 'refunded'
    ? 'refunded'
    : ride.state;
}

type RideStatusBadgeProps = {
  ride: Ride;
};

export function RideStatusBadge({ ride }: RideStatusBadgeProps) {
  const { t } = useTranslation();
  const status = getRideStatus(ride);
  return (
    <Badge label={t(`trips.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
