// The ranking of search results: each imperfection adds a cost, and the lowest sum comes first.
import type { PlaceKind } from '../place.js';

export const COSTS = {
  /** The query ends inside a word: "Markt" for "Marktplatz". */
  partialWord: 1,
  /** The number lies in a building's range: 12 in "10-14". */
  houseNumberInRange: 1,
  /** Each further run of words that is matched apart from the first. */
  extraSpan: 3,
  /** A point of interest of the category `other`, such as an office or a car park. */
  otherCategory: 2,
  /** The street in place of a house number that is not in the data. */
  streetFallback: 5,
  /** A type of place or an alternative name: "Apotheke". */
  keyword: 6,
  /** The same number with another letter: 7 for 7b. */
  otherLetter: 7,
  /** The match starts at a later word: "Markt" for "Alter Markt". */
  laterWord: 8,
  /** The words name the postcode, town, locality or street of the place. */
  context: 8,
  /** A part of the name was not typed. */
  incompleteName: 10,
  /**
   * The locality in place of a missing house number. Above `incompleteName`,
   * since "Haslach 74" is also the beginning of "Haslacher Straße 74".
   */
  localityFallback: 15,
  /** The match starts inside a word: "Markt" for "Neumarkt". */
  insideWord: 28,
  /** Each typing error. */
  edit: 35,
  /** Each word of the query that the place does not account for. */
  ignoredWord: 45,
} as const;

export const KIND_COSTS: Record<PlaceKind, number> = {
  address: 0,
  station: 0,
  locality: 1,
  street: 1,
  poi: 3,
  stop: 4,
};
