// Tests of resolving ways and multipolygons, with the gaps of real extracts.
import { expect, test } from 'vitest';
import { toCoordinate, toPoint, Town } from '../../../test/fixtures/town.js';
import { isInsidePolygon } from '../../area/geometry.js';
import { SkipLog } from '../skip-log.js';
import { buildDataset } from './dataset.js';

/** Takes the positions of each member way with its role. */
function createMultipolygon(members) {
  const town = new Town();
  const wayMembers = members.map(([positions, role]) => {
    const { id } = town.addWay(positions).elements.at(-1);
    return { type: 'way', id, role };
  });
  const tags = { type: 'multipolygon', natural: 'water' };
  return [
    { type: 'relation', id: 1, members: wayMembers, tags },
    ...town.elements,
  ];
}

test('a way is split where the extract lacks a node', () => {
  const { elements } = new Town().addStreet(
    'Hauptstraße',
    '0,0 10,0 20,0 30,0 40,0'
  );
  const skipLog = new SkipLog();
  const { lines } = buildDataset(elements.toSpliced(2, 1), skipLog);
  expect(
    lines.map(line => line.nodes.map(node => Math.round(toPoint(node).x)))
  ).toEqual([
    [0, 10],
    [30, 40],
  ]);
  expect([...skipLog.countsByReason]).toEqual([
    [expect.stringContaining('not in the extract'), 1],
  ]);
});

test('a repeated element counts once', () => {
  const { elements } = new Town().addStreet('Hauptstraße', '0,0 10,0');
  expect(
    buildDataset([...elements, ...elements], new SkipLog()).lines
  ).toHaveLength(1);
});

test('a closed way is a polygon with its centroid', () => {
  const { elements } = new Town().addWay('0,0 5,0 20,0 20,10 0,10 0,0', {
    building: 'yes',
  });
  const [polygon] = buildDataset(elements, new SkipLog()).polygons;
  expect(toPoint(polygon.center)).toEqual({
    x: expect.closeTo(10),
    y: expect.closeTo(5),
  });
});

test('a multipolygon joins ways of any direction and keeps its hole', () => {
  const elements = createMultipolygon([
    ['0,0 100,0 100,100', 'outer'],
    ['40,40 60,40 60,60 40,60 40,40', 'inner'],
    ['0,0 0,100 100,100', ''],
  ]);
  const [{ geometry }] = buildDataset(elements, new SkipLog()).polygons;
  expect(isInsidePolygon(toCoordinate([20, 80]), geometry)).toBe(true);
  expect(isInsidePolygon(toCoordinate([50, 50]), geometry)).toBe(false);
});

test('an unclosed multipolygon is skipped and counted', () => {
  const skipLog = new SkipLog();
  const { polygons } = buildDataset(
    createMultipolygon([['0,0 100,0 100,100', 'outer']]),
    skipLog
  );
  expect(polygons).toEqual([]);
  expect([...skipLog.countsByReason]).toEqual([
    [expect.stringContaining('closed outer ring'), 1],
  ]);
});
