// Provides the database and LISTEN/NOTIFY to every module.
import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { AppConfig } from '../config/app-config.js';
import { createConnectionPool } from './connection-pool.js';
import { Database } from './database.js';
import { PubSubService } from './pub-sub.service.js';

@Global()
@Module({
  providers: [
    {
      provide: Pool,
      inject: [AppConfig],
      useFactory: (config: AppConfig) =>
        createConnectionPool(config.databaseUrl, config.databasePoolSize),
    },
    {
      provide: Database,
      inject: [Pool],
      useFactory: (pool: Pool) => drizzle(pool, { casing: 'snake_case' }),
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
