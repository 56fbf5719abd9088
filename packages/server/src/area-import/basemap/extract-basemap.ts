// Selects the geometry that tile rendering draws: basemap.json.
import { bbox as findBounds } from '@turf/bbox';
import type { BBox, Feature, FeatureCollection, Geometry } from 'geojson';
import { toPosition, type Coordinate } from '../../area/geometry.js';
import type { ImportContext } from '../import-context.js';
import type { OsmDataset } from '../osm/dataset.js';
import type { OsmTags } from '../osm/elements.js';
import {
  classifyLabel,
  classifyLine,
  classifyPolygon,
} from './feature-kinds.js';

/** How far the map continues past the boundary: about 6 km in Germany. */
const MARGIN_DEGREES = { lat: 0.055, lng: 0.085 };

function createFeature(
  geometry: Geometry,
  kind: string | undefined,
  name?: string
): Feature[] {
  return kind
    ? [{ type: 'Feature', properties: { kind, name }, geometry }]
    : [];
}

function createLabel(tags: OsmTags, coordinate: Coordinate): Feature[] {
  return createFeature(
    { type: 'Point', coordinates: toPosition(coordinate) },
    classifyLabel(tags),
    tags.name
  );
}

/**
 * Returns the surroundings of the boundary, as far as the extract has data.
 * Buildings mark that limit, because roads and woods run on past it.
 */
function findMapBounds(features: Feature[], areaBounds: BBox): BBox {
  const [west, south, east, north] = areaBounds;
  const dataBounds = findBounds({
    type: 'FeatureCollection',
    features: features.filter(
      ({ properties }) => properties?.kind === 'building'
    ),
  });
  return [
    Math.min(west, Math.max(dataBounds[0], west - MARGIN_DEGREES.lng)),
    Math.min(south, Math.max(dataBounds[1], south - MARGIN_DEGREES.lat)),
    Math.max(east, Math.min(dataBounds[2], east + MARGIN_DEGREES.lng)),
    Math.max(north, Math.min(dataBounds[3], north + MARGIN_DEGREES.lat)),
  ];
}

function intersectsBounds(feature: Feature, bounds: BBox): boolean {
  const [west, south, east, north] = findBounds(feature);
  return (
    west <= bounds[2] &&
    east >= bounds[0] &&
    south <= bounds[3] &&
    north >= bounds[1]
  );
}

/** Each feature has a `kind` and maybe a `name`; `bbox` is the map's extent. */
export function extractBasemap(
  { points, lines, polygons }: OsmDataset,
  { boundary }: Pick<ImportContext, 'boundary'>
): FeatureCollection {
  const features = [
    ...polygons.flatMap(({ geometry, tags }) =>
      createFeature(geometry, classifyPolygon(tags))
    ),
    ...lines.flatMap(({ nodes, tags }) =>
      createFeature(
        { type: 'LineString', coordinates: nodes.map(toPosition) },
        classifyLine(tags),
        tags.name
      )
    ),
    ...points.flatMap(point => createLabel(point.tags, point)),
    ...polygons.flatMap(({ tags, center }) => createLabel(tags, center)),
  ];
  const bounds = findMapBounds(features, findBounds(boundary));
  return {
    type: 'FeatureCollection',
    bbox: bounds,
    features: features.filter(feature => intersectsBounds(feature, bounds)),
  };
}
