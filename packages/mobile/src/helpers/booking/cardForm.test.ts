// Formatting and validation of the card form.

import { createI18n } from '../../i18n/createI18n';
import { createValidator } from '../validation';
import { createCardSchema, formatCardNumber, formatExpiry } from './cardForm';

const VALID_CARD = {
  cardNumber: '4242 4242 4242 4242',
  expiry: '08/31',
  cvc: '123',
  holderName: 'Test Rider',
};

function listInvalidFields(changes, now = '2027-01-10T08:41:00Z') {
  const values = { ...VALID_CARD, ...changes };
  const { t } = createI18n('en');
  const schema = createCardSchema(t, values.cardNumber, Date.parse(now));
  return Object.keys(createValidator(schema)(values));
}

test.each([
  '08/2031',
  '8/2031',
  '08 / 31',
  '0831',
  '082031',
  '2031-08',
  '8.31',
])('the autofilled or pasted expiry %s becomes 08/31', text => {
  expect(formatExpiry(text)).toBe('08/31');
});

test.each([
  ['0831', '08/31'],
  ['831', '08/31'],
  ['1/31', '01/31'],
  ['1231', '12/31'],
  ['08/2031', '08/31'],
  ['08319', '08/31'],
])('typing the expiry %s key by key gives %s', (keys, expected) => {
  const text = [...keys].reduce(
    (typed, key) => formatExpiry(typed + key, typed),
    ''
  );

  expect(text).toBe(expected);
});

test('deleting a digit of the month leaves the rest of the expiry alone', () => {
  expect(formatExpiry('0/31', '08/31')).toBe('0/31');
});

test.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  [' 4242\u00a04242 4242 4242\n', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
])('the card number %j is grouped as %s', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test('a complete card is valid', () => {
  expect(listInvalidFields({})).toEqual([]);
});

test('a mistyped digit fails the checksum', () => {
  expect(listInvalidFields({ cardNumber: '4242 4242 4242 4241' })).toEqual([
    'cardNumber',
  ]);
});

test('a card is valid to the end of its expiry month', () => {
  expect(listInvalidFields({}, '2031-08-31T23:59:59Z')).toEqual([]);
  expect(listInvalidFields({}, '2031-09-01T00:00:00Z')).toEqual(['expiry']);
});

test('American Express needs a four-digit security code', () => {
  const cardNumber = '3782 822463 10005';

  expect(listInvalidFields({ cardNumber })).toEqual(['cvc']);
  expect(listInvalidFields({ cardNumber, cvc: '1234' })).toEqual([]);
});
