// The `lat,lng` query parameter.
import { expect, test } from 'vitest';
import { coordinateQuerySchema } from './coordinate.js';

test.each([
  ['48.5,11.5', 48.5, 11.5],
  [' 48.5, 11.5 ', 48.5, 11.5],
  ['-90,180', -90, 180],
  ['51.5,1e-7', 51.5, 1e-7],
])('%j is parsed', (text, lat, lng) => {
  expect(coordinateQuerySchema.parse(text)).toEqual({ lat, lng });
});

test.each([
  '',
  ',',
  '48.5',
  '48,5,11,5',
  '90.1,0',
  '0,-180.1',
  'NaN,0',
  '1e999,0',
  '0x10,0',
])('%j is refused', text => {
  expect(coordinateQuerySchema.safeParse(text).success).toBe(false);
});
