// The application, connected to the stand-ins and an adjustable clock. The dev
// entry point and the tests both run it.
import type { DestinationStream } from 'pino';
import { AreaService } from '../src/area/area.service.js';
import { parseConfig } from '../src/config/parse-config.js';
import { createApplication } from '../src/create-application.js';
import { runMigrations } from '../src/database/run-migrations.js';
import { ReconciliationService } from '../src/reconciliation/reconciliation.service.js';
import { RoutingService } from '../src/routing/routing.service.js';
import type { AdjustableClock } from './adjustable-clock.js';
import { createDatabaseIfMissing } from './database-admin.js';
import type { DevEnvironment } from './default-environment.js';
import { chooseSampleAddresses } from './sample-addresses.js';
import type { RideEvent } from './stand-ins/dispatch/ride-event.js';
import { startStandIns } from './stand-ins/start-stand-ins.js';

export interface DevSystemOptions {
  environment: DevEnvironment;
  clock: AdjustableClock;
  logDestination: DestinationStream;
}

export type DevSystem = Awaited<ReturnType<typeof startDevSystem>>;

export async function startDevSystem({
  environment,
  clock,
  logDestination,
}: DevSystemOptions) {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await runMigrations(environment.DATABASE_URL);

  const area = new AreaService(environment.AREA_DIRECTORY);
  const routing = new RoutingService(area);
  const standIns = await startStandIns(routing, clock);
  const { dispatch, processor, inbox, faults } = standIns;

  const config = parseConfig({ ...environment, ...standIns.environment });
  const app = await createApplication({ config, clock, logDestination });
  await app.listen(config.port, config.host);
  const url = await app.getUrl();
  dispatch.webhooks.serverUrl = url;
  const reconciliation = app.get(ReconciliationService);

  return {
    app,
    url,
    config,
    clock,
    area,
    addresses: chooseSampleAddresses(area, routing),
    dispatch,
    processor,
    inbox,
    faults,

    /** Resolves once dispatch and the server have done what became due. */
    async advanceClock(seconds: number): Promise<void> {
      clock.advanceTime(seconds);
      await dispatch.reportProgress();
      await reconciliation.reconcile();
    },

    /** Resolves once the server has accepted the event and acted on it. */
    async sendEvent(rideId: string, event: RideEvent) {
      const snapshot = await dispatch.sendEvent(rideId, event);
      await reconciliation.reconcile();
      return snapshot;
    },

    async stopServers(): Promise<void> {
      await app.close();
      await standIns.stopServers();
    },
  };
}
