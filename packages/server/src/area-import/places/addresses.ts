// Extracts one address per street and house number.
import type { AddressRecord } from '../../places/place.js';
import type { OsmTags } from '../osm/elements.js';
import type { SkipLog } from '../skip-log.js';
import { findClusters } from './clusters.js';
import { readTag, type Feature } from './features.js';
import type { PostalLines } from './postal-lines.js';

/** Equal addresses further apart than this belong to different villages. */
const MAX_DUPLICATE_DISTANCE_M = 500;

export function readStreetName(tags: OsmTags): string {
  return readTag(tags, 'addr:street') || readTag(tags, 'addr:place');
}

/** Splits a list ("7, 7 A;9") into uniformly spelled numbers. A range stays whole. */
export function readHouseNumbers(tags: OsmTags): string[] {
  const houseNumbers = readTag(tags, 'addr:housenumber')
    .replace(/(?<=\d) ?[a-z]\b/gi, letter => letter.trim().toLowerCase())
    .replace(/ ?[-–] ?/g, '-')
    .split(/[,;.+&]/)
    .map(houseNumber => houseNumber.replace(/^[ -]+|[ -]+$/g, ''))
    .filter(houseNumber => houseNumber !== '');
  // In "7a,b" the second item repeats only the letter.
  let digits = '';
  return houseNumbers.map(houseNumber => {
    if (/^[a-z]$/i.test(houseNumber)) return digits + houseNumber.toLowerCase();
    digits = /^\d+/.exec(houseNumber)?.[0] ?? '';
    return houseNumber;
  });
}

export function extractAddresses(
  features: Feature[],
  postalLines: PostalLines,
  skipLog: SkipLog
): AddressRecord[] {
  // A shop repeats the address of its building, so unnamed features take precedence.
  const orderedFeatures = [
    ...features.filter(({ tags }) => !tags.name),
    ...features.filter(({ tags }) => tags.name),
  ];
  const addresses: AddressRecord[] = [];
  for (const { tags, lat, lng } of orderedFeatures) {
    const streetName = readStreetName(tags);
    for (const houseNumber of readHouseNumbers(tags)) {
      if (!streetName) {
        skipLog.recordSkip('addresses without a street or place');
        continue;
      }
      addresses.push({
        name: `${streetName} ${houseNumber}`,
        street: postalLines.findLine({ lat, lng }),
        lat,
        lng,
        kind: 'address',
        category: null,
        streetName,
        houseNumber,
      });
    }
  }
  return findClusters(
    addresses,
    address => address.name.toLowerCase(),
    MAX_DUPLICATE_DISTANCE_M
  ).map(([address]) => address);
}
