// Finds the documents that account for the words of a query, in any order.
// The words are divided into spans, each of which must match a term of the same
// document. Dynamic programming keeps each document's cheapest division.
import { COSTS } from './costs.js';
import {
  TWO_EDIT_LENGTH,
  type FindPostings,
  type PostingMatch,
} from './name-index.js';

export interface Tolerance {
  maxEditCount: number;
  /** Whole words must then match, and the name completely. */
  canIgnoreWords: boolean;
}

/** How a document accounts for the words up to some index. */
export interface WordMatch {
  cost: number;
  editCount: number;
  /** The typed fraction of the name; 0 if only context has matched. */
  coverage: number;
  hasContext: boolean;
  hasIgnoredWords: boolean;
  /** An ignored word counts as a span. */
  spanCount: number;
}

type Matches<Document> = Map<Document, WordMatch>;

/** Below 1, to allow for rounding in a sum of fractions. */
const FULL_COVERAGE = 0.999;

/** Enough for a name in two parts, a street, a locality and a town. Bounds the work for a query. */
const MAX_SPAN_COUNT = 5;

const EMPTY_MATCH: WordMatch = {
  cost: 0,
  editCount: 0,
  coverage: 0,
  hasContext: false,
  hasIgnoredWords: false,
  spanCount: 0,
};

export function getTotalCost({ cost, coverage }: WordMatch): number {
  return cost + (coverage < FULL_COVERAGE ? COSTS.incompleteName : 0);
}

function ignoreWord(match: WordMatch): WordMatch {
  return {
    ...match,
    cost: match.cost + COSTS.ignoredWord,
    hasIgnoredWords: true,
    spanCount: match.spanCount + 1,
  };
}

/** A match of the name beats one of context alone, which is no result by itself. */
function isBetterMatch(match: WordMatch, other: WordMatch): boolean {
  const hasName = match.coverage > 0;
  const otherHasName = other.coverage > 0;
  return hasName === otherHasName
    ? getTotalCost(match) < getTotalCost(other)
    : hasName;
}

function keepBetterMatch<Document>(
  matches: Matches<Document>,
  document: Document,
  match: WordMatch
): void {
  const other = matches.get(document);
  if (!other || isBetterMatch(match, other)) matches.set(document, match);
}

/** Appends a span to the match that `getPreviousMatch` has for each of its documents. */
function appendSpan<Document>(
  span: PostingMatch<Document>,
  getPreviousMatch: (document: Document) => WordMatch | null,
  matches: Matches<Document>
): void {
  const isExact = !span.isPrefix && span.editCount === 0;
  for (const { document, cost, nameLength } of span.postings) {
    const previous = getPreviousMatch(document);
    if (!previous) continue;
    const isContext = nameLength === 0;
    // Context matches most documents, so only one exact span of it may precede the name.
    const canPrecedeName = isExact && previous.spanCount === 0;
    if (isContext && previous.coverage === 0 && !canPrecedeName) continue;
    const spanCost = previous.spanCount === 0 ? 0 : COSTS.extraSpan;
    keepBetterMatch(matches, document, {
      cost: previous.cost + span.cost + cost + spanCost,
      editCount: previous.editCount + span.editCount,
      coverage:
        previous.coverage + (isContext ? 0 : span.matchedLength / nameLength),
      hasContext: previous.hasContext || isContext,
      hasIgnoredWords: previous.hasIgnoredWords,
      spanCount: previous.spanCount + 1,
    });
  }
}

function canExtend(match: WordMatch, { maxEditCount }: Tolerance): boolean {
  return match.spanCount < MAX_SPAN_COUNT && match.editCount <= maxEditCount;
}

/** Ignoring words is safe only beside a complete name: "Straße" alone identifies nothing. */
function isAcceptable(match: WordMatch, { maxEditCount }: Tolerance): boolean {
  if (match.editCount > maxEditCount) return false;
  return match.hasIgnoredWords
    ? match.coverage >= FULL_COVERAGE
    : match.coverage > 0;
}

export function matchWords<Document>(
  findPostings: FindPostings<Document>,
  words: string[],
  tolerance: Tolerance
): [Document, WordMatch][] {
  // matchesByEnd[end] accounts for words.slice(0, end).
  const matchesByEnd = Array.from(
    { length: words.length + 1 },
    (): Matches<Document> => new Map()
  );
  // The match from which a document without one can begin at `start`.
  let initialMatch: WordMatch | null = EMPTY_MATCH;

  for (let start = 0; start < words.length; start++) {
    const previousMatches = matchesByEnd[start];
    for (const [document, match] of previousMatches) {
      if (!canExtend(match, tolerance)) previousMatches.delete(document);
    }
    if (previousMatches.size === 0 && !initialMatch) continue;
    const getPreviousMatch = (document: Document) =>
      previousMatches.get(document) ?? initialMatch;

    for (let end = start + 1; end <= words.length; end++) {
      const spanWords = words.slice(start, end);
      const spans = findPostings(spanWords, tolerance.maxEditCount);
      // No term begins like these words, so none matches more of them.
      if (spans.length === 0 && spanWords.join('').length >= TWO_EDIT_LENGTH)
        break;
      for (const span of spans) {
        if (span.isPrefix && tolerance.canIgnoreWords) continue;
        appendSpan(span, getPreviousMatch, matchesByEnd[end]);
      }
    }

    if (tolerance.canIgnoreWords) {
      for (const [document, match] of previousMatches) {
        keepBetterMatch(matchesByEnd[start + 1], document, ignoreWord(match));
      }
    }
    initialMatch =
      tolerance.canIgnoreWords &&
      initialMatch &&
      canExtend(initialMatch, tolerance)
        ? ignoreWord(initialMatch)
        : null;
  }
  return [...matchesByEnd[words.length]].filter(([, match]) =>
    isAcceptable(match, tolerance)
  );
}
