// The application under test, with real stand-in servers, a database of its
// own, captured logs, and a clock that moves only when a test advances it.
import { beforeAll, beforeEach } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock.js';
import { dropDatabase } from '../../dev/database-admin.js';
import { applyDefaults } from '../../dev/default-environment.js';
import { startDevSystem } from '../../dev/dev-system.js';
import {
  rideEventSchema,
  type RideEvent,
} from '../../dev/stand-ins/dispatch/ride-event.js';
import { DAY_MS } from '../../src/common/duration.js';
import type { Environment } from '../../src/config/parse-config.js';
import { ReconciliationService } from '../../src/reconciliation/reconciliation.service.js';
import { createRiderFactory } from './rider-factory.js';
import { createTestDatabaseUrl, queryDatabase } from './test-database.js';
import { waitUntil } from './wait-until.js';

export interface TestSystemOptions {
  environment?: Environment;
  startTime?: Date | string;
}

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;

const DEFAULT_START_TIME = '2027-03-01T09:00:00Z';
/** Longer than reconciliation's longest backoff and than its lease. */
const RECOVERY_STEP_SECONDS = 61;

export async function startTestSystem({
  environment,
  startTime = DEFAULT_START_TIME,
}: TestSystemOptions = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const logs: Record<string, unknown>[] = [];
  const system = await startDevSystem({
    environment: applyDefaults({
      DATABASE_URL: databaseUrl,
      PORT: '0',
      // Tests decide when reconciliation runs.
      RECONCILIATION_INTERVAL_MS: String(DAY_MS),
      ...environment,
    }),
    clock: new AdjustableClock(new Date(startTime)),
    logDestination: { write: line => logs.push(JSON.parse(line)) },
  }).catch(async error => {
    await dropDatabase(databaseUrl);
    throw error;
  });

  /** Rows, mail and the ledger stay, so each test creates its own rider. */
  function resetStandIns(): void {
    system.faults.clearFaults();
    system.dispatch.settings = {
      simulationMode: 'manual',
      vehiclesAvailable: true,
    };
    logs.length = 0;
  }
  resetStandIns();

  return {
    ...system,
    ...createRiderFactory(system),
    databaseUrl,
    logs,
    resetStandIns,

    queryRows: (sql: string, parameters?: unknown[]) =>
      queryDatabase(databaseUrl, sql, parameters),

    reconcile: () => system.app.get(ReconciliationService).reconcile(),

    sendRideEvent: (rideId: string, type: RideEvent['type'], details = {}) =>
      system.sendEvent(rideId, rideEventSchema.parse({ type, ...details })),

    waitForMail: (to: string, subject: RegExp) =>
      waitUntil(() =>
        system.inbox.listMails(to).find(mail => subject.test(mail.subject))
      ),

    /** Clears the faults, and lets all failed work become due and run. */
    async recoverFromFaults(): Promise<void> {
      system.faults.clearFaults();
      await system.advanceClock(RECOVERY_STEP_SECONDS);
      await system.advanceClock(RECOVERY_STEP_SECONDS);
    },

    async stop(): Promise<void> {
      await system.stopServers();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Runs one system for a file's tests. Its members exist once they start. */
export function useTestSystem(options?: TestSystemOptions): TestSystem {
  const system = {} as TestSystem;
  beforeAll(async () => {
    Object.assign(system, await startTestSystem(options));
    return () => system.stop();
  });
  beforeEach(() => system.resetStandIns());
  return system;
}
