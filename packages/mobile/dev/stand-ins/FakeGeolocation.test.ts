// Simulated positions and walking.

import { getDistanceM } from '../../src/helpers/geometry';
import { FakeGeolocation } from './FakeGeolocation';

const START = { lat: 48.5, lng: 11.5 };
const CORNER = { lat: 48.501, lng: 11.5 };
const END = { lat: 48.501, lng: 11.501 };

beforeEach(() => jest.useFakeTimers());

test('a walk covers 80 m in a minute', () => {
  const geolocation = new FakeGeolocation(null);

  geolocation.startWalking([START, CORNER, END]);
  jest.advanceTimersByTime(60_000);

  expect(getDistanceM(START, geolocation.position)).toBeCloseTo(80);
});

test('a walk stops at the end of its path', () => {
  const geolocation = new FakeGeolocation(null);

  geolocation.startWalking([START, CORNER, END]);
  jest.advanceTimersByTime(180_000);

  expect(geolocation).toMatchObject({ position: END, isWalking: false });
});

test('a watcher learns that the permission was withdrawn', () => {
  const geolocation = new FakeGeolocation(START);
  const handleFailure = jest.fn();
  geolocation.watchPosition(jest.fn(), handleFailure);

  geolocation.setPermission('denied');

  expect(handleFailure).toHaveBeenCalledWith('denied');
});
