// Compares the trie's fuzzy search with a brute-force edit distance.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TermDictionary } from './term-dictionary.js';

function measureEditDistance(left, right) {
  if (!left || !right) return left.length + right.length;
  if (left[0] === right[0])
    return measureEditDistance(left.slice(1), right.slice(1));
  const isTransposed = left[0] === right[1] && left[1] === right[0];
  return (
    1 +
    Math.min(
      measureEditDistance(left.slice(1), right),
      measureEditDistance(left, right.slice(1)),
      measureEditDistance(left.slice(1), right.slice(1)),
      isTransposed
        ? measureEditDistance(left.slice(2), right.slice(2))
        : Infinity
    )
  );
}

function measurePrefixDistance(text, term) {
  const prefixes = Array.from({ length: term.length + 1 }, (_, length) =>
    term.slice(0, length)
  );
  return Math.min(...prefixes.map(prefix => measureEditDistance(text, prefix)));
}

it('finds exactly the terms that begin with the text within maxEditCount', () => {
  const word = fc.stringMatching(/^[abc]{1,6}$/);
  fc.assert(
    fc.property(
      fc.uniqueArray(word),
      word,
      fc.nat(2),
      (terms, text, maxEditCount) => {
        const dictionary = new TermDictionary();
        for (const term of terms) dictionary.addTerm(term, term);
        const expectedMatches = terms
          .map(term => ({
            text: term,
            editCount: measurePrefixDistance(text, term),
          }))
          .filter(match => match.editCount <= maxEditCount);

        const matches = dictionary.findMatches(text, {
          term: maxEditCount,
          prefix: maxEditCount,
        });

        expect(
          new Set(
            matches.map(match => ({
              text: match.text,
              editCount: match.editCount,
            }))
          )
        ).toEqual(new Set(expectedMatches));
      }
    )
  );
});
