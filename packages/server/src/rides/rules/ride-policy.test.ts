// Fees, obligations and the pooling delay.
import { expect, test } from 'vitest';
import {
  createBookedRide,
  createOpenRide,
  createTime,
} from '../../../test/rides/ride-fixtures.js';
import {
  getCancellationFeeCents,
  getChargedCents,
  getObligation,
  getPoolingDelayMinutes,
} from './ride-policy.js';

const CANCEL_FREE_MINUTES = 2;

test.each([
  ['booked', createTime(14), 0],
  ['vehicle_approaching', createTime(2), 0],
  ['vehicle_approaching', createTime(2, 1), 350],
  ['on_board', createTime(1), null],
  ['completed', createTime(1), null],
  ['no_show', createTime(1), null],
  ['cancelled', createTime(1), null],
])('the fee of a ride in the state %s at %s is %s', (state, now, expected) => {
  expect(
    getCancellationFeeCents(
      createBookedRide({ state }),
      CANCEL_FREE_MINUTES,
      now
    )
  ).toBe(expected);
});

test('a ride whose fare is waived can be cancelled late for free', () => {
  const ride = createBookedRide({
    state: 'vehicle_approaching',
    isFareWaived: true,
  });
  expect(
    getCancellationFeeCents(ride, CANCEL_FREE_MINUTES, createTime(10))
  ).toBe(0);
});

test('a ride that was never booked costs nothing', () => {
  expect(getChargedCents(createOpenRide())).toBe(0);
});

test.each([
  ['on_board', false, 'undecided'],
  ['on_board', true, 'undecided'],
  ['completed', false, 'owed'],
  ['no_show', false, 'owed'],
  ['cancelled', false, 'owed'],
  ['cancelled', true, 'waived'],
  ['completed', true, 'waived'],
])(
  'in the state %s with isFareWaived %s, the fare is %s',
  (state, isFareWaived, expected) => {
    expect(getObligation(createBookedRide({ state, isFareWaived }))).toBe(
      expected
    );
  }
);

test.each([
  [createTime(31, -1), 0],
  [createTime(31), 1],
  [createTime(33, 20_000), 3],
  [createTime(29, 1), 0],
  [createTime(28), -2],
])(
  'a drop-off at %s is a pooling delay of %i minutes',
  (dropoffEta, expected) => {
    expect(getPoolingDelayMinutes(createBookedRide({ dropoffEta }))).toBe(
      expected
    );
  }
);
