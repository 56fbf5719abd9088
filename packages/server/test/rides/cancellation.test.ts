// Cancellation by the rider and by the operator, and no-shows.
import { describe, expect, test } from 'vitest';
import { useTestSystem } from '../support/test-system.js';
import { createRideScenarios, summarizeError } from './ride-scenarios.js';

const system = useTestSystem();
const {
  advanceClockTo,
  createBookedRide,
  createRideAfter,
  createRideWithFee,
  listLedgerStatuses,
  waitForLedgerStatus,
} = createRideScenarios(system);

describe('cancelling is free', () => {
  test('exactly 2 minutes after booking, with the vehicle approaching', async () => {
    const { rider, ride } = await createRideAfter('assign_vehicle');
    await advanceClockTo(ride.bookedAt, 120_000);
    const { body } = await rider.cancelRide(ride.id).expect(200);
    expect(body).toMatchObject({
      state: 'cancelled',
      cancelReason: 'rider',
      chargedCents: 0,
    });
    expect(await listLedgerStatuses(ride.id)).toEqual(['released']);
  });

  test('later, while no vehicle is approaching', async () => {
    const { rider, ride } = await createBookedRide();
    await system.advanceClock(600);
    await rider.cancelRide(ride.id).expect(200);
    expect(await listLedgerStatuses(ride.id)).toEqual(['released']);
  });

  test('even if the rider accepted a fee', async () => {
    const { rider, ride } = await createBookedRide();
    await rider.cancelRide(ride.id, ride.fareCents).expect(200);
    expect(await listLedgerStatuses(ride.id)).toEqual(['released']);
  });
});

test('just after 2 minutes, an unaccepted fee refuses the cancellation', async () => {
  const { rider, ride } = await createRideAfter('assign_vehicle');
  await advanceClockTo(ride.freeCancellationUntil, 1);
  expect(summarizeError(await rider.cancelRide(ride.id, 349))).toMatchObject({
    status: 409,
    code: 'cancellation_fee_changed',
    feeCents: 350,
  });
  expect(await rider.getRide(ride.id)).toMatchObject({
    state: 'vehicle_approaching',
    cancellationFeeCents: 350,
  });
  expect(await listLedgerStatuses(ride.id)).toEqual(['authorized']);
});

test('an accepted fee charges the full fare once, however often it is sent', async () => {
  const { rider, ride } = await createRideWithFee();
  await Promise.all(
    [1, 2, 3].map(() => rider.cancelRide(ride.id, 350).expect(200))
  );
  await system.reconcile();
  expect(system.processor.listPayments(ride.id)).toMatchObject([
    { status: 'captured', amountCents: 350 },
  ]);
});

test('the release follows the commit without waiting for the interval', async () => {
  const { rider, ride } = await createBookedRide();
  await rider.cancelRide(ride.id).expect(200);
  await waitForLedgerStatus(ride.id, 'released');
});

test('dispatch learns of the cancellation', async () => {
  const { rider, ride } = await createBookedRide();
  await rider.cancelRide(ride.id).expect(200);
  await system.reconcile();
  expect(system.dispatch.getSnapshot(ride.id).status).toBe('cancelled');
});

test.each([
  ['confirm_boarding', 'authorized'],
  ['complete_dropoff', 'captured'],
])('a ride cannot be cancelled after %s', async (eventType, expectedStatus) => {
  const { rider, ride } = await createRideAfter('assign_vehicle', eventType);
  expect(summarizeError(await rider.cancelRide(ride.id, 350))).toMatchObject({
    status: 409,
    code: 'ride_not_cancellable',
  });
  expect(await listLedgerStatuses(ride.id)).toEqual([expectedStatus]);
});

test('a request without acceptedFeeCents cancels nothing', async () => {
  const { rider, ride } = await createRideWithFee();
  await rider.post(`/rides/${ride.id}/cancel`).send({}).expect(400);
  expect(await listLedgerStatuses(ride.id)).toEqual(['authorized']);
});

