// Preferences that belong to this installation.

import type { KeyValueStorage } from '../platform/types';
import type { Language } from '../services/types';
import { createPersistedStore } from './persistedStore';

export type Appearance = 'system' | 'light' | 'dark';

export interface SettingsState {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  isCrashReportingEnabled: boolean;
  setLanguage(language: Language): void;
  setAppearance(appearance: Appearance): void;
  setCrashReportingEnabled(isEnabled: boolean): void;
}

export function createSettingsStore(storage: KeyValueStorage) {
  return createPersistedStore<SettingsState>(
    { storage, key: 'settings' },
    set => ({
      language: null,
      appearance: 'system',
      isCrashReportingEnabled: false,
      setLanguage: language => set({ language }),
      setAppearance: appearance => set({ appearance }),
      setCrashReportingEnabled: isEnabled =>
        set({ isCrashReportingEnabled: isEnabled }),
    })
  );
}
