// The combinations of screen, theme, language and text size that are captured.

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  theme: 'light' | 'dark';
  language: 'en' | 'de';
  fontScale: number;
  isMainOnly: boolean;
}

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const LIGHT_VARIANT: Variant = {
  name: 'light',
  viewport: REGULAR_VIEWPORT,
  theme: 'light',
  language: 'en',
  fontScale: 1,
  isMainOnly: false,
};

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', theme: 'dark', language: 'de' },
  {
    ...LIGHT_VARIANT,
    name: 'small',
    viewport: SMALL_VIEWPORT,
    language: 'de',
    isMainOnly: true,
  },
  {
    ...LIGHT_VARIANT,
    name: 'large-text',
    viewport: SMALL_VIEWPORT,
    language: 'de',
    fontScale: 2,
  },
];
