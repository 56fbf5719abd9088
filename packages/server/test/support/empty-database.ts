// An unmigrated database that exists for the duration of the current test.
import { onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/database-admin.js';
import { createTestDatabaseUrl } from './test-database.js';

export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
