// Reduces names and queries to one spelling, so that they compare equal.

const WORD_EXPANSIONS = new Map([
  ['st', 'sankt'],
  ['dr', 'doktor'],
  ['prof', 'professor'],
  ['bgm', 'burgermeister'],
  ['pfr', 'pfarrer'],
  ['hbf', 'hauptbahnhof'],
  ['bf', 'bahnhof'],
  ['bhf', 'bahnhof'],
]);

/** Lowercases `text`, removes diacritics and apostrophes, and spells out "½" and "&". */
export function foldText(text: string): string {
  return text
    .replace(/['`´‘’]/g, '')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replaceAll('ß', 'ss')
    .replaceAll('⁄', '/')
    .replaceAll('&', ' und ')
    .replace(/\p{Pd}/gu, '-');
}

/** Splits `text` into folded runs of letters and runs of digits. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/\p{L}+|\d+/gu) ?? [];
}

/** Folds "ue" to "u", as `foldText` does "ü". That also shortens "Quelle", but in names and queries alike. */
function foldDigraphs(word: string): string {
  return word.replace(/(?<=[aou])e+/g, '');
}

function expandAbbreviation(word: string): string {
  return (
    WORD_EXPANSIONS.get(word) ??
    word.replace(/str$/, 'strasse').replace(/pl$/, 'platz')
  );
}

/**
 * Lists the distinct spellings of `words`: unchanged, without digraphs, and
 * with abbreviations spelled out too. The unchanged one stays, since "Industr"
 * is no abbreviation and the "ue" of a mistyped "Uerplatz" no umlaut.
 */
export function listSpellings(words: string[]): string[][] {
  const foldedWords = words.map(foldDigraphs);
  const spellings = [words, foldedWords, foldedWords.map(expandAbbreviation)];
  return [
    ...new Map(
      spellings.map(spelling => [spelling.join(' '), spelling])
    ).values(),
  ];
}
