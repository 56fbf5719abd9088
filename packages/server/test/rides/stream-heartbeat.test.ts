// The stream's heartbeat, at a short interval.
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { useTestSystem } from '../support/test-system.js';
import { createRideScenarios } from './ride-scenarios.js';

const ABNORMAL_CLOSURE = 1006;

const system = useTestSystem({
  environment: { STREAM_HEARTBEAT_INTERVAL_MS: '200' },
});
const { createBookedRide } = createRideScenarios(system);

test('heartbeats keep coming, with the server time', async () => {
  const { rider, ride } = await createBookedRide();
  const stream = await rider.openStream(ride.id);
  for (let heartbeatCount = 0; heartbeatCount < 4; heartbeatCount += 1) {
    expect(
      await stream.waitForMessage(message => message.type !== 'ride')
    ).toEqual({
      type: 'heartbeat',
      serverTime: system.clock.now().toISOString(),
    });
  }
});

test('a client that answers no ping is dropped', async () => {
  const { rider, ride } = await createBookedRide();
  const socket = new WebSocket(`${system.url}/rides/${ride.id}/stream`, {
    headers: { authorization: `Bearer ${rider.token}` },
    autoPong: false,
  });
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(ABNORMAL_CLOSURE);
});
