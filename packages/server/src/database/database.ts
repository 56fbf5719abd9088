// The Drizzle database, as an injection token, and helpers for repositories.
import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';

export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Runs a query inside a transaction or, given the database, on its own. */
export type Executor = Database | Transaction;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function createDatabase(pool: Pool): Database {
  const database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle does not release its connection if BEGIN fails, so each lost
  // connection could shrink the pool for good.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(
        operation,
        config
      );
    } finally {
      client.release();
    }
  };
  return database;
}

/** The row of a statement that always returns one, such as INSERT RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
