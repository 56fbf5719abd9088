// What a ride's stored state means for the rider: fees, deadlines and delay.
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../common/duration.js';
import type {
  BilledService,
  Obligation,
} from '../../database/schema/payments.js';
import type { RideRow, RideState } from '../../database/schema/rides.js';

const VEHICLE_WAIT_MS = 3 * MINUTE_MS;
const RATING_WINDOW_MS = 168 * HOUR_MS;
const MAX_DROPOFF_OVERRUN_MS = 2 * HOUR_MS;

export function isActiveState(state: RideState): boolean {
  return (
    state === 'booked' ||
    state === 'vehicle_approaching' ||
    state === 'on_board'
  );
}

function isTerminalState(state: RideState): boolean {
  return state === 'completed' || state === 'cancelled' || state === 'no_show';
}

export function getFreeCancellationEnd(
  bookedAt: Date,
  cancelFreeMinutes: number
): Date {
  return addMilliseconds(bookedAt, cancelFreeMinutes * MINUTE_MS);
}

/** Returns null if the ride cannot be cancelled. */
export function getCancellationFeeCents(
  ride: RideRow,
  cancelFreeMinutes: number,
  now: Date
): number | null {
  if (ride.state === 'booked') {
    return 0;
  }
  if (ride.state !== 'vehicle_approaching' || !ride.bookedAt) {
    return null;
  }
  const isFree =
    now <= getFreeCancellationEnd(ride.bookedAt, cancelFreeMinutes);
  return isFree ? 0 : getChargedCents(ride);
}

export function getChargedCents(ride: RideRow): number {
  return ride.bookedAt && !ride.isFareWaived ? ride.fareCents : 0;
}

export function getObligation(ride: RideRow): Obligation {
  if (!isTerminalState(ride.state)) {
    return 'undecided';
  }
  return ride.isFareWaived ? 'waived' : 'owed';
}

export function getBilledService({ state }: RideRow): BilledService {
  if (state === 'cancelled') {
    return 'late_cancellation';
  }
  return state === 'no_show' ? 'no_show' : 'ride';
}

/** The earliest time at which the driver may report a no-show. */
export function getVehicleWaitEnd(ride: RideRow): Date {
  return addMilliseconds(ride.pickupTo, VEHICLE_WAIT_MS);
}

/** The last instant at which a rating is accepted; null unless completed. */
export function getRatingDeadline({ state, endedAt }: RideRow): Date | null {
  return state === 'completed' && endedAt
    ? addMilliseconds(endedAt, RATING_WINDOW_MS)
    : null;
}

export function isRatingWindowOpen(ride: RideRow, now: Date): boolean {
  const deadline = getRatingDeadline(ride);
  return deadline !== null && now <= deadline;
}

/** From this time on, a ride that is still active is abandoned. */
export function getDropoffDeadline(ride: RideRow): Date {
  return addMilliseconds(ride.dropoffEta, MAX_DROPOFF_OVERRUN_MS);
}

/** The signed change against the booked drop-off time, from one minute on. */
export function getPoolingDelayMinutes(
  ride: Pick<RideRow, 'dropoffEta' | 'bookedDropoffEta'>
): number {
  const delayMinutes =
    (ride.dropoffEta.getTime() - ride.bookedDropoffEta.getTime()) / MINUTE_MS;
  return Math.abs(delayMinutes) < 1 ? 0 : Math.round(delayMinutes);
}
