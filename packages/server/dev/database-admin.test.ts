// How the dev entry point gets its database, and what it says when it cannot.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import {
  createTestDatabaseUrl,
  queryDatabase,
} from '../test/support/test-database.js';
import { createDatabaseIfMissing, dropDatabase } from './database-admin.js';

test('servers that start together create one database', async () => {
  const databaseUrl = createTestDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));

  await Promise.all([
    createDatabaseIfMissing(databaseUrl),
    createDatabaseIfMissing(databaseUrl),
  ]);

  expect(await queryDatabase(databaseUrl, 'select 1')).toHaveLength(1);
});

test('an unreachable server is named, without the password', async () => {
  const server = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1'
  );
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const host = `127.0.0.1:${server.address().port}`;

  const error = await createDatabaseIfMissing(
    `postgres://user:hidden@${host}/ortolo`
  ).catch(error => error);

  expect(error.message).toContain(`Cannot connect to PostgreSQL at ${host}`);
  expect(error.message).not.toContain('hidden');
});

test('a DATABASE_URL that is not a PostgreSQL URL is explained', async () => {
  await expect(createDatabaseIfMissing('ortolo')).rejects.toThrow(
    'DATABASE_URL must have the form'
  );
});
