// A PostgreSQL connection pool that survives lost connections.
import { Logger } from '@nestjs/common';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;

const logger = new Logger('ConnectionPool');

function logConnectionError(error: Error): void {
  logger.warn({ err: error }, 'Lost a database connection');
}

export function createConnectionPool(
  databaseUrl: string,
  size: number
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool emits it
  // for idle connections, and a checked-out connection emits it itself.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
