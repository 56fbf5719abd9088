// Turns places into search documents, and a matched document back into places.
import { groupBy } from '../../common/group-by.js';
import { NearestIndex } from '../nearest-index.js';
import type { AddressRecord, NamedPlaceRecord, PlaceRecord } from '../place.js';
import { COSTS, KIND_COSTS } from './costs.js';
import {
  expandRange,
  getBaseNumber,
  normalizeHouseNumber,
} from './house-numbers.js';
import type { WordMatch } from './word-matcher.js';
import type { SearchDocument } from './name-index.js';

interface NamedPlaceDocument extends SearchDocument {
  type: 'namedPlace';
  place: NamedPlaceRecord;
  /** From the second line of the place, or null. */
  houseNumber: string | null;
}

/** The addresses of one street in one locality. Only the street's name is indexed. */
interface AddressGroupDocument extends SearchDocument {
  type: 'addressGroup';
  addresses: AddressRecord[];
  /** The results for each house number that can be typed. */
  candidatesByNumber: Map<string, Candidate[]>;
}

export type PlaceDocument = NamedPlaceDocument | AddressGroupDocument;

export interface Candidate {
  place: PlaceRecord;
  cost: number;
}

const TRAILING_NUMBER_PATTERN = / \d{1,4}[a-z]?(?:[- ][\d/a-z]+)?$/;

function indexHouseNumbers(
  addresses: AddressRecord[]
): Map<string, Candidate[]> {
  const numberedAddresses = groupBy(addresses, address =>
    getBaseNumber(address.houseNumber)
  );
  const entries = addresses.flatMap(place => {
    const number = normalizeHouseNumber(place.houseNumber);
    const baseNumber = getBaseNumber(place.houseNumber);
    const siblings = numberedAddresses.get(baseNumber) ?? [];
    return [
      { number, place, cost: 0 },
      ...expandRange(number).map(member => ({
        number: member,
        place,
        cost: COSTS.houseNumberInRange,
      })),
      // 7b is offered for "7", and 7 below it for "7b". A "7c" that is not in the data offers neither.
      { number: baseNumber, place, cost: COSTS.otherLetter },
      ...siblings.map(sibling => ({
        number,
        place: sibling,
        cost: COSTS.otherLetter,
      })),
    ];
  });
  return groupBy(entries, entry => entry.number);
}

export function createDocuments(places: PlaceRecord[]): PlaceDocument[] {
  const addresses = places.filter(place => place.kind === 'address');
  const namedPlaces = places.filter(place => place.kind !== 'address');
  const addressIndex = new NearestIndex(addresses);
  const localityIndex = new NearestIndex(
    places.filter(place => place.kind === 'locality')
  );

  function listContext(place: PlaceRecord): string[] {
    const texts = [
      place.street.replace(TRAILING_NUMBER_PATTERN, ''),
      addressIndex.findNearest(place)?.street,
      localityIndex.findNearest(place)?.name,
    ];
    return [...new Set(texts)].filter(text => text !== undefined);
  }

  const addressGroups = groupBy(addresses, address =>
    [address.streetName, ...listContext(address)].join('\n')
  );
  return [
    ...namedPlaces.map((place): PlaceDocument => {
      const houseNumber = TRAILING_NUMBER_PATTERN.exec(place.street)?.[0];
      return {
        type: 'namedPlace',
        name: place.name,
        keywords: place.keywords,
        context: listContext(place),
        place,
        houseNumber: houseNumber ? normalizeHouseNumber(houseNumber) : null,
      };
    }),
    ...[...addressGroups.values()].map((group): PlaceDocument => ({
      type: 'addressGroup',
      name: group[0].streetName,
      keywords: [],
      context: listContext(group[0]),
      addresses: group,
      candidatesByNumber: indexHouseNumbers(group),
    })),
  ];
}

/** Lists the places that a matched `document` offers for a query with `houseNumber`, or without one. */
export function listCandidates(
  document: PlaceDocument,
  { hasContext, hasIgnoredWords }: WordMatch,
  houseNumber: string | null
): Candidate[] {
  if (document.type === 'addressGroup') {
    return houseNumber === null
      ? []
      : (document.candidatesByNumber.get(houseNumber) ?? []);
  }
  const { place } = document;
  // The town is no answer to "Unknown Street 5, Town".
  if (place.kind === 'locality' && hasIgnoredWords) return [];
  const cost =
    KIND_COSTS[place.kind] +
    (place.category === 'other' ? COSTS.otherCategory : 0);
  if (houseNumber === null) return [{ place, cost }];
  if (place.kind === 'street')
    return [{ place, cost: cost + COSTS.streetFallback }];
  if (place.kind === 'locality')
    return [{ place, cost: cost + COSTS.localityFallback }];
  // "Rewe, Hauptstraße 5"
  return hasContext && document.houseNumber === houseNumber
    ? [{ place, cost }]
    : [];
}
