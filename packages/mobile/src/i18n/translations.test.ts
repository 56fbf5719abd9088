// What the type checker cannot see of the translations.

import { resolveLanguage } from './createI18n';
import { de } from './de';
import { en } from './en';

function listPlaceholders(texts) {
  if (typeof texts === 'string') {
    return [...new Set(texts.match(/{{\w+}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, listPlaceholders(value)])
  );
}

test('German and English have the same keys and placeholders', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', ['de'], 'en'],
  [null, ['tr', 'de', 'en'], 'de'],
  [null, ['fr'], 'en'],
])(
  'the choice %s with phone languages %j gives %s',
  (choice, preferredLanguages, expected) => {
    expect(resolveLanguage(choice, preferredLanguages)).toBe(expected);
  }
);
