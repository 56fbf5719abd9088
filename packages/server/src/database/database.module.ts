// Provides the database and LISTEN/NOTIFY to every module.
import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';
import { SECOND_MS } from '../common/duration.js';
import { AppConfig } from '../config/app-config.js';
import { createConnectionPool } from './connection-pool.js';
import { createDatabase, Database } from './database.js';
import { PubSubService } from './pub-sub.service.js';

const STATEMENT_TIMEOUT_MS = 30 * SECOND_MS;
/** Frees the row locks of an instance that froze or lost its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20 * SECOND_MS;

@Global()
@Module({
  providers: [
    {
      provide: Pool,
      inject: [AppConfig],
      useFactory: (config: AppConfig) =>
        createConnectionPool(config.databaseUrl, config.databasePoolSize, {
          statement_timeout: STATEMENT_TIMEOUT_MS,
          idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        }),
    },
    {
      provide: Database,
      inject: [Pool],
      useFactory: createDatabase,
    },
    PubSubService,
  ],
  exports: [Database, PubSubService],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  // This hook runs after the HTTP server has answered its last request.
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
