// Creates and drops databases on the PostgreSQL server that a URL names.
import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_CATALOG_NAME = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeConnectionFailure(
  databaseUrl: string,
  error: unknown
): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return [
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}).`,
    'Start a PostgreSQL server, or set DATABASE_URL to the address of one:',
    '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/ortolo npm run dev',
  ].join('\n');
}

/** Resolves to undefined if the server has no database of that name. */
async function openConnection(
  databaseUrl: string
): Promise<pg.Client | undefined> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === INVALID_CATALOG_NAME
    ) {
      return undefined;
    }
    throw new Error(describeConnectionFailure(databaseUrl, error));
  }
}

async function runMaintenance(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>
): Promise<void> {
  const client = await openConnection(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE)
  );
  if (!client) {
    throw new Error(
      `Create the database "${getDatabaseName(databaseUrl)}" on the server of DATABASE_URL.`
    );
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME'
    );
  }
  const existingConnection = await openConnection(databaseUrl);
  if (existingConnection) {
    return existingConnection.end();
  }
  const name = getDatabaseName(databaseUrl);
  await runMaintenance(databaseUrl, async client => {
    // Servers that start together take turns; the lock ends with the connection.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name]
    );
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, client =>
    client.query(`drop database if exists ${identifier} with (force)`)
  );
}
