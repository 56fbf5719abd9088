// The language that the app is shown in.

import { resolveLanguage } from '../i18n/createI18n';
import { usePlatform } from '../platform/PlatformContext';
import type { Language } from '../services/types';
import { useAppStore } from './useAppContext';

export function useLanguage(): Language {
  const chosenLanguage = useAppStore('settings', state => state.language);
  return resolveLanguage(
    chosenLanguage,
    usePlatform().device.preferredLanguages
  );
}
