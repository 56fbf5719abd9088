// Ride rows, snapshots and positions for the tests of the pure ride rules.
// Times are minutes after the booking: pickup from 15 to 20, drop-off at 30.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/common/duration.js';
import { bookingSnapshotSchema } from '../../src/dispatch-client/dispatch-contract.js';
import { confirmBooking } from '../../src/rides/rules/ride-snapshots.js';

const BOOKED_AT_MS = Date.parse('2027-03-01T09:00:00Z');

export function createTime(minutes, milliseconds = 0) {
  return new Date(BOOKED_AT_MS + minutes * MINUTE_MS + milliseconds);
}

export function createIsoTime(minutes, milliseconds = 0) {
  return createTime(minutes, milliseconds).toISOString();
}

export function createVehicle(measuredAtMinutes, changes = {}) {
  return {
    id: 'vehicle-1',
    plate: 'AUB-OR 1',
    description: 'White van',
    heading: 0,
    lat: 48.5,
    lng: 11.5,
    updatedAt: createIsoTime(measuredAtMinutes),
    ...changes,
  };
}

export function createSnapshot(changes = {}) {
  return bookingSnapshotSchema.parse({
    rideId: randomUUID(),
    version: 2,
    updatedAt: createIsoTime(0),
    status: 'booked',
    pickupEta: createIsoTime(15),
    dropoffEta: createIsoTime(30),
    routePolyline: '??',
    ...changes,
  });
}

export function createPosition(measuredAtMinutes, changes = {}) {
  return {
    vehicle: createVehicle(measuredAtMinutes),
    pickupEta: createIsoTime(15),
    dropoffEta: createIsoTime(30),
    remainingPolyline: '??',
    ...changes,
  };
}

export function createOpenRide() {
  return {
    state: 'requested',
    attemptId: 'attempt-1',
    earlySnapshot: null,
    dispatchVersion: 0,
    events: [],
    itinerary: null,
    vehicle: null,
    fareCents: 350,
    isFareWaived: false,
    cancelReason: null,
    pickupTo: createTime(20),
    dropoffEta: createTime(30),
    bookedDropoffEta: createTime(30),
    notifiedDropoffEta: createTime(30),
    etaReportedAt: null,
    bookedAt: null,
    vehicleArrivedAt: null,
    boardedAt: null,
    endedAt: null,
  };
}

export function createBookedRide(changes = {}) {
  return {
    ...confirmBooking(
      createOpenRide(),
      createSnapshot({ version: 1 }),
      createTime(0)
    ),
    ...changes,
  };
}

export function listEventTypes(ride) {
  return ride.events.map(event => event.type);
}
