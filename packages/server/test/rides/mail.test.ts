// The confirmation, receipt and cancellation e-mails.
import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../dev/test-cards.js';
import { drainJobs } from '../support/jobs.js';
import { useTestSystem } from '../support/test-system.js';
import { createRideScenarios } from './ride-scenarios.js';

// The pickup is 5 minutes later: 22:30 UTC, which is 00:30 on 2 July in the area.
const system = useTestSystem({ startTime: '2027-07-01T22:25:00Z' });
const { createBookedRide, setFault } = createRideScenarios(system);

/** The subjects of all mail except the sign-in code. */
async function listSubjects(rider) {
  await system.reconcile();
  await drainJobs(system.app);
  return system.inbox
    .listMails(rider.email)
    .slice(0, -1)
    .map(mail => mail.subject);
}

describe.each([
  {
    language: 'en',
    pickup: '2 July 2027, 00:30',
    confirmation: /^Your ride is booked/,
    receipt: /^Your Ortolo receipt 2027-/,
    refund: /^Your Ortolo refund/,
    cancellation: /^Your ride was cancelled/,
    fareLine: 'Fare: €3.50',
    amountLines: 'Net: €3.27\nVAT 7%: €0.23\nTotal: €3.50',
    refundLine: 'Total: -€3.50',
    noCharge: 'You pay nothing',
  },
  {
    language: 'de',
    pickup: '2. Juli 2027, 00:30',
    confirmation: /^Ihre Fahrt ist gebucht/,
    receipt: /^Ihr Ortolo-Beleg 2027-/,
    refund: /^Ihre Ortolo-Erstattung/,
    cancellation: /^Ihre Fahrt wurde storniert/,
    fareLine: 'Fahrpreis: 3,50 €',
    amountLines: 'Netto: 3,27 €\nMwSt. 7 %: 0,23 €\nGesamt: 3,50 €',
    refundLine: 'Gesamt: -3,50 €',
    noCharge: 'zahlen Sie nichts',
  },
])('in the language $language', expected => {
  async function readMailAfter(eventTypes, subject) {
    const { rider, ride } = await createBookedRide({
      language: expected.language,
    });
    for (const type of eventTypes) {
      await system.sendRideEvent(ride.id, type);
    }
    const { text } = await system.waitForMail(rider.email, subject);
    return { ride, text: text.replaceAll('\u00a0', ' ') };
  }

  test('the confirmation has the stop, the local pickup time and the fare', async () => {
    const { ride, text } = await readMailAfter([], expected.confirmation);
    expect(text).toContain(ride.pickupStop.name);
    expect(text).toContain(`${expected.pickup}–00:35`);
    expect(text).toContain(expected.fareLine);
  });

  test('the receipt has the operator, the local pickup time and the amounts', async () => {
    const { text } = await readMailAfter(
      ['complete_dropoff'],
      expected.receipt
    );
    expect(text).toContain(system.area.settings.operator.address);
    expect(text).toContain(expected.pickup);
    expect(text).toContain(expected.amountLines);
  });

  test('the correcting receipt has the negative total', async () => {
    const { text } = await readMailAfter(
      ['complete_dropoff', 'refund_payment'],
      expected.refund
    );
    expect(text).toContain(expected.refundLine);
  });

  test("the operator's cancellation says that it is free", async () => {
    const { text } = await readMailAfter(
      ['cancel_booking'],
      expected.cancellation
    );
    expect(text).toContain(expected.noCharge);
  });
});

test('repeated requests and webhooks send each mail once', async () => {
  const { rider, ride } = await createBookedRide();
  await rider.requestBooking({ id: ride.offerId }).expect(201);
  const snapshot = await system.sendRideEvent(ride.id, 'cancel_booking');
  await system.dispatch.webhooks.sendSnapshot({
    ...snapshot,
    version: snapshot.version + 1,
  });
  expect(await listSubjects(rider)).toHaveLength(2);
});

test('a declined booking sends no mail', async () => {
  const rider = await system.createRider({
    cardNumber: TEST_CARDS.insufficientFunds,
  });
  await rider.requestBooking(await rider.getOffer()).expect(422);
  expect(await listSubjects(rider)).toEqual([]);
});

test("the rider's own cancellation sends no mail", async () => {
  const { rider, ride } = await createBookedRide();
  await rider.cancelRide(ride.id).expect(200);
  expect(await listSubjects(rider)).toEqual([
    expect.stringContaining('booked'),
  ]);
});

test('markup in an address stays text', async () => {
  const rider = await system.createRider();
  await rider
    .requestBooking(await rider.getOffer(), { destAddress: '<b>Markt</b> 1' })
    .expect(201);
  const { html, text } = await system.waitForMail(rider.email, /booked/);
  expect(text).toContain('<b>Markt</b> 1');
  expect(html).not.toContain('<b>');
});

test('a confirmation that the mail server refuses is sent later', async () => {
  const rider = await system.createRider();
  await drainJobs(system.app);
  setFault('send_mail');
  await rider.bookRide();
  await drainJobs(system.app);
  await system.queryRows(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())'
  );
  const mail = await system.waitForMail(rider.email, /booked/);
  expect(mail.text).toContain(system.trip.destAddress);
});
