// The choice of a language from Accept-Language.
import { expect, test } from 'vitest';
import { selectLanguage } from './language.js';

test.each([
  [undefined, 'de'],
  ['en', 'en'],
  ['EN-us, de', 'en'],
  ['fr-FR, en;q=0.5', 'en'],
  ['en;q=0.3, de; q=0.9', 'de'],
  ['en;q=0', 'de'],
  ['*', 'de'],
])('%j selects %s', (header, expectedLanguage) => {
  expect(selectLanguage(header)).toBe(expectedLanguage);
});
