// Reduces the dataset to tagged coordinates inside the service area.
import type { MultiPolygon } from 'geojson';
import {
  isInsidePolygon,
  roundCoordinate,
  type Coordinate,
} from '../../area/geometry.js';
import type { OsmDataset } from '../osm/dataset.js';
import type { OsmTags } from '../osm/elements.js';

export interface Feature extends Coordinate {
  tags: OsmTags;
}

export interface NamedCoordinate extends Coordinate {
  name: string;
}

const UNBUILT_HIGHWAYS = ['proposed', 'construction', 'abandoned', 'razed'];
const NON_DESTINATION_HIGHWAYS = [
  'motorway',
  'motorway_link',
  'platform',
  'bus_stop',
  'corridor',
  'raceway',
];

/** Returns the value of `key` with normalized whitespace, or '' if it is absent. */
export function readTag(tags: OsmTags, key: string): string {
  return (tags[key] ?? '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Lists nodes before polygons, since a node marks an entrance more exactly than a centroid. */
export function listFeatures(
  { points, polygons }: OsmDataset,
  boundary: MultiPolygon
): Feature[] {
  return [
    ...points,
    ...polygons.map(({ tags, center }) => ({ tags, ...center })),
  ]
    .filter(({ tags }) => tags.name ?? tags.brand ?? tags['addr:housenumber'])
    .map(feature => ({ tags: feature.tags, ...roundCoordinate(feature) }))
    .filter(feature => isInsidePolygon(feature, boundary));
}

function isNamedStreet({ name, highway }: OsmTags): boolean {
  return (
    Boolean(name?.trim()) &&
    highway !== undefined &&
    !UNBUILT_HIGHWAYS.includes(highway) &&
    !NON_DESTINATION_HIGHWAYS.includes(highway)
  );
}

/** Lists the nodes of named streets, each with the name of its street. */
export function listStreetNodes(
  { lines }: OsmDataset,
  boundary: MultiPolygon
): NamedCoordinate[] {
  return lines
    .filter(line => isNamedStreet(line.tags))
    .flatMap(({ tags, nodes }) => {
      const name = readTag(tags, 'name');
      return nodes.map(node => ({ name, ...roundCoordinate(node) }));
    })
    .filter(node => isInsidePolygon(node, boundary));
}
