// Stacking order of the map's overlays, from bottom to top.

export const mapLayers = {
  areaOutline: 1,
  pastRoute: 2,
  walk: 3,
  route: 4,
  nearbyStop: 5,
  stop: 6,
  pin: 7,
  rider: 8,
  vehicle: 9,
  label: 10,
};
