// Runs before the file watcher starts, which would outlive a failed server.
import { createDatabaseIfMissing } from './database-admin.js';
import { applyDefaults } from './default-environment.js';
import { exitWithMessage } from './exit-with-message.js';

await createDatabaseIfMissing(applyDefaults(process.env).DATABASE_URL).catch(
  exitWithMessage
);
