// Colours of the drawings: vehicles keep theirs, scenery follows the theme.

export const vehicleColors = {
  body: '#0761E0',
  skirt: '#0549AB',
  roof: '#3D8BFD',
  window: '#DCEBFF',
  tyre: '#1C1C1C',
  hub: '#D6D6DA',
  headlight: '#FFE19A',
  shadow: '#00000024',
  delayedBody: '#8A8A8E',
  delayedRoof: '#B4B4B9',
  plate: '#FFFFFF',
  plateText: '#1C1C1C',
  plateBand: '#0B3AA5',
};

export const lightSceneryColors = {
  sky: '#EAF2FF',
  sun: '#FFE19A',
  cloud: '#FFFFFF',
  hill: '#D9EBCF',
  tree: '#A9D39A',
  farBuilding: '#DCEBFF',
  building: '#BEDBFF',
  nearBuilding: '#9CC5FA',
  window: '#FFFFFF',
  road: '#E7E9EE',
  roadMarking: '#FFFFFF',
};

export type SceneryColors = typeof lightSceneryColors;

export const darkSceneryColors: SceneryColors = {
  sky: '#14233A',
  sun: '#F3E9C9',
  cloud: '#223754',
  hill: '#1F3530',
  tree: '#2F5643',
  farBuilding: '#1E3554',
  building: '#27456C',
  nearBuilding: '#315889',
  window: '#F5D98B',
  road: '#2C2C2E',
  roadMarking: '#5A5A60',
};
