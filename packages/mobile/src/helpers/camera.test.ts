// Fitting the camera to coordinates.

import { fitCamera, isInView } from './camera';

const size = { width: 390, height: 844 };
const options = {
  size,
  padding: { top: 20, right: 20, bottom: 20, left: 20 },
  minZoom: 10,
  maxZoom: 17,
};
const southWest = { lat: 48.49, lng: 11.48 };
const northEast = { lat: 48.51, lng: 11.52 };

test('every coordinate is in view', () => {
  const camera = fitCamera([southWest, northEast], options);

  expect(isInView(southWest, camera, size)).toBe(true);
  expect(isInView(northEast, camera, size)).toBe(true);
});

test('half a zoom level closer, the coordinates no longer fit', () => {
  const { center, zoom } = fitCamera([southWest, northEast], options);

  expect(isInView(southWest, { center, zoom: zoom + 0.5 }, size)).toBe(false);
});

test('a single coordinate is shown at the maximum zoom', () => {
  expect(fitCamera([southWest], options).zoom).toBe(17);
});

test('a sheet at the bottom moves the centre south of the focus', () => {
  const padding = { ...options.padding, bottom: 400 };

  expect(
    fitCamera([southWest], { ...options, padding }).center.lat
  ).toBeLessThan(southWest.lat);
});
