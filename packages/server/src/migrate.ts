// The entry point of `npm run migrate`. It needs only DATABASE_URL.
import { parseDatabaseUrl } from './config/parse-config.js';
import { runMigrations } from './database/run-migrations.js';
import { exitWithError } from './exit-with-error.js';

try {
  await runMigrations(parseDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  exitWithError(error);
}
