// Applies pending migrations, or checks that there are none.
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import pg from 'pg';
import { createConnectionPool } from './connection-pool.js';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
const UNDEFINED_TABLE = '42P01';

async function useDatabase<Result>(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<Result>
): Promise<Result> {
  // One connection holds the migration lock while the other one migrates.
  const pool = createConnectionPool(databaseUrl, 2);
  try {
    await pool.query('select 1').catch((cause: unknown) => {
      throw new Error('Cannot connect to DATABASE_URL', { cause });
    });
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

/** Concurrent callers wait for each other on an advisory lock. */
export function runMigrations(databaseUrl: string): Promise<void> {
  return useDatabase(databaseUrl, pool => {
    const database = drizzle(pool);
    return database.transaction(async lockTransaction => {
      await lockTransaction.execute(
        "select pg_advisory_xact_lock(hashtext('ortolo_migrations'))"
      );
      await migrate(database, MIGRATION_CONFIG);
      await runJobQueueMigrations({ pgPool: pool });
    });
  });
}

async function countAppliedMigrations(pool: pg.Pool): Promise<number> {
  try {
    const { rows } = await pool.query(
      'select id from drizzle.__drizzle_migrations'
    );
    return rows.length;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
      return 0;
    }
    throw error;
  }
}

/** Accepts a newer schema, which an old instance meets during an upgrade. */
export async function assertDatabaseMigrated(
  databaseUrl: string
): Promise<void> {
  const appliedCount = await useDatabase(databaseUrl, countAppliedMigrations);
  const pendingCount =
    readMigrationFiles(MIGRATION_CONFIG).length - appliedCount;
  if (pendingCount > 0) {
    throw new Error(
      `DATABASE_URL has ${pendingCount} pending migration(s). Run: npm run migrate`
    );
  }
}
