// The WebSocket /rides/:id/stream.
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MAX_POSITION_BATCH_SIZE } from '../../src/dispatch-client/dispatch-contract.js';
import { rideStreamMessageSchema } from '../../src/ride-stream/ride-stream.dto.js';
import { TestStream } from '../support/test-stream.js';
import { useTestSystem } from '../support/test-system.js';
import { waitUntil } from '../support/wait-until.js';
import { createRideScenarios } from './ride-scenarios.js';

const MAX_STREAM_COUNT = 2;

const system = useTestSystem({
  environment: { MAX_STREAMS_PER_USER: String(MAX_STREAM_COUNT) },
});
const { createBookedRide, createRideAfter } = createRideScenarios(system);

/** Resolves once the stream has delivered its first message. */
async function openRideStream(...eventTypes) {
  const { rider, ride } = await createRideAfter(...eventTypes);
  const stream = await rider.openStream(ride.id);
  const firstMessage = await stream.waitForMessage();
  return { rider, ride, stream, firstMessage };
}

function getPosition(rideId) {
  return system.dispatch.bookings.get(rideId).getPosition(system.clock.now());
}

function waitForPosition(stream) {
  return stream.waitForMessage(message => message.type === 'position');
}

/** Messages keep their order, so a later change shows that no position came. */
async function expectNoPositionBefore(stream, causeChange) {
  const messageCount = stream.messages.length;
  await causeChange();
  await waitUntil(() =>
    stream.messages.slice(messageCount).some(message => message.type === 'ride')
  );
  expect(stream.messages.map(message => message.type)).not.toContain(
    'position'
  );
}

test('the first message is the ride', async () => {
  const { ride, firstMessage } = await openRideStream();
  expect(firstMessage).toEqual({ type: 'ride', ride });
});

test('each change arrives with a higher version', async () => {
  const { ride, stream } = await openRideStream();
  for (const [type, state] of [
    ['assign_vehicle', 'vehicle_approaching'],
    ['confirm_boarding', 'on_board'],
  ]) {
    await system.sendRideEvent(ride.id, type);
    await stream.waitForMessage(message => message.ride?.state === state);
  }
  const versions = stream.messages.flatMap(
    message => message.ride?.version ?? []
  );
  expect(versions).toEqual([ride.version, ride.version + 1, ride.version + 2]);
});

test('the capture arrives after the ride has ended', async () => {
  const { ride, stream } = await openRideStream();
  await system.sendRideEvent(ride.id, 'complete_dropoff');
  const message = await stream.waitForMessage(
    ({ ride }) => ride?.payment.status === 'captured'
  );
  expect(message.ride.state).toBe('completed');
});

describe('a position', () => {
  test('arrives in the published schema', async () => {
    const { ride, stream } = await openRideStream('assign_vehicle');
    await system.advanceClock(5);
    const { rideId, ...expected } = getPosition(ride.id);
    expect(
      rideStreamMessageSchema.parse(await waitForPosition(stream))
    ).toEqual({ type: 'position', ...expected });
  });

  test('arrives although it exceeds a NOTIFY payload', async () => {
    const { ride, stream } = await openRideStream('assign_vehicle');
    const remainingPolyline = '??'.repeat(5000);
    await system.dispatch.webhooks.sendPositions([
      { ...getPosition(ride.id), remainingPolyline },
    ]);
    expect(await waitForPosition(stream)).toMatchObject({ remainingPolyline });
  });

  test("in a batch reaches its own ride's stream only", async () => {
    const first = await openRideStream('assign_vehicle');
    const second = await openRideStream('assign_vehicle');
    await system.dispatch.webhooks.sendPositions([
      { ...getPosition(first.ride.id), remainingPolyline: 'AA' },
      { ...getPosition(second.ride.id), remainingPolyline: 'BB' },
    ]);
    expect((await waitForPosition(first.stream)).remainingPolyline).toBe('AA');
    expect((await waitForPosition(second.stream)).remainingPolyline).toBe('BB');
  });

  test('at the end of the largest batch arrives', async () => {
    const { ride, stream } = await openRideStream('assign_vehicle');
    const position = { ...getPosition(ride.id), remainingPolyline: 'AA' };
    const otherPositions = Array.from(
      { length: MAX_POSITION_BATCH_SIZE - 1 },
      () => ({ ...position, rideId: randomUUID() })
    );
    await system.dispatch.webhooks.sendPositions([...otherPositions, position]);
    expect((await waitForPosition(stream)).remainingPolyline).toBe('AA');
  });

  test('that is older than another one in its batch is dropped', async () => {
    const { ride, stream } = await openRideStream('assign_vehicle');
    const olderPosition = getPosition(ride.id);
    system.clock.advanceTime(5);
    const newerPosition = getPosition(ride.id);
    await system.dispatch.webhooks.sendPositions([
      newerPosition,
      olderPosition,
    ]);
    expect((await waitForPosition(stream)).vehicle).toEqual(
      newerPosition.vehicle
    );
  });

  test('that delays the drop-off also sends the ride', async () => {
    const { ride, stream } = await openRideStream('assign_vehicle');
    system.clock.advanceTime(5);
    const dropoffEta = new Date(
      Date.parse(ride.dropoffEta) + 120_000
    ).toISOString();
    await system.dispatch.webhooks.sendPositions([
      { ...getPosition(ride.id), dropoffEta },
    ]);
    const message = await stream.waitForMessage(({ type }) => type === 'ride');
    expect(message.ride.poolingDelayMinutes).toBe(2);
  });

  test('is not sent before the assignment', async () => {
    const { rider, ride, stream } = await openRideStream();
    system.dispatch.applyEvent(ride.id, { type: 'assign_vehicle' });
    await system.dispatch.webhooks.sendPositions([getPosition(ride.id)]);
    await expectNoPositionBefore(stream, () => rider.cancelRide(ride.id));
  });

  test('is not sent after the drop-off', async () => {
    const { rider, ride } = await createRideAfter('assign_vehicle');
    const position = getPosition(ride.id);
    await system.sendRideEvent(ride.id, 'complete_dropoff');
    const stream = await rider.openStream(ride.id);
    await stream.waitForMessage();
    await system.dispatch.webhooks.sendPositions([position]);
    await expectNoPositionBefore(stream, () =>
      rider.post(`/rides/${ride.id}/rating`).send({ stars: 5 })
    );
  });
});

