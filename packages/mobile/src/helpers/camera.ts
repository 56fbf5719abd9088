// Web Mercator arithmetic for the map's camera.

import type { Coordinate, MapCamera } from '../platform/map';

const TILE_SIZE = 256;

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** In world units: 0 to 1 from west to east and from north to south. */
interface WorldPoint {
  x: number;
  y: number;
}

interface FitOptions {
  size: Size;
  padding: Padding;
  minZoom: number;
  maxZoom: number;
}

/** Centres `coordinates` in the part of the view that `padding` leaves. */
export function fitCamera(
  coordinates: Coordinate[],
  { size, padding, minZoom, maxZoom }: FitOptions
): MapCamera {
  const points = coordinates.map(projectCoordinate);
  const [left, right] = getRange(points.map(point => point.x));
  const [top, bottom] = getRange(points.map(point => point.y));

  const freeWidth = Math.max(size.width - padding.left - padding.right, 1);
  const freeHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const fittingWorldSize = Math.min(
    freeWidth / (right - left),
    freeHeight / (bottom - top)
  );
  const zoom = Math.max(
    minZoom,
    Math.min(Math.log2(fittingWorldSize / TILE_SIZE), maxZoom)
  );

  const worldSize = getWorldSize(zoom);
  const center = unprojectPoint({
    x: (left + right + (padding.right - padding.left) / worldSize) / 2,
    y: (top + bottom + (padding.bottom - padding.top) / worldSize) / 2,
  });
  return { center, zoom };
}

export function isInView(
  coordinate: Coordinate,
  camera: MapCamera,
  size: Size
): boolean {
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return (
    Math.abs(point.x - center.x) * worldSize <= size.width / 2 &&
    Math.abs(point.y - center.y) * worldSize <= size.height / 2
  );
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function getRange(values: number[]): [number, number] {
  return [
    values.reduce((smallest, value) => Math.min(smallest, value)),
    values.reduce((largest, value) => Math.max(largest, value)),
  ];
}

function projectCoordinate({ lat, lng }: Coordinate): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}
