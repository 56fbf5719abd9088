// Place search: interprets a query, matches it with rising tolerance and ranks the results.
import { LocalProjection, type Coordinate } from '../../area/geometry.js';
import { findCentroid } from '../find-centroid.js';
import type { PlaceRecord } from '../place.js';
import { COSTS } from './costs.js';
import { findHouseNumbers } from './house-numbers.js';
import {
  getTotalCost,
  WordMatcher,
  type Tolerance,
  type WordMatch,
} from './word-matcher.js';
import { NameIndex } from './name-index.js';
import { splitWords } from './normalize-text.js';
import {
  createDocuments,
  listCandidates,
  type PlaceDocument,
} from './place-documents.js';

const MAX_RESULT_COUNT = 8;

// These two bound the work for one query.
const MAX_WORD_COUNT = 10;
const MAX_HOUSE_NUMBER_COUNT = 2;

/** Ends an address that was copied from a map or a contact card. */
const TRAILING_COUNTRY_PATTERN = /[,\n]\s*(deutschland|germany)\s*$/i;

/** Ranks the addresses of a street below every named place when no number is typed. */
const UNNUMBERED_ADDRESS_COST = 1000;

/** The search ends after the first pass whose best result costs less than `sufficientCost`. */
const PASSES: (Tolerance & { sufficientCost: number })[] = [
  { maxEditCount: 0, canIgnoreWords: false, sufficientCost: COSTS.edit },
  { maxEditCount: 1, canIgnoreWords: false, sufficientCost: 2 * COSTS.edit },
  { maxEditCount: 2, canIgnoreWords: false, sufficientCost: 3 * COSTS.edit },
  { maxEditCount: 0, canIgnoreWords: true, sufficientCost: Infinity },
];

interface Interpretation {
  words: string[];
  houseNumber: string | null;
}

type CostsByPlace = Map<PlaceRecord, number>;

/** A number is a house number or part of a name ("Straße des 17. Juni 5"); both are tried. */
function interpretQuery(query: string): Interpretation[] {
  return [
    { houseNumber: null, remainingText: query },
    ...findHouseNumbers(query).slice(0, MAX_HOUSE_NUMBER_COUNT),
  ].map(({ houseNumber, remainingText }) => ({
    houseNumber,
    words: splitWords(remainingText).slice(0, MAX_WORD_COUNT),
  }));
}

function keepLowerCost(
  costs: CostsByPlace,
  place: PlaceRecord,
  cost: number
): void {
  costs.set(place, Math.min(cost, costs.get(place) ?? Infinity));
}

function collectPlaces(
  matches: [PlaceDocument, WordMatch][],
  { words, houseNumber }: Interpretation,
  costs: CostsByPlace
): void {
  for (const [document, match] of matches) {
    for (const { place, cost } of listCandidates(
      document,
      match,
      houseNumber
    )) {
      keepLowerCost(costs, place, getTotalCost(match) + cost);
    }
  }

  // Spare rows show addresses, but never after a digit: another number could pass for the typed one.
  const hasDigit = houseNumber !== null || words.some(word => /\d/.test(word));
  if (hasDigit || costs.size >= MAX_RESULT_COUNT) return;
  for (const [document, match] of matches) {
    if (document.type !== 'addressGroup') continue;
    for (const address of document.addresses) {
      keepLowerCost(
        costs,
        address,
        getTotalCost(match) + UNNUMBERED_ADDRESS_COST
      );
    }
  }
}

/** Orders by cost, then by literal spelling ("Müller" or "Muller"), then by distance. */
function rankPlaces(
  costs: CostsByPlace,
  query: string,
  proximity: Coordinate
): PlaceRecord[] {
  const projection = new LocalProjection(proximity);
  const literalQuery = query.normalize('NFC').toLowerCase().trim();
  const sortedCosts = Float64Array.from(costs.values()).sort();
  const maxCost = sortedCosts.at(MAX_RESULT_COUNT - 1) ?? Infinity;
  return [...costs]
    .filter(([, cost]) => cost <= maxCost)
    .map(([place, cost]) => {
      const { x, y } = projection.toPoint(place);
      const isLiteral = place.name.toLowerCase() === literalQuery;
      return { place, cost, isLiteral, distanceM: Math.hypot(x, y) };
    })
    .sort(
      (left, right) =>
        left.cost - right.cost ||
        Number(right.isLiteral) - Number(left.isLiteral) ||
        left.distanceM - right.distanceM
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => place);
}

export class PlaceIndex {
  private readonly nameIndex: NameIndex<PlaceDocument>;
  private readonly centroid: Coordinate;

  constructor(places: PlaceRecord[]) {
    this.nameIndex = new NameIndex(createDocuments(places));
    this.centroid = findCentroid(places);
  }

  /** Returns the best places for `query`. Of equal matches, the nearest to `proximity` is first. */
  searchPlaces(query: string, proximity = this.centroid): PlaceRecord[] {
    const interpretations = interpretQuery(
      query.replace(TRAILING_COUNTRY_PATTERN, '')
    );
    const findSpan = this.nameIndex.createCachedLookup();
    const costs: CostsByPlace = new Map();
    for (const pass of PASSES) {
      for (const interpretation of interpretations) {
        const matches = new WordMatcher(
          findSpan,
          interpretation.words,
          pass
        ).findMatches();
        collectPlaces(matches, interpretation, costs);
      }
      if ([...costs.values()].some(cost => cost < pass.sufficientCost)) break;
    }
    return rankPlaces(costs, query, proximity);
  }
}
