// The `test` of the end-to-end tests. A worker runs one test at a time on its
// own server and database, so a test may advance the clock and set faults.

import { test as base } from '@playwright/test';

import { DevConsole } from './DevConsole';
import { Phone } from './Phone';
import {
  findTrip,
  type Rider,
  type RiderOptions,
  signUpRider,
  type Trip,
} from './Rider';
import {
  type DevServer,
  findFreePorts,
  queryDatabase,
  type ServerPorts,
  startDevServer,
  startPreviewServer,
} from './startServers';

export { expect } from '@playwright/test';
export { TEST_CARDS } from '../../packages/server/dev/test-cards';
export { createUniqueEmail } from './Rider';

const START_TIMEOUT_MS = 120_000;

interface WorkerFixtures {
  ports: ServerPorts;
  previewUrl: string;
  server: DevServer;
}

interface TestFixtures {
  /** Dispatch starts each test in manual mode. */
  devConsole: DevConsole;
  phone: Phone;
  trip: Trip;
  createRider: (options?: RiderOptions) => Promise<Rider>;
  /** A new rider with a card, and the trip's destination saved as "Work". */
  rider: Rider;
  queryRows: (
    sql: string,
    values?: unknown[]
  ) => ReturnType<typeof queryDatabase>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  ports: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern.
    async ({}, provide) => provide(await findFreePorts()),
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({ ports }, provide) => {
      const preview = await startPreviewServer(ports);
      await provide(preview.url);
      await preview.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
  server: [
    async ({ ports }, provide) => {
      const server = await startDevServer(ports);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  devConsole: async ({ server }, provide, testInfo) => {
    const devConsole = new DevConsole(server.consoleUrl);
    await devConsole.updateDispatchSettings({
      simulationMode: 'manual',
      vehiclesAvailable: true,
    });
    await provide(devConsole);
    const serverLog = server.takeOutput();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: serverLog });
    }
  },
  phone: ({ page, devConsole }, provide) =>
    provide(new Phone(page, devConsole)),
  trip: async ({ server, devConsole }, provide) =>
    provide(await findTrip(server.apiUrl, devConsole)),
  createRider: ({ server, devConsole, trip }, provide) =>
    provide(options => signUpRider(server.apiUrl, devConsole, trip, options)),
  rider: async ({ createRider }, provide) => provide(await createRider()),
  queryRows: ({ server }, provide) =>
    provide((sql, values) => queryDatabase(server.databaseUrl, sql, values)),
});
