// How dispatch's booking snapshots change a ride, as pure functions. Snapshots
// can be repeated, reordered or skipped, or arrive before the booking commits.
import { addMilliseconds, MINUTE_MS } from '../../common/duration.js';
import type { RideRow } from '../../database/schema/rides.js';
import type { BookingSnapshot } from '../../dispatch-client/dispatch-contract.js';
import {
  cancelAsOperator,
  closeAttempt,
  completeRide,
  reportNoShow,
  waiveCancellationFee,
} from './ride-endings.js';
import { appendEvent, silenceSkippedEvents } from './ride-events.js';
import {
  getDropoffDeadline,
  getVehicleWaitEnd,
  isActiveState,
} from './ride-policy.js';
import {
  evaluateApproach,
  evaluateDelay,
  setEtas,
  startApproach,
} from './ride-tracking.js';

/** When to poll dispatch if no snapshot arrives until then. */
export function getNextPollTime(now: Date): Date {
  return addMilliseconds(now, MINUTE_MS);
}

// The poll also enforces the drop-off deadline, so snapshots cannot defer it further.
function schedulePoll(ride: RideRow, now: Date): Date {
  const pollTime = getNextPollTime(now);
  const deadline = getDropoffDeadline(ride);
  return pollTime < deadline ? pollTime : deadline;
}

function selectNewerSnapshot(
  stored: BookingSnapshot | null,
  received: BookingSnapshot
): BookingSnapshot {
  return stored && stored.version >= received.version ? stored : received;
}

function applyVehicle(ride: RideRow, snapshot: BookingSnapshot): RideRow {
  const { vehicle, remainingPolyline } = snapshot;
  if (!vehicle) {
    // Dispatch can withdraw a vehicle; a final snapshot can omit it.
    return snapshot.status === 'booked'
      ? { ...ride, vehicle, remainingPolyline }
      : ride;
  }
  if (ride.vehicle?.id !== vehicle.id) {
    const assignedAt = new Date(snapshot.assignedAt ?? snapshot.updatedAt);
    return appendEvent(
      { ...ride, vehicle, remainingPolyline },
      'vehicle_assigned',
      assignedAt
    );
  }
  const isOutdated = vehicle.updatedAt < ride.vehicle.updatedAt;
  return isOutdated ? ride : { ...ride, vehicle, remainingPolyline };
}

function applyRoute(ride: RideRow, snapshot: BookingSnapshot): RideRow {
  const { routePolyline } = snapshot;
  const next = {
    ...ride,
    itinerary: ride.itinerary && { ...ride.itinerary, routePolyline },
  };
  const reportedAt = new Date(snapshot.updatedAt);
  const areEtasOutdated = ride.etaReportedAt && reportedAt < ride.etaReportedAt;
  return areEtasOutdated ? next : setEtas(next, snapshot, reportedAt);
}

function applyPickup(
  ride: RideRow,
  { arrivedAt, boardedAt }: BookingSnapshot
): RideRow {
  let next = ride;
  if (arrivedAt && !ride.vehicleArrivedAt && !ride.boardedAt) {
    const time = new Date(arrivedAt);
    next = { ...startApproach(next, time), vehicleArrivedAt: time };
    next = appendEvent(next, 'vehicle_arrived', time);
  }
  if (boardedAt && !ride.boardedAt) {
    const time = new Date(boardedAt);
    next = appendEvent(
      { ...next, state: 'on_board', boardedAt: time },
      'boarded',
      time
    );
  }
  return next;
}

function applyStatus(
  ride: RideRow,
  snapshot: BookingSnapshot,
  now: Date
): RideRow {
  switch (snapshot.status) {
    case 'completed':
      return completeRide(ride, new Date(snapshot.completedAt ?? now));
    case 'no_show':
      return reportNoShow(ride, new Date(snapshot.noShowAt ?? now));
    case 'cancelled':
      return cancelAsOperator(ride, new Date(snapshot.cancelledAt ?? now));
    default:
      return {
        ...evaluateDelay(evaluateApproach(ride, now), now),
        pollDueAt: schedulePoll(ride, now),
      };
  }
}

function applyToActiveRide(
  ride: RideRow,
  snapshot: BookingSnapshot,
  now: Date
): RideRow {
  let next = applyVehicle(ride, snapshot);
  next = applyRoute(next, snapshot);
  next = applyPickup(next, snapshot);
  next = applyStatus(next, snapshot, now);
  return silenceSkippedEvents(next, ride.events.length);
}

// The state stays. The rider's fee lapses if the operator had cancelled too.
function applyToEndedRide(
  ride: RideRow,
  snapshot: BookingSnapshot,
  now: Date
): RideRow {
  const hasOperatorCancelled =
    snapshot.cancelledBy === 'operator' ||
    (snapshot.noShowAt !== null &&
      new Date(snapshot.noShowAt) < getVehicleWaitEnd(ride));
  return hasOperatorCancelled ? waiveCancellationFee(ride, now) : ride;
}

export function applySnapshot(
  ride: RideRow,
  snapshot: BookingSnapshot,
  now: Date
): RideRow {
  if (ride.attemptId) {
    return {
      ...ride,
      earlySnapshot: selectNewerSnapshot(ride.earlySnapshot, snapshot),
    };
  }
  if (!ride.bookedAt) {
    return ride;
  }
  if (snapshot.version <= ride.dispatchVersion) {
    // Time alone can bring the vehicle within 10 minutes.
    return evaluateApproach(ride, now);
  }
  const next = isActiveState(ride.state)
    ? applyToActiveRide(ride, snapshot, now)
    : applyToEndedRide(ride, snapshot, now);
  return {
    ...next,
    dispatchVersion: snapshot.version,
    isFareWaived: next.isFareWaived || snapshot.refundedAt !== null,
  };
}

/** Books the open ride with dispatch's confirmation, or a newer early snapshot. */
export function confirmBooking(
  ride: RideRow,
  confirmation: BookingSnapshot,
  now: Date
): RideRow {
  const bookedRide: RideRow = {
    ...closeAttempt(ride),
    state: 'booked',
    bookedAt: now,
  };
  return applySnapshot(
    appendEvent(bookedRide, 'booked', now),
    selectNewerSnapshot(ride.earlySnapshot, confirmation),
    now
  );
}
