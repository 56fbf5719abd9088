// The letters on a rider's avatar.

import { getInitials } from './initials';

test.each([
  ['Test Rider', 'TR'],
  ['test', 'T'],
  ['Über the Test Rider', 'ÜR'],
  ['🚌 Rider', '🚌R'],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
