// The production entry point as child processes, on system time. The stand-ins
// run in the test's process, so they survive a killed server.
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/database-admin.js';
import { DEFAULT_ENVIRONMENT } from '../../dev/default-environment.js';
import { chooseSampleAddresses } from '../../dev/sample-addresses.js';
import { type ServerProcess, spawnServer } from '../../dev/server-process.js';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins.js';
import { AreaService } from '../../src/area/area.service.js';
import { SystemClock } from '../../src/common/clock.js';
import type { Environment } from '../../src/config/parse-config.js';
import { runMigrations } from '../../src/database/run-migrations.js';
import { RoutingService } from '../../src/routing/routing.service.js';
import { createRiderFactory } from './rider-factory.js';
import { createTestDatabaseUrl } from './test-database.js';

const NODE_ARGUMENTS = [
  '--import',
  '@swc-node/register/esm-register',
  'src/main.ts',
];

export async function startProductionSystem(environment: Environment = {}) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);

  const clock = new SystemClock();
  const area = new AreaService(DEFAULT_ENVIRONMENT.AREA_DIRECTORY);
  const routing = new RoutingService(area);
  const addresses = chooseSampleAddresses(area, routing);
  const standIns = await startStandIns(routing, clock);
  standIns.dispatch.settings.simulationMode = 'manual';
  const servers: ServerProcess[] = [];

  /** Starts one more instance, which then receives dispatch's webhooks. */
  async function startServer() {
    const server = await spawnServer(NODE_ARGUMENTS, {
      ...DEFAULT_ENVIRONMENT,
      ...standIns.environment,
      ...environment,
      DATABASE_URL: databaseUrl,
    });
    servers.push(server);
    await server.waitUntilHealthy();
    const { url, killProcess } = server;
    standIns.dispatch.webhooks.serverUrl = url;
    return {
      url,
      ...createRiderFactory({
        url,
        area,
        addresses,
        clock,
        inbox: standIns.inbox,
      }),
      killProcess,
    };
  }

  return {
    ...standIns,
    databaseUrl,
    startServer,
    async stop(): Promise<void> {
      await Promise.all(servers.map(server => server.killProcess()));
      await standIns.stopServers();
      await dropDatabase(databaseUrl);
    },
  };
}
