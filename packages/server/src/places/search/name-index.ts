// An inverted index from the terms of names, keywords and context to documents.
import { COSTS } from './costs.js';
import { listSpellings, splitWords } from './normalize-text.js';
import { TermDictionary } from './term-dictionary.js';

export interface SearchDocument {
  name: string;
  /** Texts that find the document in place of its name. */
  keywords: string[];
  /** Texts that may accompany the name, but do not find the document alone. */
  context: string[];
}

export interface Posting<Document> {
  document: Document;
  cost: number;
  /** The number of letters in the name or keyword that the term is from; 0 for context. */
  nameLength: number;
}

export interface PostingMatch<Document> {
  postings: Posting<Document>[];
  cost: number;
  editCount: number;
  isPrefix: boolean;
  /** The number of letters of the name that the text accounts for. */
  matchedLength: number;
}

/** Finds the postings for a run of normalized query `words`. */
export type FindPostings<Document> = (
  words: string[],
  maxEditCount: number
) => PostingMatch<Document>[];

/** From this length on, a text may have two typing errors. */
export const TWO_EDIT_LENGTH = 8;
const ONE_EDIT_LENGTH = 3;
const MIN_INFIX_LENGTH = 4;
const MIN_FUZZY_PREFIX_LENGTH = 5;
const MAX_WORDS_PER_TERM = 12;

/** Short texts and numbers resemble too many terms to be corrected. */
function limitEditCount(text: string, maxEditCount: number): number {
  if (text.length < ONE_EDIT_LENGTH || /\d/.test(text)) return 0;
  return Math.min(maxEditCount, text.length < TWO_EDIT_LENGTH ? 1 : 2);
}

function listTextSpellings(text: string): string[][] {
  return listSpellings(splitWords(text));
}

/**
 * Lists every run of consecutive `words`, joined without spaces. That makes
 * "Ulmerstraße" and "Ulmer Straße" the same term.
 */
function* listWordRuns(
  words: string[]
): Generator<[term: string, start: number]> {
  for (let start = 0; start < words.length; start++) {
    let term = '';
    for (const word of words.slice(start, start + MAX_WORDS_PER_TERM)) {
      term += word;
      yield [term, start];
    }
  }
}

/** Lists the endings of `words`, among them the last parts of compounds. */
function* listWordEndings(words: string[]): Generator<string> {
  for (const word of words) {
    for (let start = 2; start <= word.length - MIN_INFIX_LENGTH; start++) {
      yield word.slice(start);
    }
  }
}

function addPosting<Document>(
  postingsByTerm: Map<string, Posting<Document>[]>,
  term: string,
  posting: Posting<Document>
): void {
  const postings = postingsByTerm.get(term);
  if (postings) postings.push(posting);
  else postingsByTerm.set(term, [posting]);
}

export class NameIndex<Document extends SearchDocument> {
  private readonly wordRuns: TermDictionary<Posting<Document>>;
  private readonly wordEndings: TermDictionary<Posting<Document>>;

  constructor(documents: Document[]) {
    const wordRuns = new Map<string, Posting<Document>[]>();
    const wordEndings = new Map<string, Posting<Document>[]>();
    for (const document of documents) {
      for (const words of listTextSpellings(document.name)) {
        const nameLength = words.join('').length;
        for (const [term, start] of listWordRuns(words)) {
          const cost = start === 0 ? 0 : COSTS.laterWord;
          addPosting(wordRuns, term, { document, cost, nameLength });
        }
        const posting = { document, cost: COSTS.insideWord, nameLength };
        for (const term of listWordEndings(words)) {
          addPosting(wordEndings, term, posting);
        }
      }
      for (const words of document.keywords.flatMap(listTextSpellings)) {
        const nameLength = words.join('').length;
        for (const [term, start] of listWordRuns(words)) {
          const cost = COSTS.keyword + (start === 0 ? 0 : COSTS.laterWord);
          addPosting(wordRuns, term, { document, cost, nameLength });
        }
      }
      const posting = { document, cost: COSTS.context, nameLength: 0 };
      for (const words of document.context.flatMap(listTextSpellings)) {
        for (const [term] of listWordRuns(words)) {
          addPosting(wordRuns, term, posting);
        }
      }
    }
    this.wordRuns = new TermDictionary(wordRuns);
    this.wordEndings = new TermDictionary(wordEndings);
  }

  /** Returns a lookup for one query, whose interpretations share most of their words. */
  createCachedLookup(): FindPostings<Document> {
    const cache = new Map<string, PostingMatch<Document>[]>();
    return (words, maxEditCount) => {
      const key = `${maxEditCount} ${words.join(' ')}`;
      const matches = cache.get(key) ?? this.findPostings(words, maxEditCount);
      cache.set(key, matches);
      return matches;
    };
  }

  private findPostings(
    words: string[],
    maxEditCount: number
  ): PostingMatch<Document>[] {
    return listSpellings(words).flatMap(spelling => {
      const text = spelling.join('');
      const matches = this.wordRuns
        .findMatches(text, limitEditCount(text, maxEditCount))
        .filter(
          ({ isPrefix, editCount }) =>
            !isPrefix ||
            editCount === 0 ||
            text.length >= MIN_FUZZY_PREFIX_LENGTH
        );
      const infixMatches =
        text.length >= MIN_INFIX_LENGTH
          ? this.wordEndings.findMatches(text, 0)
          : [];
      return [...matches, ...infixMatches].map(
        ({ values, term, editCount, isPrefix }) => ({
          postings: values,
          cost: editCount * COSTS.edit + (isPrefix ? COSTS.partialWord : 0),
          editCount,
          isPrefix,
          matchedLength: isPrefix
            ? Math.min(text.length, term.length - 1)
            : term.length,
        })
      );
    });
  }
}
