// The transitions into a terminal state, as pure functions.
import type { RideRow } from '../../database/schema/rides.js';
import { appendEvent } from './ride-events.js';
import { getVehicleWaitEnd } from './ride-policy.js';

function endRide(
  ride: RideRow,
  state: 'completed' | 'cancelled' | 'no_show',
  endedAt: Date
): RideRow {
  return { ...ride, state, endedAt, remainingPolyline: null, pollDueAt: null };
}

export function completeRide(ride: RideRow, completedAt: Date): RideRow {
  return appendEvent(
    endRide(ride, 'completed', completedAt),
    'completed',
    completedAt
  );
}

/** A report that comes too early, or after boarding, is the operator's fault. */
export function reportNoShow(ride: RideRow, reportedAt: Date): RideRow {
  if (reportedAt < getVehicleWaitEnd(ride) || ride.boardedAt) {
    return cancelAsOperator(ride, reportedAt);
  }
  return appendEvent(
    endRide(ride, 'no_show', reportedAt),
    'no_show',
    reportedAt
  );
}

export function cancelAsRider(
  ride: RideRow,
  feeCents: number,
  now: Date
): RideRow {
  const cancelledRide: RideRow = {
    ...endRide(ride, 'cancelled', now),
    cancelReason: 'rider',
    isFareWaived: feeCents === 0,
    cancellationDueAt: now,
  };
  return appendEvent(cancelledRide, 'cancelled', now, { isNotable: false });
}

export function cancelAsOperator(ride: RideRow, cancelledAt: Date): RideRow {
  const cancelledRide: RideRow = {
    ...endRide(ride, 'cancelled', ride.endedAt ?? cancelledAt),
    cancelReason: 'operator',
    isFareWaived: true,
  };
  return appendEvent(cancelledRide, 'cancelled', cancelledAt);
}

/** Lifts the rider's cancellation fee when no vehicle would have come anyway. */
export function waiveCancellationFee(ride: RideRow, now: Date): RideRow {
  const isFeeOwed = ride.cancelReason === 'rider' && !ride.isFareWaived;
  return isFeeOwed ? cancelAsOperator(ride, now) : ride;
}

/** Ends a ride that dispatch has lost or never finished, and tells dispatch. */
export function abandonRide(ride: RideRow, now: Date): RideRow {
  return { ...cancelAsOperator(ride, now), cancellationDueAt: now };
}

/** Ends the booking attempt and leaves the ride `requested`, for a retry. */
export function closeAttempt(ride: RideRow): RideRow {
  return {
    ...ride,
    attemptId: null,
    attemptDeadline: null,
    earlySnapshot: null,
  };
}

/** Ends the booking attempt for good; dispatch may hold a booking for it. */
export function abortAttempt(ride: RideRow, now: Date): RideRow {
  return {
    ...endRide(closeAttempt(ride), 'cancelled', now),
    cancelReason: 'booking_failed',
    isFareWaived: true,
    cancellationDueAt: now,
  };
}
