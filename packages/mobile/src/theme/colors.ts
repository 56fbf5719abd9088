// Every colour of the app, in light and dark.

export const lightColors = {
  background: '#FCFCFC',
  secondaryBackground: '#F2F2F7',
  card: '#FFFFFF',
  border: '#E5E5E5',
  /** Outlines that identify a control: radio buttons, switches, empty stars. */
  control: '#8A8A8E',
  handle: '#D6D6DA',
  scrim: '#00000066',
  shadow: '#00000024',

  text: '#1C1C1C',
  secondaryText: '#6A6A6A',

  accent: '#0761E0',
  accentBackground: '#EAF2FF',
  button: '#0761E0',
  onButton: '#FFFFFF',
  timeline: '#BEDBFF',

  success: '#157A27',
  successBackground: '#E6F5E9',
  warning: '#8A5300',
  warningBackground: '#FFF3DC',
  error: '#C8231A',
  errorBackground: '#FDECEA',

  pin: '#FF3B30',
  star: '#F5A300',

  mapLand: '#F4F3F0',
  mapMask: '#1C1C1C1F',
  mapWalk: '#4A4A4F',
  mapOutline: '#FFFFFF',
  mapHalo: '#0761E033',
  mapFadedRoute: '#9CC0F2',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#1C1C1E',
  secondaryBackground: '#2C2C2E',
  card: '#2C2C2E',
  border: '#3F3F43',
  control: '#86868C',
  handle: '#4A4A4F',
  scrim: '#00000099',
  shadow: '#00000066',

  text: '#FFFFFF',
  secondaryText: '#A6A6AD',

  accent: '#5AA7FF',
  accentBackground: '#16304F',
  button: '#0B6BF0',
  onButton: '#FFFFFF',
  timeline: '#2B4C73',

  success: '#4ADB6E',
  successBackground: '#15341D',
  warning: '#FFC65C',
  warningBackground: '#3D2F12',
  error: '#FF7B72',
  errorBackground: '#44201D',

  pin: '#FF453A',
  star: '#FFB82E',

  mapLand: '#202226',
  mapMask: '#00000059',
  mapWalk: '#D8D8DE',
  mapOutline: '#FFFFFF',
  mapHalo: '#5AA7FF40',
  mapFadedRoute: '#41669A',
};