test('a request without an upgrade gets an API error', async () => {
  const { rider, ride } = await createBookedRide();
  const { body } = await rider.get(`/rides/${ride.id}/stream`).expect(400);
  expect(body.code).toBe('validation_failed');
});

describe('the upgrade is refused', () => {
  test('without a token', async () => {
    const { ride } = await createBookedRide();
    await expect(
      TestStream.openSocket(`${system.url}/rides/${ride.id}/stream`)
    ).rejects.toThrow('401');
  });

  test("for another user's ride", async () => {
    const { ride } = await createBookedRide();
    await expect((await system.signIn()).openStream(ride.id)).rejects.toThrow(
      '404'
    );
  });

  test('for a malformed id', async () => {
    await expect((await system.signIn()).openStream('ride-1')).rejects.toThrow(
      '404'
    );
  });

  test('beyond the limit per user, until a stream closes', async () => {
    const { rider, ride, stream } = await openRideStream();
    await rider.openStream(ride.id);
    await expect(rider.openStream(ride.id)).rejects.toThrow('429');
    stream.close();
    await waitUntil(() => rider.openStream(ride.id).catch(() => undefined));
  });
});

test('simultaneous upgrades do not exceed the limit', async () => {
  const { rider, ride } = await createBookedRide();
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => rider.openStream(ride.id))
  );
  const streams = results.flatMap(result => result.value ?? []);
  await waitUntil(() =>
    streams.every(
      ({ messages, socket }) =>
        messages.length > 0 || socket.readyState === socket.CLOSED
    )
  );
  expect(streams.filter(stream => stream.messages.length > 0)).toHaveLength(
    MAX_STREAM_COUNT
  );
});

test("sign-out closes that session's stream and no other", async () => {
  const { rider, ride, stream } = await openRideStream();
  const otherStream = await (
    await system.signIn(rider.email)
  ).openStream(ride.id);
  await rider.delete('/auth/session').expect(204);
  expect(await stream.waitForClose()).toBe(4401);
  await system.sendRideEvent(ride.id, 'assign_vehicle');
  await otherStream.waitForMessage(
    message => message.ride?.state === 'vehicle_approaching'
  );
});

describe('after the LISTEN connection is lost', () => {
  function terminateListener() {
    return system.queryRows(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and application_name = 'ortolo-listener'`
    );
  }

  test('a stream gets a fresh snapshot, and changes after it', async () => {
    const { ride, stream } = await openRideStream();
    await terminateListener();
    await stream.waitForMessage(message => message.type === 'ride');
    await system.sendRideEvent(ride.id, 'confirm_boarding');
    const message = await stream.waitForMessage(({ type }) => type === 'ride');
    expect(message.ride.state).toBe('on_board');
  });

  test('a stream whose session ended meanwhile is closed', async () => {
    const { rider, stream } = await openRideStream();
    await system.queryRows('delete from sessions where user_id = $1', [
      rider.id,
    ]);
    await terminateListener();
    expect(await stream.waitForClose()).toBe(4401);
  });
});
