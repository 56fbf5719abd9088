// Graceful shutdown: what happens to requests and streams in progress.
import { Agent } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startTestSystem } from '../support/test-system.js';
import { waitUntil } from '../support/wait-until.js';

async function startSystemWithRider() {
  const system = await startTestSystem();
  onTestFinished(() => system.stop());
  return { system, rider: await system.createRider() };
}

test('a booking in progress completes, and its connection is not kept alive', async () => {
  const { system, rider } = await startSystemWithRider();
  const pause = system.faults.pauseNextCall('authorize_payment');
  const booking = rider
    .requestBooking(await rider.getOffer())
    .agent(new Agent({ keepAlive: true }))
    .then(response => response);
  await pause.reached;

  const shutdown = system.app.close();
  await waitUntil(() => !system.app.getHttpServer().listening);
  pause.resume();

  expect(await booking).toMatchObject({
    status: 201,
    headers: { connection: 'close' },
  });
  await shutdown;
});

test('open streams are closed', async () => {
  const { system, rider } = await startSystemWithRider();
  const stream = await rider.openStream((await rider.bookRide()).id);

  await system.app.close();

  expect(await stream.waitForClose()).toEqual(expect.any(Number));
});
