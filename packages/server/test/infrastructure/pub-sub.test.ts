// LISTEN/NOTIFY: delivery, transactions and reconnection.
import { beforeEach, expect, test, vi } from 'vitest';
import { Database } from '../../src/database/database.js';
import { PubSubService } from '../../src/database/pub-sub.service.js';
import { useTestSystem } from '../support/test-system.js';
import { waitUntil } from '../support/wait-until.js';

const CHANNEL = 'test_channel';

const system = useTestSystem();
let service;
let database;
let payloads;

beforeEach(async () => {
  database = system.app.get(Database);
  payloads = [];
  service = new PubSubService(system.config);
  service.subscribe(CHANNEL, payload => payloads.push(payload));
  await service.onApplicationBootstrap();
  return () => service.onModuleDestroy();
});

async function publishAndWait(payload) {
  await service.publish(database, CHANNEL, payload);
  await waitUntil(() => payloads.includes(payload));
}

function terminateConnections() {
  return system.queryRows(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`
  );
}

test('a list of payloads arrives unchanged and in order', async () => {
  await service.publish(database, CHANNEL, ['{"a":"\\"}', "b'"]);
  await publishAndWait('last');

  expect(payloads).toEqual(['{"a":"\\"}', "b'", 'last']);
});

test('a rolled-back transaction delivers nothing', async () => {
  const transaction = database.transaction(async executor => {
    await service.publish(executor, CHANNEL, 'rolled back');
    executor.rollback();
  });
  await expect(transaction).rejects.toThrow('Rollback');
  await publishAndWait('last');

  expect(payloads).toEqual(['last']);
});

test('a failing listener does not stop delivery', async () => {
  service.subscribe(CHANNEL, () =>
    Promise.reject(new Error('Listener failed'))
  );

  await publishAndWait('first');
  await publishAndWait('second');

  expect(payloads).toEqual(['first', 'second']);
});

test('a lost connection is restored and reported', async () => {
  const handleReconnect = vi.fn();
  service.onReconnect(handleReconnect);

  await terminateConnections();
  await waitUntil(() => handleReconnect.mock.calls.length > 0);
  await publishAndWait('after reconnect');

  expect(handleReconnect).toHaveBeenCalledOnce();
});
