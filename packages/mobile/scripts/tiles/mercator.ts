// Web Mercator in points: at zoom level z the world is 256 * 2^z points wide.
import type { Position } from 'geojson';

export const TILE_SIZE = 256;
export const PIXEL_RATIO = 2;
export const TILE_PIXELS = TILE_SIZE * PIXEL_RATIO;

export type Point = [x: number, y: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function projectPosition(
  [lng = 0, lat = 0]: Position,
  zoom: number
): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return [
    (lng / 360 + 0.5) * worldSize,
    (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  ];
}

export function unprojectPoint([x, y]: Point, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return [
    (x / worldSize - 0.5) * 360,
    (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
  ];
}

export function projectBounds(
  [west, south, east, north]: Bounds,
  zoom: number
): Box {
  const [left, top] = projectPosition([west, north], zoom);
  const [right, bottom] = projectPosition([east, south], zoom);
  return { left, top, right, bottom };
}

export function findBounds(positions: Position[]): Bounds {
  return positions.reduce<Bounds>(
    ([west, south, east, north], [lng = 0, lat = 0]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity]
  );
}

export function intersectsBox(a: Box, b: Box): boolean {
  return (
    a.left <= b.right &&
    a.right >= b.left &&
    a.top <= b.bottom &&
    a.bottom >= b.top
  );
}

export function expandBox(box: Box, margin: number): Box {
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}
