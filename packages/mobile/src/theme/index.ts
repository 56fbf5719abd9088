// The theme's public exports.

export type { ThemeColors } from './colors';
export { vehicleColors } from './illustrationColors';
export { radius, sizes, spacing, typography } from './theme';
export { createStylesHook, useTheme } from './ThemeContext';
export { tones, type Tone } from './tones';
