// Maps OpenStreetMap tags to the kinds of feature that the map style draws.
import type { OsmTags } from '../osm/elements.js';

/** Selectors are `key=value` or `key=*`. The first matching kind applies. */
type KindSelectors = Record<string, string[]>;

function listSelectors(key: string, values: string): string[] {
  return values.split(' ').map(value => `${key}=${value}`);
}

const POLYGON_KINDS: KindSelectors = {
  building: ['building=*'],
  water: [
    'natural=water',
    'waterway=riverbank',
    ...listSelectors('landuse', 'reservoir basin'),
  ],
  wood: ['landuse=forest', 'natural=wood'],
  park: [
    ...listSelectors('leisure', 'park garden pitch playground golf_course'),
    ...listSelectors('landuse', 'grass meadow cemetery allotments orchard'),
    ...listSelectors('landuse', 'vineyard village_green recreation_ground'),
    ...listSelectors('natural', 'grassland scrub heath wetland'),
  ],
  square: ['place=square'],
  builtUp: [
    ...listSelectors('landuse', 'residential commercial retail industrial'),
    ...listSelectors('landuse', 'railway farmyard'),
    ...listSelectors('amenity', 'school university hospital'),
  ],
};

const LINE_KINDS: KindSelectors = {
  motorway: listSelectors('highway', 'motorway trunk'),
  ramp: listSelectors('highway', 'motorway_link trunk_link'),
  mainRoad: listSelectors('highway', 'primary secondary'),
  collector: listSelectors('highway', 'tertiary primary_link secondary_link'),
  street: [
    ...listSelectors('highway', 'residential unclassified living_street'),
    ...listSelectors('highway', 'pedestrian tertiary_link road'),
  ],
  service: listSelectors('highway', 'service track'),
  path: listSelectors('highway', 'footway path cycleway bridleway'),
  stairs: ['highway=steps'],
  railway: listSelectors('railway', 'rail light_rail narrow_gauge tram'),
  river: listSelectors('waterway', 'river canal'),
  stream: ['waterway=stream'],
};

const LABEL_KINDS: KindSelectors = {
  town: listSelectors('place', 'city town'),
  quarter: listSelectors('place', 'suburb quarter village'),
  neighbourhood: ['place=neighbourhood'],
  hamlet: ['place=hamlet'],
  station: listSelectors('railway', 'station halt'),
  landmark: [
    ...listSelectors('amenity', 'townhall hospital school university library'),
    ...listSelectors('amenity', 'theatre events_venue place_of_worship'),
    ...listSelectors('leisure', 'park stadium water_park'),
    'landuse=cemetery',
    'tourism=museum',
  ],
};

function matchesSelector(tags: OsmTags, selector: string): boolean {
  const [key = '', value] = selector.split('=');
  return value === '*' ? isTagSet(tags[key]) : tags[key] === value;
}

function findKind(kinds: KindSelectors, tags: OsmTags): string | undefined {
  return Object.entries(kinds).find(([, selectors]) =>
    selectors.some(selector => matchesSelector(tags, selector))
  )?.[0];
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function classifyPolygon(tags: OsmTags): string | undefined {
  if (tags.location === 'underground') return undefined;
  if (tags.highway === 'pedestrian' && tags.area === 'yes') return 'square';
  return findKind(POLYGON_KINDS, tags);
}

export function classifyLine(tags: OsmTags): string | undefined {
  const isHidden =
    tags.area === 'yes' ||
    // Pavements and crossings would draw every street a second time.
    tags.footway === 'sidewalk' ||
    tags.footway === 'crossing' ||
    (isTagSet(tags.tunnel) && !tags.highway);
  return isHidden ? undefined : findKind(LINE_KINDS, tags);
}

export function classifyLabel(tags: OsmTags): string | undefined {
  return tags.name ? findKind(LABEL_KINDS, tags) : undefined;
}
