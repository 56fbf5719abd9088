// Checks that the extract covers the service area.
import { bbox } from '@turf/bbox';
import type { BBox, MultiPolygon } from 'geojson';
import { isInsidePolygon, toPosition } from '../area/geometry.js';
import { InputError } from './input/input-error.js';
import type { OsmDataset } from './osm/dataset.js';

// About 1 km. A boundary may end in woods or water, some way beyond the last street.
const MAX_OVERHANG_DEGREES = 0.01;

function formatBounds([west, south, east, north]: BBox): string {
  return `longitude ${west.toFixed(3)} to ${east.toFixed(3)}, latitude ${south.toFixed(3)} to ${north.toFixed(3)}`;
}

function measureOverhang(inner: BBox, outer: BBox): number {
  return Math.max(
    outer[0] - inner[0],
    outer[1] - inner[1],
    inner[2] - outer[2],
    inner[3] - outer[3]
  );
}

/** Throws if `boundary` contains no street, and returns a warning if it is only partly covered. */
export function checkBoundary(
  dataset: OsmDataset,
  boundary: MultiPolygon
): string[] {
  const streetNodes = dataset.lines
    .filter(line => line.tags.highway)
    .flatMap(line => line.nodes);
  if (streetNodes.length === 0) {
    throw new InputError(
      'map.osm.pbf',
      'the extract contains no streets. It may be empty, filtered or truncated.'
    );
  }
  const boundaryBounds = bbox(boundary);
  const streetBounds = bbox({
    type: 'MultiPoint',
    coordinates: streetNodes.map(toPosition),
  });
  const describeMismatch = (relation: string) =>
    `the boundary (${formatBounds(boundaryBounds)}) ${relation} the extract map.osm.pbf (${formatBounds(streetBounds)}).`;
  if (!streetNodes.some(node => isInsidePolygon(node, boundary))) {
    throw new InputError(
      'boundary.geojson',
      `${describeMismatch('lies outside')} Check the extract, and that positions are [longitude, latitude].`
    );
  }
  return measureOverhang(boundaryBounds, streetBounds) > MAX_OVERHANG_DEGREES
    ? [`boundary.geojson: ${describeMismatch('lies partly outside')}`]
    : [];
}
