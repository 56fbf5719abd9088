// GET /me/export.
import { beforeAll, expect, test } from 'vitest';
import { accountExportSchema } from '../../src/account/account.dto.js';
import { createRiderWithHistory, DEVICE } from '../support/rider-history.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem();
let rider;
let ride;
let accountExport;

beforeAll(async () => {
  ({ rider, ride } = await createRiderWithHistory(system));
  accountExport = (await rider.get('/me/export').expect(200)).body;
});

test('matches its published schema', () => {
  expect(accountExportSchema.parse(accountExport)).toEqual(accountExport);
});

test.each([
  ['user', '/me'],
  ['savedPlaces', '/saved-places'],
  ['paymentMethods', '/payment-methods'],
])('%s equals GET %s', async (field, path) => {
  await rider.get(path).expect(200, accountExport[field]);
});

test('has each ride with its addresses, payment and rating', async () => {
  expect(accountExport.rides).toEqual([await rider.getRide(ride.id)]);
});

test('has the receipts', async () => {
  expect(accountExport.receipts).toHaveLength(1);
  await rider
    .get(`/rides/${ride.id}/receipts`)
    .expect(200, accountExport.receipts);
});

test('has the devices', () => {
  expect(accountExport.devices).toEqual([DEVICE]);
});

test('has the sessions without their tokens', () => {
  expect(accountExport.sessions).toEqual([
    { createdAt: expect.any(String), expiresAt: expect.any(String) },
  ]);
});

test("has none of another user's data", async () => {
  const otherRider = await system.signIn();

  const { body } = await otherRider.get('/me/export').expect(200);

  expect(body).toMatchObject({
    user: { id: otherRider.id },
    savedPlaces: [],
    paymentMethods: [],
    rides: [],
    receipts: [],
    devices: [],
  });
});
