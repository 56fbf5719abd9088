// What must hold between the server, the processor and dispatch once all due
// work is done.
import { expect } from 'vitest';
import type { FakeDispatch } from '../../dev/stand-ins/dispatch/fake-dispatch.js';
import type { FakeProcessor } from '../../dev/stand-ins/fake-processor.js';
import { queryDatabase } from './test-database.js';

interface SystemState {
  databaseUrl: string;
  dispatch: FakeDispatch;
  processor: FakeProcessor;
}

const ACTIVE_STATES = ['booked', 'vehicle_approaching', 'on_board'];

const RECEIPT_KINDS_BY_STATUS = {
  captured: ['payment'],
  refunded: ['payment', 'refund'],
};

/** Resolves to the user's rides, each with its payments and their receipts. */
export function readStoredRides(databaseUrl: string, userId: string) {
  return queryDatabase(
    databaseUrl,
    `select id, state, cancel_reason as "cancelReason", attempt_id as "attemptId",
       (select json_agg(json_build_object(
          'id', payments.id, 'amountCents', amount_cents, 'status', status,
          'receiptKinds', array(select kind from receipts where payment_id = payments.id order by kind)))
        from payments where ride_id = rides.id) as payments
     from rides where user_id = $1`,
    [userId]
  );
}

function expectPaymentsToEqualLedger(ride, ledger): void {
  for (const { id, amountCents, status } of ride.payments) {
    // An authorization that never reached the processor is not in its ledger.
    const entry = ledger.find(entry => entry.id === id) ?? {
      id,
      amountCents,
      status: 'released',
    };
    expect(entry, 'ledger entry').toMatchObject({ id, amountCents, status });
  }
  expect(
    ride.payments.map(({ id }) => id),
    'stored payments'
  ).toEqual(expect.arrayContaining(ledger.map(({ id }) => id)));
}

export async function expectSettledInvariants(
  { databaseUrl, dispatch, processor }: SystemState,
  userId: string
): Promise<void> {
  const rides = await readStoredRides(databaseUrl, userId);
  const activeRides = rides.filter(ride => ACTIVE_STATES.includes(ride.state));
  expect(activeRides.length, 'active rides').toBeLessThanOrEqual(1);

  for (const ride of rides) {
    const isActive = activeRides.includes(ride);
    const ledger = processor.listPayments(ride.id);

    expect(ride.attemptId, 'open booking attempt').toBeNull();
    expectPaymentsToEqualLedger(ride, ledger);
    expect(
      ledger.filter(({ status }) => status === 'authorized'),
      'live authorizations'
    ).toHaveLength(isActive ? 1 : 0);
    expect(
      dispatch.bookings.get(ride.id)?.isActive ?? false,
      'active booking at dispatch'
    ).toBe(isActive);
    for (const { status, receiptKinds } of ride.payments) {
      expect(receiptKinds, `receipts of a ${status} payment`).toEqual(
        RECEIPT_KINDS_BY_STATUS[status] ?? []
      );
    }
  }
}

/** Finds what the stand-ins hold for a ride that the server never stored. */
export async function expectNoOrphans({
  databaseUrl,
  dispatch,
  processor,
}: SystemState): Promise<void> {
  const rows = await queryDatabase(databaseUrl, 'select id from rides');
  const rideIds = new Set(rows.map(row => row.id));
  const records = [...dispatch.listBookings(), ...processor.listPayments()];
  expect(records.filter(({ rideId }) => !rideIds.has(rideId))).toEqual([]);
}
