// Extracts points of interest, stations, stops, squares and localities.
import { NearestIndex } from '../../places/nearest-index.js';
import type { NamedPlaceRecord } from '../../places/place.js';
import type { OsmTags } from '../osm/elements.js';
import { readHouseNumbers, readStreetName } from './addresses.js';
import { findClusters } from './clusters.js';
import { readTag, type Feature, type NamedCoordinate } from './features.js';
import { findPlaceType } from './place-types.js';
import type { PostalLines } from './postal-lines.js';

const ALTERNATIVE_NAME_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'brand',
  'name:de',
  'name:en',
];

/** Covers a node and its building, and the two sides of a bus stop. */
const MAX_DUPLICATE_DISTANCE_M = 200;
const MAX_STREET_DISTANCE_M = 250;

function readAlternativeNames(tags: OsmTags): string[] {
  return ALTERNATIVE_NAME_KEYS.flatMap(key =>
    readTag(tags, key).split(/ ?; ?/)
  );
}

function readAddress(tags: OsmTags): string | null {
  const streetName = readStreetName(tags);
  const [houseNumber = ''] = readHouseNumbers(tags);
  return streetName ? `${streetName} ${houseNumber}`.trim() : null;
}

interface Candidate extends Omit<NamedPlaceRecord, 'street'> {
  address: string | null;
}

function createCandidates({ tags, lat, lng }: Feature): Candidate[] {
  const name = readTag(tags, 'name') || readTag(tags, 'brand');
  const type = findPlaceType(tags);
  if (!name || !type) return [];
  const keywords = [...type.keywords, ...readAlternativeNames(tags)];
  return [{ name, lat, lng, ...type, keywords, address: readAddress(tags) }];
}

export function extractNamedPlaces(
  features: Feature[],
  streetNodes: NamedCoordinate[],
  postalLines: PostalLines
): NamedPlaceRecord[] {
  const streetIndex = new NearestIndex(streetNodes);
  const clusters = findClusters(
    features.flatMap(createCandidates),
    ({ kind, name }) => `${kind} ${name.toLowerCase()}`,
    MAX_DUPLICATE_DISTANCE_M
  );
  return clusters.map(cluster => {
    const { name, lat, lng, kind, category } =
      cluster.find(member => member.category !== 'other') ?? cluster[0];
    const address =
      cluster.find(member => member.address)?.address ??
      streetIndex.findNearest({ lat, lng }, MAX_STREET_DISTANCE_M)?.name;
    const hasAddress = address && kind !== 'locality' && kind !== 'street';
    const street = hasAddress ? address : postalLines.findLine({ lat, lng });
    const keywords = [
      ...new Set(cluster.flatMap(member => member.keywords)),
    ].filter(keyword => keyword !== '' && keyword !== name);
    return { name, street, lat, lng, kind, category, keywords };
  });
}
