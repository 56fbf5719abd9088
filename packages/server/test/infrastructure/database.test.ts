// The application's connection pool: lost connections and timeouts.
import { Pool } from 'pg';
import { expect, test } from 'vitest';
import { Database } from '../../src/database/database.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem({ environment: { DATABASE_POOL_SIZE: '1' } });

test('a connection that is lost before BEGIN returns to the pool', async () => {
  await system.reconcile();
  const database = system.app.get(Database);
  system.app.get(Pool).once('acquire', client => void client.end());

  await expect(database.transaction(async () => 1)).rejects.toThrow('begin');

  expect(await database.transaction(async () => 2)).toBe(2);
});

test.each([
  ['statement_timeout', '30s'],
  ['idle_in_transaction_session_timeout', '20s'],
])('connections have a %s of %s', async (setting, expected) => {
  const { rows } = await system.app.get(Database).execute(`show ${setting}`);

  expect(rows).toEqual([{ [setting]: expected }]);
});
