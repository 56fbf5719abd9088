// The map's colours in both themes.

import { darkColors, lightColors } from '../../src/theme/colors';

const light = {
  land: lightColors.mapLand,
  builtUp: '#EEEDE9',
  building: '#E3E1DC',
  park: '#D9EBCF',
  wood: '#C9E2BE',
  water: '#AFD5F2',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  casing: '#DEDCD6',
  motorway: '#F6DDA8',
  path: '#C6C4BE',
  label: '#66666B',
  placeLabel: '#45454A',
  waterLabel: '#3A6894',
  halo: '#FFFFFF',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: darkColors.mapLand,
  builtUp: '#24262B',
  building: '#2D3036',
  park: '#213028',
  wood: '#1F2F26',
  water: '#17304A',
  street: '#3B3F47',
  mainRoad: '#4C515B',
  casing: '#202226',
  motorway: '#6A6250',
  path: '#4C515B',
  label: '#A5A8B0',
  placeLabel: '#D0D2D8',
  waterLabel: '#7FA6CC',
  halo: '#202226',
};

export const MAP_COLORS = { light, dark };
