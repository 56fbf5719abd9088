// Adding, choosing and removing cards.
import { describe, expect, test } from 'vitest';
import { createCardDetails, TEST_CARDS } from '../../dev/test-cards.js';
import {
  createRideScenarios,
  summarizeError,
} from '../rides/ride-scenarios.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem({ startTime: '2027-03-01T09:00:00Z' });
const { createBookedRide, listLedgerStatuses, setFault } =
  createRideScenarios(system);

function requestCard(rider, changes = {}) {
  const details = createCardDetails(TEST_CARDS.accepted, system.clock.now());
  return rider.post('/payment-methods').send({ ...details, ...changes });
}

async function listCards(rider) {
  return (await rider.get('/payment-methods').expect(200)).body;
}

async function listDefaultCardIds(rider) {
  return (await listCards(rider))
    .filter(card => card.isDefault)
    .map(card => card.id);
}

/** Resolves to the processor's id of the removed card. */
async function removeOnlyCard(rider) {
  const [card] = await system.queryRows(
    'select * from payment_methods where user_id = $1',
    [rider.id]
  );
  await rider.delete(`/payment-methods/${card.id}`).expect(204);
  await system.reconcile();
  return card.processor_card_id;
}

test('only the last four digits come back, and the first card is the default', async () => {
  const { body } = await requestCard(await system.signIn()).expect(201);
  expect(body).toEqual({
    id: expect.any(String),
    last4: '4242',
    brand: 'visa',
    expiryMonth: 12,
    expiryYear: 2031,
    isDefault: true,
  });
});

test.each([
  '4242 4242 4242 4242',
  '4242-4242-4242-4242',
  ' 4242\u00a04242\u20114242 4242\n',
])('the pasted number %j is accepted', async cardNumber => {
  const { body } = await requestCard(await system.signIn(), {
    cardNumber,
  }).expect(201);
  expect(body.last4).toBe('4242');
});

test.each([31, 2031])(
  'the expiry 08/%i is stored as 08/2031',
  async expiryYear => {
    const { body } = await requestCard(await system.signIn(), {
      expiryMonth: 8,
      expiryYear,
    }).expect(201);
    expect(body).toMatchObject({ expiryMonth: 8, expiryYear: 2031 });
  }
);

test('a card is valid during its expiry month', async () => {
  await requestCard(await system.signIn(), {
    expiryMonth: 3,
    expiryYear: 2027,
  }).expect(201);
});

test.each([
  ['card_expired', { expiryMonth: 2, expiryYear: 2027 }],
  ['card_declined', { cardNumber: TEST_CARDS.refused }],
])('a card is refused as %s and not stored', async (reason, changes) => {
  const rider = await system.signIn();
  expect(summarizeError(await requestCard(rider, changes))).toMatchObject({
    status: 422,
    code: 'declined',
    reason,
  });
  expect(await listCards(rider)).toEqual([]);
});

test.each([
  ['cardNumber', '4242424242424241'],
  ['cardNumber', '4'.repeat(5000)],
  ['expiryMonth', 13],
  ['expiryYear', 203],
  ['cvc', '12'],
  ['holderName', ' '],
  ['holderName', 'Test\0Rider'],
])('an invalid %s is named in the refusal (%#)', async (field, value) => {
  const { body } = await requestCard(await system.signIn(), {
    [field]: value,
  }).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('an outage of the processor is not a decline', async () => {
  const rider = await system.signIn();
  setFault('create_card');
  expect(summarizeError(await requestCard(rider))).toMatchObject({
    status: 503,
    code: 'processor_unavailable',
  });
});

describe('11 cards added at once', () => {
  async function addElevenCards() {
    const rider = await system.signIn();
    const responses = await Promise.all(
      Array.from({ length: 11 }, () => requestCard(rider))
    );
    return { rider, responses };
  }

  test('leave one default', async () => {
    const { rider } = await addElevenCards();
    expect(await listDefaultCardIds(rider)).toHaveLength(1);
  });

  test('exceed the limit by one, which is deleted at the processor', async () => {
    await system.reconcile();
    const deletedCount = system.processor.deletedCardIds.size;
    const { responses } = await addElevenCards();
    await system.reconcile();
    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual([
      'payment_method_limit_reached',
    ]);
    expect(system.processor.deletedCardIds.size).toBe(deletedCount + 1);
  });
});

test('another card can become the default', async () => {
  const rider = await system.createRider();
  const card = await rider.addCard();
  await rider.put(`/payment-methods/${card.id}/default`).expect(204);
  expect(await listDefaultCardIds(rider)).toEqual([card.id]);
});

test('the newest card replaces a removed default', async () => {
  const rider = await system.signIn();
  const firstCard = await rider.addCard();
  await rider.addCard();
  const newestCard = await rider.addCard();
  await rider.delete(`/payment-methods/${firstCard.id}`).expect(204);
  expect(await listDefaultCardIds(rider)).toEqual([newestCard.id]);
});

test("another user's card can be neither removed nor made the default", async () => {
  const owner = await system.signIn();
  const card = await owner.addCard();
  const otherRider = await system.signIn();
  await otherRider.put(`/payment-methods/${card.id}/default`).expect(404);
  await otherRider.delete(`/payment-methods/${card.id}`).expect(404);
  expect(await listCards(owner)).toEqual([card]);
});

test('a failed deletion at the processor is retried', async () => {
  const rider = await system.createRider();
  setFault('delete_card');
  const processorCardId = await removeOnlyCard(rider);
  expect(system.processor.deletedCardIds).not.toContain(processorCardId);
  await system.advanceClock(1);
  expect(system.processor.deletedCardIds).toContain(processorCardId);
});

describe('a card that is removed during a ride', () => {
  test('disappears at once, but stays at the processor', async () => {
    const { rider } = await createBookedRide();
    const processorCardId = await removeOnlyCard(rider);
    expect(await listCards(rider)).toEqual([]);
    expect(system.processor.deletedCardIds).not.toContain(processorCardId);
  });

  test('is deleted at the processor after the capture', async () => {
    const { rider, ride } = await createBookedRide();
    const processorCardId = await removeOnlyCard(rider);
    await system.sendRideEvent(ride.id, 'complete_dropoff');
    expect(await listLedgerStatuses(ride.id)).toEqual(['captured']);
    expect(system.processor.deletedCardIds).toContain(processorCardId);
  });
});
