// Dispatch's webhooks: signatures, order, and their effect on the ride.
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/common/duration.js';
import { useTestSystem } from '../support/test-system.js';
import { listEventTypes } from './ride-fixtures.js';
import { createRideScenarios } from './ride-scenarios.js';

const JOURNEY = [
  'assign_vehicle',
  'report_arrival',
  'confirm_boarding',
  'complete_dropoff',
];

const system = useTestSystem();
const { createBookedRide, createRideAfter, listLedgerStatuses } =
  createRideScenarios(system);

function signBody(
  body,
  { secret = system.config.dispatch.webhookSecret, ageMs = 0 } = {}
) {
  const id = randomUUID();
  const sentAt = new Date(Date.now() - ageMs);
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(
      id,
      sentAt,
      JSON.stringify(body)
    ),
  };
}

function listDelayEvents(ride) {
  return ride.events.filter(event => event.type === 'dropoff_eta_changed');
}

async function delayDropoff(rider, rideId, delayMinutes) {
  await system.sendRideEvent(rideId, 'delay_dropoff', { delayMinutes });
  return rider.getRide(rideId);
}

test('a ride passes through its states', async () => {
  const { rider, ride } = await createBookedRide();
  const states = [];
  for (const type of JOURNEY) {
    await system.sendRideEvent(ride.id, type);
    states.push((await rider.getRide(ride.id)).state);
  }
  expect(states).toEqual([
    'vehicle_approaching',
    'vehicle_approaching',
    'on_board',
    'completed',
  ]);
});

test('the timeline says which events deserve a notification', async () => {
  const { ride } = await createRideAfter(...JOURNEY);
  expect(
    ride.events.map(({ type, shouldNotify }) => [type, shouldNotify])
  ).toEqual([
    ['booked', false],
    ['vehicle_assigned', false],
    ['vehicle_approaching', true],
    ['vehicle_arrived', true],
    ['boarded', false],
    ['completed', true],
  ]);
});

test.each([
  [10, 'vehicle_approaching'],
  [10 + 1 / MINUTE_MS, 'booked'],
])(
  'with a vehicle %d minutes away, the ride is %s',
  async (pickupEtaMinutes, expectedState) => {
    const { rider, ride } = await createBookedRide();
    await system.sendRideEvent(ride.id, 'assign_vehicle', { pickupEtaMinutes });
    expect(await rider.getRide(ride.id)).toMatchObject({
      state: expectedState,
      vehicleId: 'vehicle-1',
    });
  }
);

test('a position starts the approach', async () => {
  const { rider, ride } = await createBookedRide();
  await system.sendRideEvent(ride.id, 'assign_vehicle', {
    pickupEtaMinutes: 10.5,
  });
  await system.advanceClock(30);
  expect(listEventTypes(await rider.getRide(ride.id))).toEqual([
    'booked',
    'vehicle_assigned',
    'vehicle_approaching',
  ]);
});

test.each([
  ['repeated', [0, 0, 1, 1, 2, 2, 3, 3]],
  ['reordered', [2, 0, 3, 1]],
  ['reversed', [3, 2, 1, 0]],
  ['skipped', [3]],
])(
  '%s snapshots give the same timeline and one capture',
  async (_description, order) => {
    const { rider, ride } = await createBookedRide();
    const snapshots = JOURNEY.map(type =>
      system.dispatch.applyEvent(ride.id, { type })
    );
    for (const index of order) {
      await system.dispatch.webhooks.sendSnapshot(snapshots[index]);
    }
    expect(listEventTypes(await rider.getRide(ride.id))).toEqual([
      'booked',
      'vehicle_assigned',
      'vehicle_approaching',
      'vehicle_arrived',
      'boarded',
      'completed',
    ]);
    expect(await listLedgerStatuses(ride.id)).toEqual(['captured']);
  }
);

test('a repeated snapshot leaves the version unchanged', async () => {
  const { rider, ride } = await createRideAfter('assign_vehicle');
  await system.dispatch.webhooks.sendSnapshot(
    system.dispatch.getSnapshot(ride.id)
  );
  expect((await rider.getRide(ride.id)).version).toBe(ride.version);
});

test('a snapshot of an unknown ride is acknowledged', async () => {
  const { ride } = await createBookedRide();
  const snapshot = {
    ...system.dispatch.getSnapshot(ride.id),
    rideId: randomUUID(),
  };
  await system.guest
    .post('/dispatch/events')
    .set(signBody(snapshot))
    .send(snapshot)
    .expect(204);
});

describe('a pooling delay', () => {
  test.each([
    [5 - 1 / MINUTE_MS, 0],
    [5, 1],
  ])(
    'of %d minutes causes %i notifications',
    async (delayMinutes, expectedCount) => {
      const { rider, ride } = await createRideAfter('confirm_boarding');
      expect(
        listDelayEvents(await delayDropoff(rider, ride.id, delayMinutes))
      ).toHaveLength(expectedCount);
    }
  );

  test('of +3 and +3 minutes notifies once, of the total', async () => {
    const { rider, ride } = await createRideAfter('confirm_boarding');
    expect((await delayDropoff(rider, ride.id, 3)).poolingDelayMinutes).toBe(3);
    const delayedRide = await delayDropoff(rider, ride.id, 3);
    expect(listDelayEvents(delayedRide)).toMatchObject([
      {
        delayMinutes: 6,
        dropoffEta: delayedRide.dropoffEta,
        shouldNotify: true,
      },
    ]);
  });
});

test.each([
  ['delays', ['vehicle_approaching']],
  ['rideUpdates', ['dropoff_eta_changed']],
])('with %s turned off, only %j notifies', async (setting, expectedTypes) => {
  const { rider, ride } = await createRideAfter('assign_vehicle');
  await rider
    .patch('/me')
    .send({ notificationSettings: { [setting]: false } })
    .expect(200);
  const { events } = await delayDropoff(rider, ride.id, 6);
  expect(
    events.filter(event => event.shouldNotify).map(event => event.type)
  ).toEqual(expectedTypes);
});

describe('the signature check', () => {
  test.each([
    ['no signature', () => ({})],
    [
      'another secret',
      body => signBody(body, { secret: `whsec_${'A'.repeat(32)}` }),
    ],
    [
      'the signature of another body',
      body => signBody({ ...body, version: 99 }),
    ],
    ['a stale timestamp', body => signBody(body, { ageMs: 6 * MINUTE_MS })],
    ['a future timestamp', body => signBody(body, { ageMs: -10 * MINUTE_MS })],
  ])(
    'refuses a snapshot with %s, and charges nothing',
    async (_description, createHeaders) => {
      const { ride } = await createBookedRide();
      const snapshot = system.dispatch.applyEvent(ride.id, {
        type: 'complete_dropoff',
      });
      await system.guest
        .post('/dispatch/events')
        .set(createHeaders(snapshot))
        .send(snapshot)
        .expect(401);
      expect(await listLedgerStatuses(ride.id)).toEqual(['authorized']);
    }
  );

  test("refuses positions that carry only a rider's token", async () => {
    const rider = await system.signIn();
    await rider.post('/dispatch/positions').send({ positions: [] }).expect(401);
  });

  test('accepts a timestamp that is 4 minutes old', async () => {
    const body = { positions: [] };
    await system.guest
      .post('/dispatch/positions')
      .set(signBody(body, { ageMs: 4 * MINUTE_MS }))
      .send(body)
      .expect(204);
  });

  test('is followed by validation', async () => {
    const body = { rideId: 'ride-1' };
    await system.guest
      .post('/dispatch/events')
      .set(signBody(body))
      .send(body)
      .expect(400);
  });
});
