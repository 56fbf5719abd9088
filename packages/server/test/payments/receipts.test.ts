// Receipts: their content, their numbers, and refunds.
import { describe, expect, test } from 'vitest';
import { receiptSchema } from '../../src/payments/receipts.dto.js';
import { createRideScenarios } from '../rides/ride-scenarios.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem({ startTime: '2027-12-31T12:00:00Z' });
const {
  advanceClockTo,
  createBookedRide,
  createRideAfter,
  createRideWithFee,
  listLedgerStatuses,
} = createRideScenarios(system);

async function listReceipts({ rider, ride }) {
  await system.reconcile();
  return (await rider.get(`/rides/${ride.id}/receipts`).expect(200)).body;
}

test('a capture creates one receipt with operator, service and VAT', async () => {
  const scenario = await createRideAfter('complete_dropoff');
  const { operator } = system.area.settings;
  expect(
    receiptSchema
      .strict()
      .array()
      .parse(await listReceipts(scenario))
  ).toMatchObject([
    {
      kind: 'payment',
      issuedAt: system.clock.now().toISOString(),
      operatorName: operator.name,
      operatorAddress: operator.address,
      service: 'ride',
      serviceDate: scenario.ride.pickupFrom,
      grossCents: 350,
      netCents: 327,
      vatCents: 23,
      vatPercent: 7,
    },
  ]);
});

test('a late cancellation is named on its receipt', async () => {
  const scenario = await createRideWithFee();
  await scenario.rider.cancelRide(scenario.ride.id, 350).expect(200);
  expect(await listReceipts(scenario)).toMatchObject([
    { service: 'late_cancellation' },
  ]);
});

test('a no-show is named on its receipt', async () => {
  const scenario = await createRideAfter('report_arrival');
  await advanceClockTo(scenario.ride.vehicleWaitsUntil);
  await system.sendRideEvent(scenario.ride.id, 'report_no_show');
  expect(await listReceipts(scenario)).toMatchObject([{ service: 'no_show' }]);
});

test('a release creates no receipt', async () => {
  expect(await listReceipts(await createRideAfter('cancel_booking'))).toEqual(
    []
  );
});

describe('a refund', () => {
  test('adds a correcting receipt and leaves the first unchanged', async () => {
    const scenario = await createRideAfter('complete_dropoff');
    const [receipt] = await listReceipts(scenario);
    await system.sendRideEvent(scenario.ride.id, 'refund_payment');
    expect(await listReceipts(scenario)).toMatchObject([
      receipt,
      {
        kind: 'refund',
        correctedReceiptNumber: receipt.receiptNumber,
        grossCents: -350,
        netCents: -327,
        vatCents: -23,
      },
    ]);
  });

  test('shows on the ride, which stays completed', async () => {
    const { ride } = await createRideAfter(
      'complete_dropoff',
      'refund_payment'
    );
    expect(ride).toMatchObject({
      state: 'completed',
      chargedCents: 0,
      payment: { status: 'refunded' },
    });
    expect(ride.events.at(-1)).toMatchObject({
      type: 'refunded',
      shouldNotify: true,
    });
  });

  test('that is granted during the ride releases the fare at its end', async () => {
    const scenario = await createRideAfter(
      'confirm_boarding',
      'refund_payment',
      'complete_dropoff'
    );
    expect(await listLedgerStatuses(scenario.ride.id)).toEqual(['released']);
    expect(await listReceipts(scenario)).toEqual([]);
  });
});

describe('receipt numbers', () => {
  test('have no gap after concurrent captures', async () => {
    const scenarios = await Promise.all(
      Array.from({ length: 12 }, () => createBookedRide())
    );
    await Promise.all(
      scenarios.map(({ ride }) =>
        system.sendRideEvent(ride.id, 'complete_dropoff')
      )
    );
    const rows = await system.queryRows(
      "select receipt_number from receipts where receipt_number like '2027-%' order by 1"
    );
    expect(rows.length).toBeGreaterThanOrEqual(12);
    expect(rows.map(row => Number(row.receipt_number.slice(5)))).toEqual(
      rows.map((_, index) => index + 1)
    );
  });

  test("restart with the new year in the area's timezone", async () => {
    await advanceClockTo('2027-12-31T23:00:00Z');
    const [receipt] = await listReceipts(
      await createRideAfter('complete_dropoff')
    );
    expect(receipt.receiptNumber).toBe('2028-000001');
  });
});
