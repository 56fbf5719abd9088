// Checks that the extract covers the service area.
import { bbox } from '@turf/bbox';
import type { BBox, MultiPolygon } from 'geojson';
import { isInsidePolygon, toPosition } from '../area/geometry.js';
import { InputError } from './input/input-error.js';
import type { OsmDataset } from './osm/dataset.js';

function formatBounds([west, south, east, north]: BBox): string {
  return `longitude ${west.toFixed(3)} to ${east.toFixed(3)}, latitude ${south.toFixed(3)} to ${north.toFixed(3)}`;
}

export function checkBoundary(
  dataset: OsmDataset,
  boundary: MultiPolygon
): void {
  const streetNodes = dataset.lines
    .filter(line => line.tags.highway)
    .flatMap(line => line.nodes);
  if (streetNodes.length === 0) {
    throw new InputError(
      'map.osm.pbf',
      'the extract contains no streets. It may be empty, filtered or truncated.'
    );
  }
  if (streetNodes.some(node => isInsidePolygon(node, boundary))) return;
  const streetBounds = bbox({
    type: 'MultiPoint',
    coordinates: streetNodes.map(toPosition),
  });
  throw new InputError(
    'boundary.geojson',
    `the boundary (${formatBounds(bbox(boundary))}) lies outside the streets of map.osm.pbf (${formatBounds(streetBounds)}). ` +
      'Check the extract, and that positions are [longitude, latitude].'
  );
}
