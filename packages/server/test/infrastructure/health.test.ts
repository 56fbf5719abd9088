// GET /health, through a database outage.
import { expect, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/database-admin.js';
import { drainJobs } from '../support/jobs.js';
import { queryDatabase } from '../support/test-database.js';
import { useTestSystem } from '../support/test-system.js';
import { waitUntil } from '../support/wait-until.js';

const system = useTestSystem();

async function setDatabaseAvailable(isAvailable) {
  const name = new URL(system.databaseUrl).pathname.slice(1);
  const maintenanceUrl = replaceDatabaseName(system.databaseUrl, 'postgres');
  await queryDatabase(
    maintenanceUrl,
    `alter database ${name} allow_connections ${isAvailable}`
  );
  if (!isAvailable) {
    await queryDatabase(
      maintenanceUrl,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
      [name]
    );
  }
}

function waitForHealthStatus(expectedStatus) {
  return waitUntil(async () => {
    const response = await system.guest.get('/health');
    return response.status === expectedStatus && response;
  });
}

async function simulateOutage() {
  await setDatabaseAvailable(false);
  const response = await waitForHealthStatus(503);
  await setDatabaseAvailable(true);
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
