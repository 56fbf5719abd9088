// Tests of service hours in the area's time zone.
import { expect, test } from 'vitest';
import { getServiceStatus } from './service-hours.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const DAYTIME = [{ weekdays: EVERY_DAY, startTime: '05:30', endTime: '22:00' }];
const FRIDAY_NIGHT = [{ weekdays: [5], startTime: '20:00', endTime: '02:00' }];

function getStatusAt(serviceHours, time) {
  return getServiceStatus(
    { serviceHours, timezone: 'Europe/Berlin' },
    new Date(time)
  );
}

test('an area without service hours is always open', () => {
  expect(getStatusAt(null, '2027-03-01T03:00+01:00')).toEqual({
    isOpen: true,
    closesAt: null,
    nextServiceAt: null,
  });
});

test('a request at 03:00 learns that service starts at 05:30', () => {
  expect(getStatusAt(DAYTIME, '2027-03-01T03:00+01:00')).toEqual({
    isOpen: false,
    closesAt: null,
    nextServiceAt: new Date('2027-03-01T05:30+01:00'),
  });
});

test.each([
  ['05:29:59', false],
  ['05:30:00', true],
  ['21:59:59', true],
  ['22:00:00', false],
])('a period includes its start and excludes its end: %s', (time, isOpen) => {
  expect(getStatusAt(DAYTIME, `2027-03-01T${time}+01:00`).isOpen).toBe(isOpen);
});

test('a period past midnight belongs to the weekday of its start', () => {
  expect(getStatusAt(FRIDAY_NIGHT, '2027-03-06T01:00+01:00').closesAt).toEqual(
    new Date('2027-03-06T02:00+01:00')
  );
  expect(getStatusAt(FRIDAY_NIGHT, '2027-03-05T01:00+01:00').isOpen).toBe(
    false
  );
});

test('the next service can be almost a week away', () => {
  expect(
    getStatusAt(FRIDAY_NIGHT, '2027-03-06T02:00+01:00').nextServiceAt
  ).toEqual(new Date('2027-03-12T20:00+01:00'));
});

test('adjoining periods close at the end of the last one', () => {
  const status = getStatusAt(
    [...DAYTIME, ...FRIDAY_NIGHT],
    '2027-03-05T12:00+01:00'
  );
  expect(status.closesAt).toEqual(new Date('2027-03-06T02:00+01:00'));
});

test('periods that cover the whole week never close', () => {
  const allDay = [
    { weekdays: EVERY_DAY, startTime: '00:00', endTime: '00:00' },
  ];
  expect(getStatusAt(allDay, '2027-03-01T12:00+01:00')).toMatchObject({
    isOpen: true,
    closesAt: null,
  });
});

test.each([
  ['2027-03-27T23:00+01:00', '2027-03-28T05:30+02:00'],
  ['2027-10-30T23:00+02:00', '2027-10-31T05:30+01:00'],
])(
  'service starts at the local time after the clocks change: %s',
  (time, expectedStart) => {
    expect(getStatusAt(DAYTIME, time).nextServiceAt).toEqual(
      new Date(expectedStart)
    );
  }
);

test('a start inside the skipped hour moves forward by that hour', () => {
  const earlyHours = [{ weekdays: [7], startTime: '02:30', endTime: '06:00' }];
  expect(
    getStatusAt(earlyHours, '2027-03-28T01:00+01:00').nextServiceAt
  ).toEqual(new Date('2027-03-28T03:30+02:00'));
});
