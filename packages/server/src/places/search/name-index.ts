// An inverted index from the terms of names, keywords and context to documents.
import { getElement } from '../../common/get-element.js';
import { COSTS } from './costs.js';
import { listSpellings, splitWords } from './normalize-text.js';
import {
  NO_EDITS,
  TermDictionary,
  type EditLimits,
  type TermMatch,
} from './term-dictionary.js';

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
  /** The number of letters in the name or keyword that the term is from. */
  nameLength: number;
}

/** What a span, a run of consecutive query words, matches. */
export interface SpanMatches<Document> {
  /** The number of letters in the span. */
  length: number;
  names: TermMatch<Posting<Document>>[];
  /** Thousands of documents share a context text, so its terms lead to the text only. */
  contexts: TermMatch<string>[];
}

export type FindSpan<Document> = (
  words: string[],
  maxEditCount: number
) => SpanMatches<Document>;

/** From this length on, a text may have two typing errors. */
export const TWO_EDIT_LENGTH = 8;
const ONE_EDIT_LENGTH = 3;
const MIN_FUZZY_PREFIX_LENGTH = 5;
const MIN_INFIX_LENGTH = 4;
const MAX_WORDS_PER_TERM = 6;

/** Short texts and numbers resemble too many terms to be corrected. */
function getEditLimits(text: string, maxEditCount: number): EditLimits {
  if (text.length < ONE_EDIT_LENGTH || /\d/.test(text)) return NO_EDITS;
  const term = Math.min(maxEditCount, text.length < TWO_EDIT_LENGTH ? 1 : 2);
  return { term, prefix: text.length < MIN_FUZZY_PREFIX_LENGTH ? 0 : term };
}

interface Term {
  text: string;
  cost: number;
  nameLength: number;
}

/**
 * Lists every run of consecutive words in `name`, joined without spaces. That
 * makes "Ulmerstraße" and "Ulmer Straße" the same term.
 */
function* listWordRuns(name: string): Generator<Term> {
  for (const words of listSpellings(splitWords(name))) {
    const nameLength = words.join('').length;
    for (let start = 0; start < words.length; start++) {
      let text = '';
      for (const word of words.slice(start, start + MAX_WORDS_PER_TERM)) {
        text += word;
        yield { text, cost: start === 0 ? 0 : COSTS.laterWord, nameLength };
      }
    }
  }
}

/** Lists the endings of the words in `name`, among them the last parts of compounds. */
function* listWordEndings(name: string): Generator<Term> {
  for (const words of listSpellings(splitWords(name))) {
    const nameLength = words.join('').length;
    for (const word of words) {
      for (let start = 2; start <= word.length - MIN_INFIX_LENGTH; start++) {
        yield { text: word.slice(start), cost: COSTS.insideWord, nameLength };
      }
    }
  }
}

export class NameIndex<Document extends SearchDocument> {
  private readonly wordRuns = new TermDictionary<Posting<Document>>();
  private readonly wordEndings = new TermDictionary<Posting<Document>>();
  private readonly contexts = new TermDictionary<string>();

  constructor(documents: Document[]) {
    for (const document of documents) this.addDocument(document);
    for (const context of new Set(
      documents.flatMap(document => document.context)
    )) {
      for (const { text } of listWordRuns(context))
        this.contexts.addTerm(text, context);
    }
  }

  /** Returns a lookup for one query, whose interpretations share most of their words. */
  createCachedLookup(): FindSpan<Document> {
    const cache = new Map<string, SpanMatches<Document>>();
    return (words, maxEditCount) => {
      const texts = listSpellings(words).map(spelling => spelling.join(''));
      // Passes that allow these texts no more edits than an earlier one share its result.
      const editCount = Math.max(
        ...texts.map(text => getEditLimits(text, maxEditCount).term)
      );
      const key = `${editCount} ${texts.join(' ')}`;
      const span = cache.get(key) ?? this.findSpan(texts, editCount);
      cache.set(key, span);
      return span;
    };
  }

  private addDocument(document: Document): void {
    for (const { text, cost, nameLength } of listWordRuns(document.name)) {
      this.wordRuns.addTerm(text, { document, cost, nameLength });
    }
    for (const { text, cost, nameLength } of listWordEndings(document.name)) {
      this.wordEndings.addTerm(text, { document, cost, nameLength });
    }
    for (const keyword of document.keywords) {
      for (const { text, cost, nameLength } of listWordRuns(keyword)) {
        this.wordRuns.addTerm(text, {
          document,
          cost: COSTS.keyword + cost,
          nameLength,
        });
      }
    }
  }

  /** `texts` are the spellings of a span, the typed one first. */
  private findSpan(
    texts: string[],
    maxEditCount: number
  ): SpanMatches<Document> {
    return {
      length: getElement(texts, 0).length,
      names: texts.flatMap(text => [
        ...this.wordRuns.findMatches(text, getEditLimits(text, maxEditCount)),
        ...(text.length < MIN_INFIX_LENGTH
          ? []
          : this.wordEndings.findMatches(text, NO_EDITS)),
      ]),
      contexts: texts.flatMap(text =>
        this.contexts.findMatches(text, getEditLimits(text, maxEditCount))
      ),
    };
  }
}
