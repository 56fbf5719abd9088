// The Drizzle database, as an injection token, and helpers for repositories.
import { NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Runs a query inside a transaction or, given the database, on its own. */
export type Executor = Database | Transaction;

const UNIQUE_VIOLATION = '23505';

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === UNIQUE_VIOLATION &&
    error.cause.constraint === constraint
  );
}

/** The row of a statement that always returns one, such as INSERT RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
