// Polling for missing webhooks, rides that never end, and failing settlements.
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/common/duration.js';
import { useTestSystem } from '../support/test-system.js';
import { createRideScenarios } from './ride-scenarios.js';

const OUTAGE_CALL_COUNT = 1000;

const system = useTestSystem();
const {
  advanceClockTo,
  createBookedRide,
  createRideAfter,
  listErrorLogs,
  listLedgerStatuses,
  setFault,
} = createRideScenarios(system);

async function expectAbandoned(rider, rideId) {
  expect(await rider.getRide(rideId)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'operator',
  });
  expect(await listLedgerStatuses(rideId)).toEqual(['released']);
  expect(listErrorLogs()).toContainEqual(expect.objectContaining({ rideId }));
}

describe('a missing webhook', () => {
  test('is made up for by a poll after 60 s', async () => {
    const { rider, ride } = await createBookedRide();
    system.dispatch.applyEvent(ride.id, { type: 'complete_dropoff' });
    await system.advanceClock(59.999);
    expect((await rider.getRide(ride.id)).state).toBe('booked');
    await system.advanceClock(0.001);
    expect(await rider.getRide(ride.id)).toMatchObject({
      state: 'completed',
      payment: { status: 'captured' },
    });
  });

  test('is polled for although positions keep arriving', async () => {
    const { rider, ride } = await createRideAfter('assign_vehicle');
    system.dispatch.applyEvent(ride.id, { type: 'confirm_boarding' });
    await system.advanceClock(30);
    await system.advanceClock(30);
    expect((await rider.getRide(ride.id)).state).toBe('on_board');
  });
});

test('a ride stays active while dispatch is unreachable', async () => {
  const { rider, ride } = await createBookedRide();
  setFault('get_booking', 'error', OUTAGE_CALL_COUNT);
  await system.advanceClock(60);
  expect((await rider.getRide(ride.id)).state).toBe('booked');
});

test('a ride that dispatch does not know is cancelled for free', async () => {
  const { rider, ride } = await createBookedRide();
  system.dispatch.forgetBooking(ride.id);
  await system.advanceClock(60);
  await expectAbandoned(rider, ride.id);
});

describe('two hours after the last drop-off estimate', () => {
  test('have not passed for a ride that was delayed', async () => {
    const { rider, ride } = await createRideAfter('confirm_boarding');
    await system.sendRideEvent(ride.id, 'delay_dropoff', { delayMinutes: 1 });
    await advanceClockTo(ride.dropoffEta, 2 * HOUR_MS + 59_999);
    expect((await rider.getRide(ride.id)).state).toBe('on_board');
  });

  test('the ride is cancelled for free, also at dispatch', async () => {
    const { rider, ride } = await createRideAfter('confirm_boarding');
    await advanceClockTo(ride.dropoffEta, 2 * HOUR_MS);
    await expectAbandoned(rider, ride.id);
    expect(system.dispatch.getSnapshot(ride.id).status).toBe('cancelled');
  });

  test('the ride is cancelled even if dispatch is unreachable', async () => {
    const { rider, ride } = await createBookedRide();
    setFault('get_booking', 'error', OUTAGE_CALL_COUNT);
    await advanceClockTo(ride.dropoffEta, 2 * HOUR_MS);
    await expectAbandoned(rider, ride.id);
  });

  test('the ride is cancelled although snapshots keep arriving', async () => {
    const { rider, ride } = await createRideAfter('confirm_boarding');
    await advanceClockTo(ride.dropoffEta, 2 * HOUR_MS - 1);
    await system.sendRideEvent(ride.id, 'delay_dropoff', { delayMinutes: 0 });
    await system.advanceClock(0.001);
    await expectAbandoned(rider, ride.id);
  });

  test('a completion that the poll finds still counts', async () => {
    const { ride } = await createBookedRide();
    system.dispatch.applyEvent(ride.id, { type: 'complete_dropoff' });
    await advanceClockTo(ride.dropoffEta, 2 * HOUR_MS);
    expect(await listLedgerStatuses(ride.id)).toEqual(['captured']);
  });
});

describe('a capture that keeps failing', () => {
  async function createFailingCapture() {
    setFault('capture_payment', 'error', OUTAGE_CALL_COUNT);
    const { ride } = await createRideAfter('complete_dropoff');
    return ride;
  }

  function countFailures(ride) {
    return listErrorLogs().filter(line => line.id === ride.paymentId).length;
  }

  test('is logged as an error at each retry, with backoff', async () => {
    const ride = await createFailingCapture();
    const failureCounts = [countFailures(ride)];
    for (let second = 1; second <= 7; second += 1) {
      await system.advanceClock(1);
      failureCounts.push(countFailures(ride));
    }
    expect(failureCounts).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
  });

  test('stays due, and succeeds within 60 s after the outage', async () => {
    const ride = await createFailingCapture();
    for (let retryCount = 0; retryCount < 10; retryCount += 1) {
      await system.advanceClock(3600);
    }
    system.faults.clearFaults();
    await system.advanceClock(60);
    expect(await listLedgerStatuses(ride.id)).toEqual(['captured']);
  });
});

test('a fare whose authorization lapsed is reported, and gets no receipt', async () => {
  const { rider, ride } = await createBookedRide();
  system.processor.releasePayment(ride.paymentId);
  await system.sendRideEvent(ride.id, 'complete_dropoff');
  expect(listErrorLogs()).toContainEqual(
    expect.objectContaining({ id: ride.paymentId })
  );
  await rider.get(`/rides/${ride.id}/receipts`).expect(200, []);
});
