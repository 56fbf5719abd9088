// Checks the search against the Bellman-Ford algorithm on random graphs.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCoordinate, Town, BOUNDARY } from '../../../test/fixtures/town.js';
import { buildDataset } from '../../area-import/osm/dataset.js';
import { SkipLog } from '../../area-import/skip-log.js';
import { extractStreets } from '../../area-import/streets/extract-streets.js';
import { findPath, findPaths, TargetSet } from './path-search.js';
import { getArc } from './topology.js';
import { TravelNetwork } from './travel-network.js';
import { DRIVING_PROFILE } from './travel-profiles.js';

const gridLine = fc.integer({ min: 0, max: 3 }).map(index => index * 100);
const gridPosition = fc.tuple(gridLine, gridLine);
const street = fc.record({
  ends: fc.uniqueArray(gridPosition, {
    minLength: 2,
    maxLength: 2,
    selector: String,
  }),
  highway: fc.constantFrom('primary', 'residential', 'service'),
  oneway: fc.constantFrom('no', 'yes', '-1'),
});
const location = fc.tuple(fc.nat(300), fc.nat(300));

function buildNetwork(streets) {
  const town = new Town().addStreet('Hauptstraße', '0,0 100,0');
  for (const { ends, ...tags } of streets) town.addWay(ends.join(' '), tags);
  const { graph } = extractStreets(
    buildDataset(town.elements, new SkipLog()),
    BOUNDARY
  );
  return new TravelNetwork(graph, DRIVING_PROFILE);
}

/** Splits the edges at `source` and `target`, and relaxes all parts repeatedly. */
function computeExpectedCost(network, source, target) {
  const parts = network.graph.edges.flatMap(edge => {
    const points = [
      { key: edge.record.startVertex, offsetM: 0 },
      ...[source, target]
        .filter(snap => snap.edge === edge)
        .map(snap => ({ key: snap, offsetM: snap.point.offsetM })),
      { key: edge.record.endVertex, offsetM: edge.lengthM },
    ];
    return points.flatMap(from =>
      points.map(to => {
        const lengthM = to.offsetM - from.offsetM;
        const costPerMetre = network.getCostPerMetre(
          getArc(edge.id, lengthM > 0)
        );
        return {
          from: from.key,
          to: to.key,
          cost: lengthM === 0 ? 0 : Math.abs(lengthM) * costPerMetre,
        };
      })
    );
  });
  const costs = new Map([[source, 0]]);
  const getCost = key => costs.get(key) ?? Infinity;
  for (
    let round = 0;
    round <= network.graph.topology.vertexCount + 1;
    round++
  ) {
    for (const { from, to, cost } of parts)
      costs.set(to, Math.min(getCost(to), getCost(from) + cost));
  }
  return getCost(target);
}

test('a search for one target or for several finds the cheapest path', () => {
  fc.assert(
    fc.property(
      fc.array(street, { maxLength: 30, size: 'max' }),
      location,
      location,
      (streets, from, to) => {
        const network = buildNetwork(streets);
        const [source, target] = network.snapItems(
          [from, to].map(toCoordinate)
        );
        const expectedCost = computeExpectedCost(network, source, target);
        const paths = findPaths(source, new TargetSet([source, target]));
        expect(findPath(source, target).cost).toBeCloseTo(expectedCost);
        expect(paths.find(path => path.target === target).cost).toBeCloseTo(
          expectedCost
        );
      }
    )
  );
});

test('a target at the end of a one-way street is reached by another street', () => {
  const network = buildNetwork([
    {
      ends: [
        [0, 200],
        [300, 100],
      ],
      highway: 'primary',
      oneway: 'no',
    },
    {
      ends: [
        [0, 200],
        [300, 100],
      ],
      highway: 'service',
      oneway: 'yes',
    },
    {
      ends: [
        [0, 200],
        [0, 0],
      ],
      highway: 'primary',
      oneway: 'no',
    },
  ]);
  const [source, target] = network.snapItems(
    [
      [0, 0],
      [267, 0],
    ].map(toCoordinate)
  );

  expect(findPath(source, target).cost).toBeCloseTo(
    computeExpectedCost(network, source, target)
  );
});
