// Tests of loading an area and of its polygon.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  createBoundary,
  createMainStreetTown,
  createTemporaryDirectory,
  SETTINGS,
  toCoordinate,
} from '../../test/fixtures/town.js';
import { AreaService } from './area.service.js';

const L_SHAPE = '-100,-100 1000,-100 1000,300 300,300 300,1000 -100,1000';
const HOLE = '0,500 100,500 100,600 0,600';

test.each([
  ['in an arm of an L-shaped polygon', [800, 100], true],
  ['in its notch', [600, 600], false],
  ['on its boundary', [500, 300], true],
  ['in a hole', [50, 550], false],
  ['on the boundary of a hole', [0, 550], true],
])('containsCoordinate: a point %s', async (_, position, isInside) => {
  const boundary = createBoundary(L_SHAPE, HOLE);
  const { areaService } = await createMainStreetTown().importArea({ boundary });
  expect(areaService.containsCoordinate(toCoordinate(position))).toBe(isInside);
});

test('the settings are those of the input', async () => {
  const { areaService } = await createMainStreetTown().importArea();
  expect(areaService.settings).toEqual(SETTINGS);
});

test('an area of another format version is refused', () => {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'area.json'), '{"formatVersion":0}');
  expect(() => new AreaService(directory)).toThrow(
    /formatVersion 0.*area:build/
  );
});

test('a directory without an area names the missing file', () => {
  expect(() => new AreaService(createTemporaryDirectory())).toThrow(
    /area\.json.*AREA_DIRECTORY/
  );
});
