// Pairs of foreground and background colours for badges, notices and icons.

import type { ThemeColors } from './colors';

export const tones = {
  neutral: { foreground: 'secondaryText', background: 'secondaryBackground' },
  accent: { foreground: 'accent', background: 'accentBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
} as const satisfies Record<
  string,
  { foreground: keyof ThemeColors; background: keyof ThemeColors }
>;

export type Tone = keyof typeof tones;
