// The migration runner, and the check that production makes at start.
import { expect, test } from 'vitest';
import {
  assertDatabaseMigrated,
  runMigrations,
} from '../../src/database/run-migrations.js';
import { createEmptyDatabase } from '../support/empty-database.js';
import {
  createTestDatabaseUrl,
  queryDatabase,
} from '../support/test-database.js';

test('concurrent runs apply each migration once', async () => {
  const databaseUrl = await createEmptyDatabase();

  await Promise.all([1, 2, 3, 4].map(() => runMigrations(databaseUrl)));

  await assertDatabaseMigrated(databaseUrl);
  const repeatedMigrations = await queryDatabase(
    databaseUrl,
    'select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1'
  );
  expect(repeatedMigrations).toEqual([]);
});

test('an unmigrated database is refused with the command to run', async () => {
  await expect(
    assertDatabaseMigrated(await createEmptyDatabase())
  ).rejects.toThrow('npm run migrate');
});

test('a missing database is reported by the name of its variable', async () => {
  await expect(runMigrations(createTestDatabaseUrl())).rejects.toThrow(
    'Cannot connect to DATABASE_URL'
  );
});
