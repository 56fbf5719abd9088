// Phone numbers as people type and paste them.
import { expect, test } from 'vitest';
import { normalizePhoneNumber } from './phone-number.js';

test.each([
  ['0991 12345', '+4999112345'],
  ['0991/123-45', '+4999112345'],
  ['(0991) 12345', '+4999112345'],
  ['+49 (0) 991 12345', '+4999112345'],
  ['0049 991 12345', '+4999112345'],
  ['\u202a+49 991 12345\u202c', '+4999112345'],
  ['+44 20 7946 0958', '+442079460958'],
])('%j is %s in Germany', (text, expectedNumber) => {
  expect(normalizePhoneNumber(text, 'DE')).toBe(expectedNumber);
});

test.each(['1', 'call 0991 12345', '0991 12345 ext. 6', '+999 12345678'])(
  '%j is invalid',
  text => {
    expect(normalizePhoneNumber(text, 'DE')).toBeUndefined();
  }
);

test("a national number takes the area's country", () => {
  expect(normalizePhoneNumber('020 7946 0958', 'GB')).toBe('+442079460958');
});
