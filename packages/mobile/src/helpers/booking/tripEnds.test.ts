// Trips that cannot be offered.

import { createArea, ORIGIN, OUTSIDE_AREA } from '../../../dev/fixtures';
import { findTripProblem } from './tripEnds';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195.08;

function findProblemAtDistance(distanceM) {
  const lat = ORIGIN.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE;
  return findTripProblem(
    { origin: ORIGIN, destination: { lat, lng: ORIGIN.lng } },
    createArea()
  );
}

test('a trip must be at least 200 m long', () => {
  expect(findProblemAtDistance(199.99)).toMatchObject({ kind: 'tooShort' });
  expect(findProblemAtDistance(200.01)).toBeNull();
});

test('an outside start is reported before there is a destination', () => {
  expect(
    findTripProblem({ origin: OUTSIDE_AREA, destination: null }, createArea())
  ).toEqual({ kind: 'outside', end: 'origin' });
});
