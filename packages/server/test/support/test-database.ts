// A database of a test's own, on the PostgreSQL server of DATABASE_URL.
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { replaceDatabaseName } from '../../dev/database-admin.js';
import { applyDefaults } from '../../dev/default-environment.js';

export function createTestDatabaseUrl(): string {
  const name = `ortolo_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(
    replaceDatabaseName(applyDefaults(process.env).DATABASE_URL, name)
  );
  // Commits need not wait for the disk, because no test crashes PostgreSQL.
  url.searchParams.set('options', '-c synchronous_commit=off');
  return url.href;
}

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = []
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}
