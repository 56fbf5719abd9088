// How the vehicle's position and ETAs change an active ride, as pure functions.
import { addMilliseconds, MINUTE_MS } from '../../common/duration.js';
import type { RideRow } from '../../database/schema/rides.js';
import type { RidePosition } from '../../dispatch-client/dispatch-contract.js';
import { appendEvent } from './ride-events.js';
import { getPoolingDelayMinutes, isActiveState } from './ride-policy.js';

/** The columns that a position reads and writes. */
export type TrackedRide = Pick<
  RideRow,
  | 'id'
  | 'version'
  | 'state'
  | 'events'
  | 'vehicle'
  | 'remainingPolyline'
  | 'pickupEta'
  | 'dropoffEta'
  | 'bookedDropoffEta'
  | 'notifiedDropoffEta'
  | 'etaReportedAt'
>;

const APPROACH_THRESHOLD_MS = 10 * MINUTE_MS;
const NOTABLE_ETA_CHANGE_MS = 5 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

export function startApproach<Ride extends TrackedRide>(
  ride: Ride,
  time: Date
): Ride {
  if (ride.state !== 'booked') {
    return ride;
  }
  return appendEvent(
    { ...ride, state: 'vehicle_approaching' },
    'vehicle_approaching',
    time
  );
}

/** Starts the approach if a vehicle is at most 10 minutes away. */
export function evaluateApproach<Ride extends TrackedRide>(
  ride: Ride,
  now: Date
): Ride {
  const isNear =
    ride.vehicle !== null &&
    ride.pickupEta !== null &&
    ride.pickupEta <= addMilliseconds(now, APPROACH_THRESHOLD_MS);
  return isNear ? startApproach(ride, now) : ride;
}

/** Adds an event if the drop-off has moved 5 minutes since the last one. */
export function evaluateDelay<Ride extends TrackedRide>(
  ride: Ride,
  now: Date
): Ride {
  const { dropoffEta, notifiedDropoffEta } = ride;
  const changeMs = dropoffEta.getTime() - notifiedDropoffEta.getTime();
  if (Math.abs(changeMs) < NOTABLE_ETA_CHANGE_MS) {
    return ride;
  }
  return appendEvent(
    { ...ride, notifiedDropoffEta: dropoffEta },
    'dropoff_eta_changed',
    now,
    {
      dropoffEta: dropoffEta.toISOString(),
      delayMinutes: getPoolingDelayMinutes(ride),
    }
  );
}

export function setEtas<Ride extends TrackedRide>(
  ride: Ride,
  etas: { pickupEta: string; dropoffEta: string },
  etaReportedAt: Date
): Ride {
  return {
    ...ride,
    pickupEta: new Date(etas.pickupEta),
    dropoffEta: new Date(etas.dropoffEta),
    etaReportedAt,
  };
}

/**
 * Returns `ride` itself unless the position is a current one of its assigned
 * vehicle. A position from the future would block all that follow.
 */
export function applyPosition(
  ride: TrackedRide,
  position: RidePosition,
  now: Date
): TrackedRide {
  const { vehicle, remainingPolyline } = position;
  const measuredAt = new Date(vehicle.updatedAt);
  if (
    !isActiveState(ride.state) ||
    ride.vehicle?.id !== vehicle.id ||
    measuredAt < new Date(ride.vehicle.updatedAt) ||
    measuredAt > addMilliseconds(now, MAX_CLOCK_SKEW_MS)
  ) {
    return ride;
  }
  let next: TrackedRide = { ...ride, vehicle, remainingPolyline };
  if (!ride.etaReportedAt || measuredAt > ride.etaReportedAt) {
    next = setEtas(next, position, measuredAt);
  }
  return evaluateDelay(evaluateApproach(next, now), now);
}

/** Whether a position changed more than a position message conveys. */
export function needsNewVersion(
  before: TrackedRide,
  after: TrackedRide
): boolean {
  return (
    after.events.length !== before.events.length ||
    getPoolingDelayMinutes(after) !== getPoolingDelayMinutes(before)
  );
}
