// The production entry point as child processes, on system time. The stand-ins
// run in the test's process, so they survive a killed server.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/database-admin.js';
import { DEFAULT_ENVIRONMENT } from '../../dev/default-environment.js';
import { LOOPBACK_HOST } from '../../dev/loopback-server.js';
import { chooseSampleAddresses } from '../../dev/sample-addresses.js';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins.js';
import { AreaService } from '../../src/area/area.service.js';
import { SystemClock } from '../../src/common/clock.js';
import type { Environment } from '../../src/config/parse-config.js';
import { runMigrations } from '../../src/database/run-migrations.js';
import { RoutingService } from '../../src/routing/routing.service.js';
import { createRiderFactory } from './rider-factory.js';
import { createTestDatabaseUrl } from './test-database.js';
import { waitUntil } from './wait-until.js';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const NODE_ARGUMENTS = [
  '--import',
  '@swc-node/register/esm-register',
  'src/main.ts',
];
const START_TIMEOUT_MS = 50_000;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }
}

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
  const children: ChildProcess[] = [];

  /** Starts one more instance, which then receives dispatch's webhooks. */
  async function startServer() {
    const port = await getPort({ host: LOOPBACK_HOST });
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const child = spawn(process.execPath, NODE_ARGUMENTS, {
      cwd: PACKAGE_DIRECTORY,
      env: {
        ...DEFAULT_ENVIRONMENT,
        ...standIns.environment,
        ...environment,
        DATABASE_URL: databaseUrl,
        PORT: String(port),
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    children.push(child);
    await waitUntil(async () => {
      if (hasExited(child)) {
        throw new Error(`The server exited with code ${child.exitCode}`);
      }
      const response = await fetch(`${url}/health`).catch(() => undefined);
      return response?.ok;
    }, START_TIMEOUT_MS);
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
      killProcess: () => killProcess(child),
    };
  }

  return {
    ...standIns,
    databaseUrl,
    startServer,
    async stop(): Promise<void> {
      await Promise.all(children.map(killProcess));
      await standIns.stopServers();
      await dropDatabase(databaseUrl);
    },
  };
}
