// The position of a vehicle on a leg.
import { expect, test } from 'vitest';
import { getLegProgress } from './leg.js';

const start = { lat: 0, lng: 0 };
const corner = { lat: 0.01, lng: 0 };
const end = { lat: 0.01, lng: 0.01 };
const leg = {
  path: [start, corner, end],
  startTime: new Date(0),
  endTime: new Date(100_000),
};

test('follows the path around a corner at constant speed', () => {
  const coordinate = { lat: 0.01, lng: 0.005 };
  expect(getLegProgress(leg, new Date(75_000))).toEqual({
    coordinate,
    heading: 90,
    remainingPath: [coordinate, end],
  });
});

test('waits at the end with its last heading', () => {
  expect(getLegProgress(leg, new Date(500_000))).toMatchObject({
    coordinate: end,
    heading: 90,
  });
});

test('stays on a path of one coordinate', () => {
  expect(
    getLegProgress({ ...leg, path: [start] }, new Date(50_000)).coordinate
  ).toEqual(start);
});
