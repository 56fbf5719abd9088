// The processor client against the stand-in, over HTTP.
import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { ProcessorClient } from '../../src/processor-client/processor-client.service.js';
import { LOOPBACK_HOST } from '../loopback-server.js';
import { createCardDetails, TEST_CARDS } from '../test-cards.js';
import { createContractServer } from './contract-server.js';
import { FakeProcessor } from './fake-processor.js';
import { FaultInjector } from './fault-injector.js';
import { createProcessorRoutes } from './processor-routes.js';

const API_KEY = 'processor-key';
const paymentId = randomUUID();
let processor, faults, url, client, authorization;

function createClient(settings = {}) {
  return new ProcessorClient({
    processor: { url, apiKey: API_KEY, timeoutMs: 20_000, ...settings },
  });
}

function createCard(cardNumber) {
  return client.createCard(createCardDetails(cardNumber, new Date()));
}

beforeAll(() => Logger.overrideLogger(false));

beforeEach(async () => {
  processor = new FakeProcessor();
  faults = new FaultInjector();
  const server = createContractServer(
    createProcessorRoutes(processor),
    API_KEY,
    faults
  );
  url = await server.listen({ host: LOOPBACK_HOST, port: 0 });
  onTestFinished(() => server.close());
  client = createClient();
  const { card } = await createCard(TEST_CARDS.accepted);
  authorization = {
    cardId: card.id,
    amountCents: 350,
    currency: 'EUR',
    rideId: randomUUID(),
  };
});

test('the refused test card is declined when added', async () => {
  expect(await createCard(TEST_CARDS.refused)).toEqual({
    outcome: 'declined',
    reason: 'card_declined',
  });
});

test('the unfunded test card is declined at authorization', async () => {
  const { card } = await createCard(TEST_CARDS.insufficientFunds);
  const result = await client.authorizePayment(paymentId, {
    ...authorization,
    cardId: card.id,
  });
  expect(result).toEqual({ outcome: 'declined', reason: 'insufficient_funds' });
});

test('a stored card works at a restarted processor', () => {
  expect(
    new FakeProcessor().authorizePayment(paymentId, authorization)
  ).toEqual({ status: 'authorized' });
});

test('a repeated authorization reserves once', async () => {
  await client.authorizePayment(paymentId, authorization);
  expect(await client.authorizePayment(paymentId, authorization)).toEqual({
    outcome: 'authorized',
  });
  expect(processor.listPayments()).toHaveLength(1);
});

test('a release blocks an authorization that arrives after it', async () => {
  await client.releasePayment(paymentId);
  expect(await client.authorizePayment(paymentId, authorization)).toEqual({
    outcome: 'unknown',
  });
  expect(processor.listPayments()).toEqual([]);
});

test('a release leaves a captured payment captured', async () => {
  await client.authorizePayment(paymentId, authorization);
  await client.capturePayment(paymentId);
  expect(await client.releasePayment(paymentId)).toBe('captured');
});

test.each([
  ['error', null],
  ['drop_response', 'authorized'],
])(
  'the fault %s is an unknown outcome that leaves the status %s',
  async (failureMode, expectedStatus) => {
    faults.setFault({
      operation: 'authorize_payment',
      failureMode,
      failureCount: 1,
    });
    expect(await client.authorizePayment(paymentId, authorization)).toEqual({
      outcome: 'unknown',
    });
    expect(await client.getPaymentStatus(paymentId)).toBe(expectedStatus);
  }
);

test('a timeout is an unknown outcome', async () => {
  faults.setFault({
    operation: 'authorize_payment',
    failureMode: 'timeout',
    failureCount: 1,
  });
  const result = await createClient({ timeoutMs: 100 }).authorizePayment(
    paymentId,
    authorization
  );
  expect(result).toEqual({ outcome: 'unknown' });
});

test('a fault ends after failureCount calls', async () => {
  faults.setFault({
    operation: 'authorize_payment',
    failureMode: 'error',
    failureCount: 1,
  });
  await client.authorizePayment(paymentId, authorization);
  expect(await client.authorizePayment(paymentId, authorization)).toEqual({
    outcome: 'authorized',
  });
});

test('a wrong API key makes the processor unavailable', async () => {
  await expect(
    createClient({ apiKey: 'wrong' }).getPaymentStatus(paymentId)
  ).rejects.toMatchObject({ code: 'processor_unavailable' });
});

test('a wrong base URL is not mistaken for an unknown payment', async () => {
  await expect(
    createClient({ url: `${url}/wrong` }).getPaymentStatus(paymentId)
  ).rejects.toMatchObject({ code: 'processor_unavailable' });
});
