// The rules for settling payments and for VAT.
import { expect, test } from 'vitest';
import {
  advanceStatus,
  calculateVatCents,
  getSettlementAction,
  listRequiredReceipts,
} from './settlement-rules.js';

test.each([
  ['undecided', 'pending', null],
  ['undecided', 'authorized', null],
  ['owed', 'authorized', 'capture'],
  ['owed', 'released', 'capture'],
  ['owed', 'captured', null],
  ['owed', 'refunded', null],
  ['waived', 'pending', 'release'],
  ['waived', 'authorized', 'release'],
  ['waived', 'captured', 'refund'],
  ['waived', 'released', null],
  ['waived', 'refunded', null],
  ['waived', 'failed', null],
])(
  'a payment that is %s and %s needs the action %s',
  (obligation, status, expected) => {
    expect(getSettlementAction(obligation, status)).toBe(expected);
  }
);

test.each([
  ['pending', 'failed', 'failed'],
  ['authorized', 'refunded', 'refunded'],
  ['captured', 'authorized', 'captured'],
  ['refunded', 'captured', 'refunded'],
  ['released', 'authorized', 'released'],
])(
  'the status %s becomes, on observing %s, %s',
  (stored, observed, expected) => {
    expect(advanceStatus(stored, observed)).toBe(expected);
  }
);

test.each([
  ['authorized', 'captured', ['payment']],
  ['captured', 'refunded', ['refund']],
  ['authorized', 'refunded', ['payment', 'refund']],
  ['captured', 'captured', []],
  ['refunded', 'refunded', []],
  ['authorized', 'released', []],
])(
  'the change from %s to %s requires the receipts %j',
  (previous, current, expected) => {
    expect(listRequiredReceipts(previous, current)).toEqual(expected);
  }
);

test.each([
  [350, 7, 23],
  [350, 19, 56],
  [1070, 7, 70],
  [350, 0, 0],
])(
  '%i cents at %d percent contain %i cents of VAT',
  (grossCents, vatPercent, expected) => {
    expect(calculateVatCents(grossCents, vatPercent)).toBe(expected);
  }
);
