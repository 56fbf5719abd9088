// Tests that the generator's streets form a routable network.
import { expect, it } from 'vitest';
import { parsePoints } from './plane.js';
import { StreetNetwork } from './street-network.js';

function joinStreets(...pointLists: string[]) {
  const network = new StreetNetwork();
  for (const points of pointLists) {
    network.addStreet({
      points: parsePoints(points),
      tags: { highway: 'residential' },
    });
  }
  return network.joinCrossings().map(({ points }) => points);
}

it('gives two crossing streets the same point object', () => {
  const [first, second] = joinStreets('0,0 10,0', '4,-5 4,5');

  expect(first?.[1]).toEqual([4, 0]);
  expect(second?.[1]).toBe(first?.[1]);
});

it('orders several crossings along one segment', () => {
  const [points] = joinStreets('0,0 10,0', '8,-5 8,5', '2,-5 2,5');

  expect(points).toEqual(parsePoints('0,0 2,0 8,0 10,0'));
});
