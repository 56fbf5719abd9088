// Which of dispatch's offers a rider can take.
import { expect, test } from 'vitest';
import { isOfferFeasible } from './offer-rules.js';

const REQUESTED_AT = new Date('2027-03-01T09:00:00Z');
const WALKING_MINUTES = 4;
const OFFER = {
  originStopId: 'stop-1',
  destStopId: 'stop-2',
  pickupFrom: '2027-03-01T09:04:00Z',
  pickupTo: '2027-03-01T09:09:00Z',
  arrivalEta: '2027-03-01T09:15:00Z',
};

test('a pickup can start when the rider reaches the stop', () => {
  expect(isOfferFeasible(OFFER, REQUESTED_AT, WALKING_MINUTES)).toBe(true);
});

test.each([
  [
    'starts before the rider reaches the stop',
    { pickupFrom: '2027-03-01T09:03:59.999Z' },
  ],
  ['has the same stop at both ends', { destStopId: 'stop-1' }],
  [
    'has a window that ends before it starts',
    { pickupTo: '2027-03-01T09:03:00Z' },
  ],
  ['arrives before the pickup', { arrivalEta: '2027-03-01T09:03:00Z' }],
])('an offer that %s is not feasible', (_description, changes) => {
  expect(
    isOfferFeasible({ ...OFFER, ...changes }, REQUESTED_AT, WALKING_MINUTES)
  ).toBe(false);
});
