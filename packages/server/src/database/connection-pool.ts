// A PostgreSQL connection pool that survives lost connections.
import { Logger } from '@nestjs/common';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;
// The operating system's default, two hours, would leave a query waiting that
// long on a connection that the network dropped.
const KEEP_ALIVE_DELAY_MS = 10_000;

const logger = new Logger('ConnectionPool');

function logConnectionError(error: Error): void {
  logger.warn({ err: error }, 'Lost a database connection');
}

export function createConnectionPool(
  databaseUrl: string,
  size: number,
  options: pg.PoolConfig = {}
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...options,
  });
  // An 'error' event without a listener ends the process. The pool emits it
  // for idle connections, and a checked-out connection emits it itself.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
