// Formats of times, amounts and distances.

import { createI18n } from '../i18n/createI18n';
import { createFormatter } from './formatter';
import { getMinutesBetween } from './time';

function createBerlinFormatter(language, serverTime = '2027-01-10T08:41:00Z') {
  return createFormatter({
    t: createI18n(language).t,
    language,
    timezone: 'Europe/Berlin',
    getServerTime: () => Date.parse(serverTime),
  });
}

test('a ride across the end of summer time shows local times and its true length', () => {
  const [from, to] = ['2027-10-31T00:55:00Z', '2027-10-31T01:07:00Z'];

  expect(createBerlinFormatter('en').formatTimeRange(from, to)).toBe(
    '02:55–02:07'
  );
  expect(getMinutesBetween(from, to)).toBe(12);
});

test('a late evening in UTC is the next day in the area', () => {
  expect(
    createBerlinFormatter('en').formatDayAndTime('2027-07-01T22:30:00Z')
  ).toBe('Fri 2 Jul, 00:30');
});

test('"today" follows the server time in the area timezone', () => {
  const formatter = createBerlinFormatter('en', '2027-07-01T22:10:00Z');

  expect(formatter.formatDayAndTime('2027-07-01T21:50:00Z')).toBe(
    'Yesterday, 23:50'
  );
  expect(formatter.formatDayAndTime('2027-07-02T08:00:00Z')).toBe(
    'Today, 10:00'
  );
});

test('a date in another year names the year', () => {
  expect(createBerlinFormatter('de').formatMonth('2026-12-24T12:00:00Z')).toBe(
    'Dezember 2026'
  );
});

test.each([
  ['en', '€3.50'],
  ['de', '3,50\u00a0€'],
])('350 cents in %s is %s', (language, expected) => {
  expect(createBerlinFormatter(language).formatMoney(350)).toBe(expected);
});

test.each([
  ['en', 172, '170\u00a0m'],
  ['en', 996, '1\u00a0km'],
  ['de', 1240, '1,2\u00a0km'],
])('in %s, %d metres is %s', (language, distanceM, expected) => {
  expect(createBerlinFormatter(language).formatDistance(distanceM)).toBe(
    expected
  );
});

test.each([
  [272_000, '4:32'],
  [-5000, '0:00'],
])('a countdown of %d ms is %s', (remainingMs, expected) => {
  expect(createBerlinFormatter('en').formatCountdown(remainingMs)).toBe(
    expected
  );
});
