// Finds the documents that account for the words of a query, in any order.
// The words are divided into spans, each of which must match a term of the same
// document. Dynamic programming keeps each document's cheapest division.
import { COSTS } from './costs.js';
import {
  TWO_EDIT_LENGTH,
  type FindSpan,
  type SearchDocument,
  type SpanMatches,
} from './name-index.js';
import type { TermMatch } from './term-dictionary.js';

export interface Tolerance {
  maxEditCount: number;
  /** The name must then be complete: "Straße" alone identifies nothing. */
  canIgnoreWords: boolean;
}

/** How a document accounts for the words up to some index. */
export interface WordMatch {
  cost: number;
  editCount: number;
  /** The typed fraction of the name. */
  coverage: number;
  /** An ignored word counts as a span. */
  spanCount: number;
  /** The number of spans that end inside a word. */
  prefixCount: number;
  hasContext: boolean;
  hasIgnoredWords: boolean;
}

type Matches<Document> = Map<Document, WordMatch>;

/** Below 1, to allow for rounding in a sum of fractions. */
const FULL_COVERAGE = 0.999;

// These bound the work for a query. Five spans are enough for a name in two
// parts, a street, a locality and a town.
const MAX_SPAN_COUNT = 5;
const MAX_PREFIX_COUNT = 2;

const EMPTY_MATCH: WordMatch = {
  cost: 0,
  editCount: 0,
  coverage: 0,
  spanCount: 0,
  prefixCount: 0,
  hasContext: false,
  hasIgnoredWords: false,
};

const LEADING_CONTEXT_MATCH: WordMatch = {
  ...EMPTY_MATCH,
  cost: COSTS.context,
  spanCount: 1,
  hasContext: true,
};

export function getTotalCost({ cost, coverage }: WordMatch): number {
  return cost + (coverage < FULL_COVERAGE ? COSTS.incompleteName : 0);
}

function getTermCost({ editCount, isPrefix }: TermMatch<unknown>): number {
  return editCount * COSTS.edit + (isPrefix ? COSTS.partialWord : 0);
}

/** `coverage` is the fraction of the name that `term` accounts for; 0 for context. */
function appendTerm(
  match: WordMatch,
  term: TermMatch<unknown>,
  cost: number,
  coverage: number
): WordMatch {
  const spanCost = match.spanCount === 0 ? 0 : COSTS.extraSpan;
  return {
    cost: match.cost + spanCost + getTermCost(term) + cost,
    editCount: match.editCount + term.editCount,
    coverage: match.coverage + coverage,
    spanCount: match.spanCount + 1,
    prefixCount: match.prefixCount + (term.isPrefix ? 1 : 0),
    hasContext: match.hasContext || coverage === 0,
    hasIgnoredWords: match.hasIgnoredWords,
  };
}

function ignoreWords(match: WordMatch, wordCount: number): WordMatch {
  return {
    ...match,
    cost: match.cost + wordCount * COSTS.ignoredWord,
    spanCount: match.spanCount + wordCount,
    hasIgnoredWords: true,
  };
}

/** Maps each context text that `span` matches to its cheapest term. */
function indexContexts(
  span: SpanMatches<unknown>
): Map<string, TermMatch<string>> {
  const termsByContext = new Map<string, TermMatch<string>>();
  for (const term of span.contexts) {
    for (const context of term.values) {
      const other = termsByContext.get(context);
      if (!other || getTermCost(term) < getTermCost(other))
        termsByContext.set(context, term);
    }
  }
  return termsByContext;
}

export class WordMatcher<Document extends SearchDocument> {
  private readonly matchesByEnd: Matches<Document>[] = [];

  constructor(
    private readonly findSpan: FindSpan<Document>,
    private readonly words: string[],
    private readonly tolerance: Tolerance
  ) {}

