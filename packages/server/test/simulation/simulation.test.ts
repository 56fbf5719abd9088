// Random sequences of actions, events and faults must leave every ride and
// every cent right. SIMULATION_RUNS and SIMULATION_SEED select other sequences.
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  expectNoOrphans,
  expectSettledInvariants,
  readStoredRides,
} from '../support/invariants.js';
import { useTestSystem } from '../support/test-system.js';
import { type Sequence, sequenceArbitrary } from './actions.js';
import { observeServer } from './observe-server.js';
import type { RiderModel } from './rider-model.js';
import { SequenceRunner } from './sequence-runner.js';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 30);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 20_000;
const MAX_RECOVERY_ROUNDS = 5;

const system = useTestSystem();
const outcomeCounts: Record<string, number> = {};

function sumCaptures(rideId: string): number {
  return system.processor
    .listPayments(rideId)
    .filter(({ status }) => status === 'captured')
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
}

async function expectRidesToMatchModel(
  userId: string,
  model: RiderModel
): Promise<void> {
  const storedRides = await readStoredRides(system.databaseUrl, userId);
  expect(storedRides.map(({ id }) => id)).toEqual(
    expect.arrayContaining(model.rides.map(({ id }) => id))
  );
  for (const { id, state, cancelReason } of storedRides) {
    const expected = model.findRide(id);
    if (expected) {
      expect({ state, cancelReason }).toEqual({
        state: expected.state,
        cancelReason: expected.cancelReason,
      });
    } else {
      expect(cancelReason ?? state).toBeOneOf(['requested', 'booking_failed']);
    }
    expect(sumCaptures(id), 'captured cents').toBe(
      expected && !expected.isActive ? expected.chargedCents : 0
    );
  }
}

/** Retries only if a call failed without a fault, by timing out under load. */
async function settleWork(): Promise<void> {
  for (let round = 0; round < MAX_RECOVERY_ROUNDS; round++) {
    system.logs.length = 0;
    await system.recoverFromFaults();
    if (!system.logs.some(entry => entry.err)) {
      return;
    }
  }
}

async function expectSettledState(
  userId: string,
  model: RiderModel
): Promise<void> {
  await settleWork();
  await expectSettledInvariants(system, userId);
  await expectRidesToMatchModel(userId, model);
}

function countOutcomes({ model, responses }: SequenceRunner): void {
  const endings = model.rides.map(({ state, cancelReason, chargedCents }) =>
    [state, cancelReason, chargedCents > 0 ? 'charged' : 'free']
      .filter(Boolean)
      .join(' ')
  );
  for (const outcome of [...responses, ...endings]) {
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
}

// A timeout fault costs real time. Other calls get enough for a busy machine.
function adjustTimeouts(): void {
  const hasTimeoutFault = system.faults
    .listFaults()
    .some(({ failureMode }) => failureMode === 'timeout');
  const timeoutMs = hasTimeoutFault ? 150 : 4000;
  system.config.dispatch.timeoutMs = timeoutMs;
  system.config.processor.timeoutMs = timeoutMs;
}

async function runSequence({
  actions,
  deletesAccount,
}: Sequence): Promise<void> {
  vi.restoreAllMocks();
  system.resetStandIns();
  adjustTimeouts();
  const rider = await system.createRider({ cardNumber: null });
  const runner = new SequenceRunner(system, rider);
  observeServer(system, runner);

  for (const action of actions) {
    await runner.performAction(action);
    adjustTimeouts();
  }
  if (deletesAccount) {
    const hasActiveRide = runner.model.rides.some(ride => ride.isActive);
    await rider.delete('/me').expect(hasActiveRide ? 409 : 204);
  }
  await expectSettledState(rider.id, runner.model);

  const activeRide = runner.model.rides.find(ride => ride.isActive);
  if (activeRide) {
    await system.sendRideEvent(activeRide.id, 'complete_dropoff');
    await expectSettledState(rider.id, runner.model);
  }
  countOutcomes(runner);
}

test(
  `${RUN_COUNT} random sequences keep the invariants`,
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      numRuns: RUN_COUNT,
      seed: SEED,
      unbiased: true,
    });
    await expectNoOrphans(system);
    console.info('Outcomes:', outcomeCounts);
  }
);

test('the sequences reach every ending, charged and free', () => {
  expect(Object.keys(outcomeCounts)).toEqual(
    expect.arrayContaining([
      'completed charged',
      'completed free',
      'no_show charged',
      'cancelled rider charged',
      'cancelled rider free',
      'cancelled operator free',
    ])
  );
});

test('receipt numbers have no gaps', async () => {
  const years = await system.queryRows(
    `select count(*)::int as "receiptCount", max(substring(receipt_number from '\\d+$')::int) as "lastNumber"
     from receipts group by substring(receipt_number from '\\d{4}')`
  );
  expect(years.filter(year => year.lastNumber !== year.receiptCount)).toEqual(
    []
  );
});
