// Sets up the German and English translations.

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../services/types';
import { de } from './de';
import { en } from './en';

export const LANGUAGES: Language[] = ['de', 'en'];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    // React Native renders text literally, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** The rider's choice, else the phone's first supported language, else English. */
export function resolveLanguage(
  chosenLanguage: Language | null,
  preferredLanguages: string[]
): Language {
  return chosenLanguage ?? preferredLanguages.find(isSupportedLanguage) ?? 'en';
}

function isSupportedLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}
