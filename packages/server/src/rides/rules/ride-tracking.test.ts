// How a position changes a ride.
import { describe, expect, test } from 'vitest';
import {
  createBookedRide,
  createIsoTime,
  createPosition,
  createTime,
  createVehicle,
  listEventTypes,
} from '../../../test/rides/ride-fixtures.js';
import { applyPosition, needsNewVersion } from './ride-tracking.js';

const assignedRide = createBookedRide({ vehicle: createVehicle(1) });

function moveDropoff(ride, nowMinutes, dropoffEta) {
  return applyPosition(
    ride,
    createPosition(nowMinutes, { dropoffEta }),
    createTime(nowMinutes)
  );
}

function listDelays(ride) {
  return ride.events
    .filter(event => event.type === 'dropoff_eta_changed')
    .map(event => event.delayMinutes);
}

test('a position replaces the vehicle, the route and the ETAs', () => {
  const position = createPosition(2, { pickupEta: createIsoTime(16) });
  expect(applyPosition(assignedRide, position, createTime(2))).toMatchObject({
    vehicle: position.vehicle,
    remainingPolyline: position.remainingPolyline,
    pickupEta: createTime(16),
  });
});

test.each([
  ['before an assignment', createBookedRide(), createPosition(2)],
  [
    'after the drop-off',
    { ...assignedRide, state: 'completed' },
    createPosition(2),
  ],
  ['older than the stored one', assignedRide, createPosition(0.5)],
  ['from the future', assignedRide, createPosition(4)],
  [
    'of another vehicle',
    assignedRide,
    createPosition(2, { vehicle: createVehicle(2, { id: 'vehicle-2' }) }),
  ],
])('a position %s is ignored', (_description, ride, position) => {
  expect(applyPosition(ride, position, createTime(2))).toBe(ride);
});

test("a position's ETAs do not replace those of a newer snapshot", () => {
  const ride = {
    ...assignedRide,
    dropoffEta: createTime(33),
    etaReportedAt: createTime(3),
  };
  expect(
    applyPosition(ride, createPosition(2), createTime(3)).dropoffEta
  ).toEqual(createTime(33));
});

describe('the approach', () => {
  test('does not start just over 10 minutes before the pickup', () => {
    expect(
      applyPosition(assignedRide, createPosition(4), createTime(5, -1)).state
    ).toBe('booked');
  });

  test('starts 10 minutes before the pickup', () => {
    const ride = applyPosition(assignedRide, createPosition(4), createTime(5));
    expect(ride.state).toBe('vehicle_approaching');
    expect(listEventTypes(ride)).toEqual(['booked', 'vehicle_approaching']);
  });

  test('does not end when the pickup moves away again', () => {
    const ride = applyPosition(assignedRide, createPosition(5), createTime(5));
    const position = createPosition(6, { pickupEta: createIsoTime(25) });
    expect(applyPosition(ride, position, createTime(6)).state).toBe(
      'vehicle_approaching'
    );
  });
});

describe('a delay event', () => {
  test.each([
    [createIsoTime(35, -1), []],
    [createIsoTime(35), [5]],
    [createIsoTime(25, 1), []],
    [createIsoTime(25), [-5]],
  ])('for a drop-off at %s is %j', (dropoffEta, expected) => {
    expect(listDelays(moveDropoff(assignedRide, 2, dropoffEta))).toEqual(
      expected
    );
  });

  test('is measured from the last notified drop-off', () => {
    let ride = assignedRide;
    for (const [index, dropoffMinutes] of [33, 36, 40, 41].entries()) {
      ride = moveDropoff(ride, 2 + index, createIsoTime(dropoffMinutes));
    }
    expect(listDelays(ride)).toEqual([6, 11]);
  });
});

test.each([
  [createIsoTime(30, 30_000), false],
  [createIsoTime(31), true],
])('a drop-off at %s needs a new version: %s', (dropoffEta, expected) => {
  expect(
    needsNewVersion(assignedRide, moveDropoff(assignedRide, 2, dropoffEta))
  ).toBe(expected);
});
