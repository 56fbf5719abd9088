// The production entry point.
import { parseConfig } from './config/parse-config.js';
import { createApplication } from './create-application.js';
import { assertDatabaseMigrated } from './database/run-migrations.js';
import { exitWithError } from './exit-with-error.js';

try {
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  const application = await createApplication({ config });
  application.enableShutdownHooks(['SIGTERM', 'SIGINT'], {
    useProcessExit: true,
  });
  await application.listen(config.port, config.host);
} catch (error) {
  exitWithError(error);
}
