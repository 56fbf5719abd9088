// Makes one test database drop and refuse connections, or accept them again.
import { replaceDatabaseName } from '../../dev/database-admin.js';
import { queryDatabase } from './test-database.js';

export async function setDatabaseAvailable(
  databaseUrl: string,
  isAvailable: boolean
) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await queryDatabase(
    maintenanceUrl,
    `alter database ${name} allow_connections ${isAvailable}`
  );
  if (!isAvailable) {
    await queryDatabase(
      maintenanceUrl,
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name]
    );
  }
}
