// GET /health, through a database outage.
import { expect, test } from 'vitest';
import { setDatabaseAvailable } from '../support/database-outage.js';
import { drainJobs } from '../support/jobs.js';
import { useTestSystem } from '../support/test-system.js';
import { waitUntil } from '../support/wait-until.js';

const system = useTestSystem();

function waitForHealthStatus(expectedStatus) {
  return waitUntil(async () => {
    const response = await system.guest.get('/health');
    return response.status === expectedStatus && response;
  });
}

async function simulateOutage() {
  await setDatabaseAvailable(system.databaseUrl, false);
  const response = await waitForHealthStatus(503);
  await setDatabaseAvailable(system.databaseUrl, true);
  await waitForHealthStatus(200);
  return response;
}

test('a started server is ready', async () => {
  await system.guest.get('/health').expect(200, { status: 'ok' });
});

test('the server is not ready during a database outage', async () => {
  const { body } = await simulateOutage();

  expect(body.code).toBe('service_unavailable');
});

test('requests and jobs work again after a database outage', async () => {
  await simulateOutage();

  const rider = await system.createRider();
  await rider.bookRide();
  await drainJobs(system.app);

  // The sign-in code and the booking confirmation.
  expect(system.inbox.listMails(rider.email)).toHaveLength(2);
});
