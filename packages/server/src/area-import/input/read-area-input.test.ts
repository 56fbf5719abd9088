// Tests of reading an input directory, and of the messages for faulty files.
import { describe, expect, test } from 'vitest';
import {
  createInputDirectory,
  EXTRACT,
} from '../../../test/fixtures/input-directory.js';
import { BOUNDARY, SETTINGS } from '../../../test/fixtures/town.js';
import { readAreaInput } from './read-area-input.js';

function readFiles(fileOverrides = {}) {
  return readAreaInput(createInputDirectory(fileOverrides));
}

test('a missing file is named', async () => {
  await expect(readFiles({ 'legal.json': null })).rejects.toThrow(
    /legal\.json: the file is missing/
  );
});

describe('map.osm.pbf', () => {
  test('keeps node ids above 2^32 in an extract without metadata', async () => {
    const { elements } = await readFiles();
    const way = elements.find(element => element.type === 'way');
    expect(elements[1].id).toBe(2 ** 33 + 1);
    expect(way.nodeIds[1]).toBe(2 ** 33 + 1);
  });

  test.each([
    ['truncated', EXTRACT.subarray(0, -20)],
    ['corrupt', Buffer.concat([EXTRACT.subarray(0, -20), Buffer.alloc(20)])],
    ['empty', ''],
    ['XML', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ])('is refused if it is %s', async (_, content) => {
    await expect(readFiles({ 'map.osm.pbf': content })).rejects.toThrow(
      /map\.osm\.pbf: the file is truncated or not in the OpenStreetMap PBF format/
    );
  });
});

describe('area.json', () => {
  test('may start with a byte order mark', async () => {
    const { settings } = await readFiles({
      'area.json': `\uFEFF${JSON.stringify(SETTINGS)}`,
    });
    expect(settings).toEqual(SETTINGS);
  });

  test('is refused if it is not JSON', async () => {
    await expect(readFiles({ 'area.json': '{"id": "a",}' })).rejects.toThrow(
      /area\.json: invalid JSON/
    );
  });

  test.each([
    [{ timezone: 'Europe/Testheim' }, 'timezone'],
    [{ vatPercent: '7%' }, 'vatPercent'],
    [{ maxPassenger: 4 }, 'maxPassenger'],
    [{ serviceHours: [] }, 'serviceHours'],
    [
      {
        serviceHours: [{ weekdays: [0], startTime: '05:30', endTime: '22:00' }],
      },
      'weekdays',
    ],
    [
      {
        serviceHours: [{ weekdays: [1], startTime: '5.30', endTime: '22:00' }],
      },
      'startTime',
    ],
  ])('with %j is refused, naming %s', async (overrides, settingName) => {
    await expect(
      readFiles({ 'area.json': { ...SETTINGS, ...overrides } })
    ).rejects.toThrow(new RegExp(`area\\.json: .*${settingName}`, 's'));
  });
});

describe('boundary.geojson', () => {
  const [[ring]] = BOUNDARY.coordinates;
  const polygon = { type: 'Polygon', coordinates: [ring] };
  const feature = { type: 'Feature', properties: {}, geometry: polygon };
  const label = {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Point', coordinates: [10, 50] },
  };

  test.each([
    ['a Polygon', polygon],
    ['a MultiPolygon', BOUNDARY],
    ['a Feature', feature],
    [
      'a FeatureCollection with a label point',
      { type: 'FeatureCollection', features: [label, feature] },
    ],
    ['an unclosed ring', { type: 'Polygon', coordinates: [ring.slice(0, -1)] }],
    [
      'a ring with altitudes',
      {
        type: 'Polygon',
        coordinates: [ring.map(position => [...position, 300])],
      },
    ],
  ])('may be %s', async (_, content) => {
    const { boundary } = await readFiles({ 'boundary.geojson': content });
    expect(boundary).toEqual(BOUNDARY);
  });

  test('is refused without a polygon', async () => {
    await expect(readFiles({ 'boundary.geojson': label })).rejects.toThrow(
      /boundary\.geojson: it contains no Polygon/
    );
  });

  test('is refused in projected coordinates', async () => {
    const coordinates = [ring.map(([lng, lat]) => [lng * 1e5, lat * 1e5])];
    await expect(
      readFiles({ 'boundary.geojson': { type: 'Polygon', coordinates } })
    ).rejects.toThrow(/WGS 84/);
  });
});