test('when cancellation and boarding race, the first commit decides the charge', async () => {
  const { rider, ride } = await createRideAfter('assign_vehicle');
  const boarding = system.dispatch.applyEvent(ride.id, {
    type: 'confirm_boarding',
  });
  const [response] = await Promise.all([
    rider.cancelRide(ride.id),
    system.dispatch.webhooks.sendSnapshot(boarding),
  ]);
  const completion = {
    ...boarding,
    version: 99,
    status: 'completed',
    completedAt: boarding.boardedAt,
  };
  await system.dispatch.webhooks.sendSnapshot(completion);
  expect(await listLedgerStatuses(ride.id)).toEqual([
    response.ok ? 'released' : 'captured',
  ]);
});

test('the fee is waived if dispatch had lost the booking', async () => {
  const { rider, ride } = await createRideWithFee();
  system.dispatch.forgetBooking(ride.id);
  await rider.cancelRide(ride.id, 350).expect(200);
  await system.recoverFromFaults();
  expect(await listLedgerStatuses(ride.id)).toEqual([
    expect.toBeOneOf(['released', 'refunded']),
  ]);
});

describe("the operator's cancellation", () => {
  test('is free, also on board', async () => {
    const { ride } = await createRideAfter(
      'assign_vehicle',
      'confirm_boarding',
      'cancel_booking'
    );
    expect(ride).toMatchObject({
      state: 'cancelled',
      cancelReason: 'operator',
      chargedCents: 0,
    });
    expect(await listLedgerStatuses(ride.id)).toEqual(['released']);
  });

  test('refunds a fee that the rider paid before its event arrived', async () => {
    const { rider, ride } = await createRideWithFee();
    await rider.cancelRide(ride.id, 350).expect(200);
    await system.reconcile();
    await system.sendRideEvent(ride.id, 'cancel_booking');
    expect(await rider.getRide(ride.id)).toMatchObject({
      cancelReason: 'operator',
      chargedCents: 0,
    });
    expect(await listLedgerStatuses(ride.id)).toEqual(['refunded']);
  });

  test('waives that fee even if its event never arrives', async () => {
    const { rider, ride } = await createRideWithFee();
    system.dispatch.applyEvent(ride.id, { type: 'cancel_booking' });
    await rider.cancelRide(ride.id, 350).expect(200);
    await system.recoverFromFaults();
    expect(await listLedgerStatuses(ride.id)).toEqual([
      expect.toBeOneOf(['released', 'refunded']),
    ]);
  });
});

describe('a no-show', () => {
  async function reportNoShowAt(field, offsetMs) {
    const { rider, ride } = await createRideAfter(
      'assign_vehicle',
      'report_arrival'
    );
    await advanceClockTo(ride[field], offsetMs);
    await system.sendRideEvent(ride.id, 'report_no_show');
    return rider.getRide(ride.id);
  }

  test('3 minutes after the pickup window charges the fare', async () => {
    const ride = await reportNoShowAt('pickupTo', 180_000);
    expect(ride).toMatchObject({
      state: 'no_show',
      chargedCents: 350,
      vehicleWaitsUntil: ride.endedAt,
    });
    expect(await listLedgerStatuses(ride.id)).toEqual(['captured']);
  });

  test.each([
    ['pickupTo', 179_999],
    ['pickupFrom', 0],
  ])(
    'at %s + %i ms is a free cancellation by the operator',
    async (field, offsetMs) => {
      const ride = await reportNoShowAt(field, offsetMs);
      expect(ride).toMatchObject({
        state: 'cancelled',
        cancelReason: 'operator',
      });
      expect(await listLedgerStatuses(ride.id)).toEqual(['released']);
    }
  );

  test('is judged by its own timestamp, not by its delivery', async () => {
    const { rider, ride } = await createRideAfter(
      'assign_vehicle',
      'report_arrival'
    );
    system.dispatch.applyEvent(ride.id, { type: 'report_no_show' });
    await advanceClockTo(ride.pickupTo, 600_000);
    expect((await rider.getRide(ride.id)).cancelReason).toBe('operator');
    expect(await listLedgerStatuses(ride.id)).toEqual(['released']);
  });
});
