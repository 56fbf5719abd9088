// How booking snapshots change a ride.
import { describe, expect, test } from 'vitest';
import {
  createBookedRide,
  createIsoTime,
  createOpenRide,
  createSnapshot,
  createTime,
  createVehicle,
  listEventTypes,
} from '../../../test/rides/ride-fixtures.js';
import { abortAttempt, cancelAsRider } from './ride-endings.js';
import { applySnapshot, confirmBooking } from './ride-snapshots.js';

const assigned = createSnapshot({
  status: 'assigned',
  vehicle: createVehicle(1),
  assignedAt: createIsoTime(1),
});
const arrived = {
  ...assigned,
  version: 3,
  status: 'arrived',
  arrivedAt: createIsoTime(15),
};
const onBoard = {
  ...arrived,
  version: 4,
  status: 'on_board',
  boardedAt: createIsoTime(16),
};
const completed = {
  ...onBoard,
  version: 5,
  status: 'completed',
  completedAt: createIsoTime(30),
};
const operatorCancellation = createSnapshot({
  version: 9,
  status: 'cancelled',
  cancelledAt: createIsoTime(8),
  cancelledBy: 'operator',
});

function createNoShow(noShowAt) {
  return { ...arrived, version: 9, status: 'no_show', noShowAt };
}

function applySnapshots(ride, snapshots, now = createTime(31)) {
  return snapshots.reduce(
    (current, snapshot) => applySnapshot(current, snapshot, now),
    ride
  );
}

describe('skipped snapshots', () => {
  const ride = applySnapshots(createBookedRide(), [completed]);

  test("appear in the timeline with dispatch's times", () => {
    expect(
      ride.events.map(({ type, occurredAt }) => [type, occurredAt])
    ).toEqual([
      ['booked', createIsoTime(0)],
      ['vehicle_assigned', createIsoTime(1)],
      ['vehicle_approaching', createIsoTime(15)],
      ['vehicle_arrived', createIsoTime(15)],
      ['boarded', createIsoTime(16)],
      ['completed', createIsoTime(30)],
    ]);
  });

  test('cause one notification, for the last step', () => {
    expect(
      ride.events.filter(event => event.isNotable).map(event => event.type)
    ).toEqual(['completed']);
  });
});

test('an older snapshot changes nothing', () => {
  const ride = applySnapshots(createBookedRide(), [onBoard]);
  expect(applySnapshots(ride, [assigned, arrived, onBoard])).toBe(ride);
});

test('a newer snapshot with an earlier status does not move the state back', () => {
  expect(
    applySnapshots(createBookedRide(), [onBoard, { ...assigned, version: 9 }])
      .state
  ).toBe('on_board');
});

test('a repeated snapshot starts the approach once the pickup is near', () => {
  const ride = applySnapshot(createBookedRide(), assigned, createTime(1));
  expect(applySnapshot(ride, assigned, createTime(5)).state).toBe(
    'vehicle_approaching'
  );
});

test('a near pickup without a vehicle does not start the approach', () => {
  expect(
    applySnapshot(createBookedRide(), createSnapshot(), createTime(14)).state
  ).toBe('booked');
});

test("a snapshot's position does not replace a newer one", () => {
  const ride = createBookedRide({ vehicle: createVehicle(2) });
  expect(applySnapshot(ride, assigned, createTime(2)).vehicle).toEqual(
    createVehicle(2)
  );
});

test('another vehicle is announced', () => {
  const reassigned = {
    ...assigned,
    version: 3,
    vehicle: createVehicle(1, { id: 'vehicle-2' }),
  };
  const ride = applySnapshots(
    createBookedRide(),
    [assigned, reassigned],
    createTime(2)
  );
  expect(listEventTypes(ride)).toEqual([
    'booked',
    'vehicle_assigned',
    'vehicle_assigned',
  ]);
});

describe('an early snapshot', () => {
  const openRide = applySnapshots(createOpenRide(), [onBoard, assigned]);

  test('leaves the open ride requested', () => {
    expect(openRide.state).toBe('requested');
  });

  test('with the highest version applies once the ride is booked', () => {
    expect(
      confirmBooking(openRide, createSnapshot({ version: 1 }), createTime(0))
        .state
    ).toBe('on_board');
  });
});

test('an aborted ride ignores snapshots', () => {
  const ride = abortAttempt(createOpenRide(), createTime(0));
  expect(applySnapshots(ride, [completed])).toBe(ride);
});

test('a no-show after boarding is a free cancellation', () => {
  expect(
    applySnapshots(createBookedRide(), [
      onBoard,
      createNoShow(createIsoTime(25)),
    ])
  ).toMatchObject({
    state: 'cancelled',
    cancelReason: 'operator',
    isFareWaived: true,
  });
});

test.each([
  ['a completion', completed],
  ['a no-show', createNoShow(createIsoTime(25))],
])('%s after a free cancellation adds no charge', (_description, snapshot) => {
  const ride = cancelAsRider(createBookedRide(), 0, createTime(1));
  expect(applySnapshots(ride, [snapshot])).toMatchObject({
    state: 'cancelled',
    cancelReason: 'rider',
    isFareWaived: true,
  });
});

test.each([
  ["the operator's cancellation", operatorCancellation, true],
  ['an early no-show', createNoShow(createIsoTime(23, -1)), true],
  ['a timely no-show', createNoShow(createIsoTime(23)), false],
  [
    "the echo of the rider's cancellation",
    { ...operatorCancellation, cancelledBy: 'server' },
    false,
  ],
])(
  'after a paid cancellation, %s decides on the fee',
  (_description, snapshot, isFareWaived) => {
    const ride = cancelAsRider(createBookedRide(), 350, createTime(9));
    expect(applySnapshots(ride, [snapshot])).toMatchObject({
      state: 'cancelled',
      endedAt: createTime(9),
      isFareWaived,
    });
  }
);

test('a completed ride stays completed', () => {
  expect(
    applySnapshots(createBookedRide(), [completed, operatorCancellation]).state
  ).toBe('completed');
});

test('a refund cannot be withdrawn', () => {
  const refunded = { ...onBoard, refundedAt: createIsoTime(20) };
  expect(
    applySnapshots(createBookedRide(), [refunded, completed]).isFareWaived
  ).toBe(true);
});
