// The light and dark themes, over shared scales.

import { darkColors, lightColors, type ThemeColors } from './colors';
import {
  darkSceneryColors,
  lightSceneryColors,
  type SceneryColors,
} from './illustrationColors';

export const spacing = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = { s: 12, m: 14, l: 16, sheet: 22, round: 999 };

export const sizes = { touchTarget: 44, button: 52 };

export const typography = {
  display: {
    fontSize: 32,
    lineHeight: 37,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  headline: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 20,
    lineHeight: 25,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
  scenery: SceneryColors;
  /** A `boxShadow` for whatever floats above the map. */
  floatingShadow: string;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  scenery: lightSceneryColors,
  floatingShadow: `0 2px 12px ${lightColors.shadow}`,
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  scenery: darkSceneryColors,
  floatingShadow: `0 2px 12px ${darkColors.shadow}`,
};
