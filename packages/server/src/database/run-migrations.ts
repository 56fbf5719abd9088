// Applies pending migrations. Concurrent callers take turns on a lock.
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { createConnectionPool } from './connection-pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url)
);

export async function runMigrations(databaseUrl: string): Promise<void> {
  // One connection holds the lock while the other one migrates.
  const pool = createConnectionPool(databaseUrl, 2);
  const database = drizzle(pool);
  try {
    await database.transaction(async lockTransaction => {
      await lockTransaction.execute(
        "select pg_advisory_xact_lock(hashtext('ortolo_migrations'))"
      );
      await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
      await runJobQueueMigrations({ pgPool: pool });
    });
  } finally {
    await pool.end();
  }
}