  findMatches(): [Document, WordMatch][] {
    const { words, tolerance } = this;
    for (let start = 0; start < words.length; start++) {
      const previousMatches = this.getMatches(start);
      for (const [document, { spanCount }] of previousMatches) {
        if (spanCount === MAX_SPAN_COUNT) previousMatches.delete(document);
      }
      const getInitialMatch = this.matchLeadingWords(start);
      if (previousMatches.size === 0 && !getInitialMatch) continue;
      const getPreviousMatch = (document: Document) =>
        previousMatches.get(document) ?? getInitialMatch?.(document);

      for (let end = start + 1; end <= words.length; end++) {
        const span = this.findSpan(
          words.slice(start, end),
          tolerance.maxEditCount
        );
        // No term begins like these words, so none matches more of them.
        const isUnknown = span.names.length + span.contexts.length === 0;
        if (isUnknown && span.length >= TWO_EDIT_LENGTH) break;
        this.appendNames(span, getPreviousMatch, this.getMatches(end));
        this.appendContexts(span, previousMatches, this.getMatches(end));
      }
      if (!tolerance.canIgnoreWords) continue;
      for (const [document, match] of previousMatches) {
        this.keepCheaperMatch(
          this.getMatches(start + 1),
          document,
          ignoreWords(match, 1)
        );
      }
    }
    return [...this.getMatches(words.length)].filter(
      ([, match]) => !match.hasIgnoredWords || match.coverage >= FULL_COVERAGE
    );
  }

  /** Returns the matches that account for the first `end` words, and for some of the name. */
  private getMatches(end: number): Matches<Document> {
    return (this.matchesByEnd[end] ??= new Map());
  }

  /**
   * Accounts for the first `wordCount` words without the name: as one exactly
   * spelled context, or by ignoring them. Returns null if no document can.
   */
  private matchLeadingWords(
    wordCount: number
  ): ((document: Document) => WordMatch | undefined) | null {
    if (wordCount === 0) return () => EMPTY_MATCH;
    const terms = this.findSpan(this.words.slice(0, wordCount), 0).contexts;
    const contexts = new Set(
      terms.flatMap(term => (term.isPrefix ? [] : term.values))
    );
    const fallbackMatch =
      this.tolerance.canIgnoreWords && wordCount < MAX_SPAN_COUNT
        ? ignoreWords(EMPTY_MATCH, wordCount)
        : undefined;
    if (contexts.size === 0 && !fallbackMatch) return null;
    return document =>
      document.context.some(context => contexts.has(context))
        ? LEADING_CONTEXT_MATCH
        : fallbackMatch;
  }

  private appendNames(
    span: SpanMatches<Document>,
    getPreviousMatch: (document: Document) => WordMatch | undefined,
    matches: Matches<Document>
  ): void {
    for (const term of span.names) {
      if (term.isPrefix && this.tolerance.canIgnoreWords) continue;
      const matchedLength = term.isPrefix
        ? Math.min(span.length, term.text.length - 1)
        : term.text.length;
      for (const { document, cost, nameLength } of term.values) {
        const previous = getPreviousMatch(document);
        if (!previous) continue;
        this.keepCheaperMatch(
          matches,
          document,
          appendTerm(previous, term, cost, matchedLength / nameLength)
        );
      }
    }
  }

  private appendContexts(
    span: SpanMatches<Document>,
    previousMatches: Matches<Document>,
    matches: Matches<Document>
  ): void {
    if (previousMatches.size === 0 || span.contexts.length === 0) return;
    const termsByContext = indexContexts(span);
    for (const [document, previous] of previousMatches) {
      for (const context of document.context) {
        const term = termsByContext.get(context);
        if (!term) continue;
        const match = appendTerm(previous, term, COSTS.context, 0);
        this.keepCheaperMatch(matches, document, match);
      }
    }
  }

  private keepCheaperMatch(
    matches: Matches<Document>,
    document: Document,
    match: WordMatch
  ): void {
    if (
      match.spanCount > MAX_SPAN_COUNT ||
      match.prefixCount > MAX_PREFIX_COUNT ||
      match.editCount > this.tolerance.maxEditCount
    )
      return;
    const other = matches.get(document);
    if (!other || getTotalCost(match) < getTotalCost(other))
      matches.set(document, match);
  }
}
