// The phases that the app tells apart within a ride's states.

import type { Ride } from '../../services/types';
import { isRideActive } from '../rideStates';
import { addMinutes } from '../time';

export type RidePhase =
  | 'walk'
  | 'approach'
  | 'arrived'
  | 'onBoard'
  | 'droppedOff'
  | 'cancelledByRider'
  | 'cancelledByOperator'
  | 'noShow';

/** How long the app goes on following a ride that has ended in a phase. */
const RETENTION_MINUTES: Partial<Record<RidePhase, number>> = {
  droppedOff: 30,
  // The rider may learn of these only when they next open the app.
  cancelledByOperator: 24 * 60,
  noShow: 24 * 60,
};

export function getRidePhase(ride: Ride): RidePhase {
  switch (ride.state) {
    case 'requested':
    case 'booked':
      return 'walk';
    case 'vehicle_approaching':
      return ride.vehicleArrivedAt ? 'arrived' : 'approach';
    case 'on_board':
      return 'onBoard';
    case 'completed':
      return 'droppedOff';
    case 'no_show':
      return 'noShow';
    case 'cancelled':
      return ride.cancelReason === 'rider'
        ? 'cancelledByRider'
        : 'cancelledByOperator';
  }
}

export function isBeforeBoarding(ride: Ride): boolean {
  return ride.state === 'booked' || ride.state === 'vehicle_approaching';
}

/** When the ride stops being the current one; null while it is active. */
export function getRetentionEnd(ride: Ride): number | null {
  if (isRideActive(ride)) {
    return null;
  }
  const minutes = RETENTION_MINUTES[getRidePhase(ride)];
  return minutes ? addMinutes(ride.endedAt ?? ride.updatedAt, minutes) : 0;
}

/** False while a capture, a release or a refund is still to come. */
export function isPaymentSettled({ payment, chargedCents }: Ride): boolean {
  return chargedCents > 0
    ? payment.status === 'captured'
    : ['released', 'refunded', 'failed'].includes(payment.status);
}
