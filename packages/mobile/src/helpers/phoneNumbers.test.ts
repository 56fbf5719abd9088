// Formatting of stored phone numbers.

import { formatLocalPhoneNumber } from './phoneNumbers';

test.each([
  ['+493023125000', '030 23125000'],
  ['+442079460000', '+44 20 7946 0000'],
  ['', ''],
])('in a German area, %j is shown as %j', (phone, expected) => {
  expect(formatLocalPhoneNumber(phone, 'DE')).toBe(expected);
});
