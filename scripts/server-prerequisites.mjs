// Checks what the dev server needs, for `npm run dev` and the end-to-end tests.

import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';

const MISSING_DATABASE_SQLSTATE = '3D000';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'packages/server');
export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/ortolo';

/** @returns {Promise<string | null>} */
async function findDatabaseProblem() {
  if (!URL.canParse(DATABASE_URL)) {
    return 'DATABASE_URL must look like postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
  }
  const client = new pg.Client({
    connectionString: DATABASE_URL,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return null;
  } catch (error) {
    const { code, message } = /** @type {pg.DatabaseError} */ (error);
    // The dev server creates its database.
    if (code === MISSING_DATABASE_SQLSTATE) {
      return null;
    }
    return `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/ortolo.`;
  } finally {
    await client.end();
  }
}

/**
 * @param {string} areaDirectory
 * @returns {Promise<string | null>} The first problem and its remedy.
 */
export async function findServerProblem(areaDirectory) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/@nestjs/core'))) {
    return "The server's packages are missing. Run: npm ci --prefix packages/server";
  }
  if (!existsSync(path.join(areaDirectory, 'graph.json'))) {
    return `AREA_DIRECTORY (${areaDirectory}) is not a built area. Build one with: npm run area:build -- INPUT OUTPUT`;
  }
  return findDatabaseProblem();
}
