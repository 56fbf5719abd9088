// Tests which elements reach the base map, and how far the map extends.
import type { MultiPolygon } from 'geojson';
import { describe, expect, it } from 'vitest';
import type { OsmDataset, OsmLine, OsmPolygon } from '../osm/dataset.js';
import type { OsmTags } from '../osm/elements.js';
import { extractBasemap } from './extract-basemap.js';

function createSquare(lng: number, lat: number, size: number): MultiPolygon {
  const ring = [
    [lng, lat],
    [lng + size, lat],
    [lng + size, lat + size],
    [lng, lat + size],
    [lng, lat],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

function createPolygon(tags: OsmTags, lng = 11.25, lat = 48.25): OsmPolygon {
  const geometry = createSquare(lng, lat, 0.001);
  return { type: 'way', id: 1, tags, geometry, center: { lat, lng } };
}

function createLine(tags: OsmTags, lng = 11.25): OsmLine {
  const nodes = [48.25, 48.26].map(
    (lat, id) => ({ type: 'node', id, lat, lng }) as const
  );
  return { id: 1, tags, nodes };
}

function extractFrom(dataset: Partial<OsmDataset>) {
  return extractBasemap(
    { points: [], lines: [], polygons: [], relations: [], ...dataset },
    { boundary: createSquare(11, 48, 0.5) }
  );
}

function listProperties(dataset: Partial<OsmDataset>) {
  return extractFrom(dataset).features.map(({ properties }) => properties);
}

describe('features', () => {
  it.each([
    [{ building: 'house' }, 'building'],
    [{ landuse: 'forest' }, 'wood'],
    [{ landuse: 'meadow' }, 'park'],
    [{ natural: 'water' }, 'water'],
    [{ highway: 'pedestrian', area: 'yes' }, 'square'],
    [{ landuse: 'residential', building: 'no' }, 'builtUp'],
  ])('draws the polygon %o as %s', (tags, kind) => {
    const polygons = [createPolygon(tags)];

    expect(listProperties({ polygons })).toEqual([{ kind }]);
  });

  it.each([
    { highway: 'primary', junction: 'roundabout' },
    { building: 'parking', location: 'underground' },
  ])('omits the polygon %o', tags => {
    expect(listProperties({ polygons: [createPolygon(tags)] })).toEqual([]);
  });

  it('keeps the name of a street', () => {
    const lines = [createLine({ highway: 'residential', name: 'Ahornweg' })];

    expect(listProperties({ lines })).toEqual([
      { kind: 'street', name: 'Ahornweg' },
    ]);
  });

  it.each([
    { highway: 'footway', footway: 'sidewalk' },
    { highway: 'pedestrian', area: 'yes' },
    { highway: 'proposed' },
    { waterway: 'stream', tunnel: 'culvert' },
    { railway: 'abandoned' },
  ])('omits the line %o', tags => {
    expect(listProperties({ lines: [createLine(tags)] })).toEqual([]);
  });

  it('labels a named landmark at its centre', () => {
    const tags = { building: 'yes', amenity: 'townhall', name: 'Rathaus' };

    const { features } = extractFrom({ polygons: [createPolygon(tags)] });

    expect(features[1]).toMatchObject({
      properties: { kind: 'landmark', name: 'Rathaus' },
      geometry: { type: 'Point', coordinates: [11.25, 48.25] },
    });
  });

  it('omits a feature outside the extent', () => {
    const lines = [createLine({ highway: 'primary' }, 12)];

    expect(listProperties({ lines })).toEqual([]);
  });
});

describe('extent', () => {
  it('covers the boundary in an extract without buildings', () => {
    expect(extractFrom({}).bbox).toEqual([11, 48, 11.5, 48.5]);
  });

  it('ends at the last building beyond the boundary', () => {
    const polygons = [createPolygon({ building: 'yes' }, 10.98)];

    expect(extractFrom({ polygons }).bbox?.[0]).toBe(10.98);
  });

  it('ends near the boundary in a much larger extract', () => {
    const polygons = [createPolygon({ building: 'yes' }, 9)];

    expect(extractFrom({ polygons }).bbox?.[0]).toBeCloseTo(10.915);
  });
});
