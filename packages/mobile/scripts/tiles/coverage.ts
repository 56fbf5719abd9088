// Decides which tiles an area needs, and groups them into frames to render.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import {
  findBounds,
  projectBounds,
  projectPosition,
  TILE_SIZE,
  unprojectPoint,
  type Bounds,
  type Box,
} from './mercator';
import { resampleLine } from './polyline';
import { MAX_ZOOM } from './zoom-option.mjs';

/** The least part of the screen, in points, that must show the whole area. */
const SMALLEST_VIEWPORT = { width: 320, height: 220 };

/** Half a phone screen, so that a camera on the boundary sees no gap. */
const MARGIN_TILE_COUNT = 2;

/** From this level on, tiles follow the polygon and not its bounding box. */
const FIRST_DETAIL_ZOOM = 16;

/** The side of a frame. Each frame costs one round trip to Chromium. */
export const FRAME_TILE_COUNT = 4;

export interface Tile {
  x: number;
  y: number;
}

/** A rectangle of tiles; both corners are included. */
export interface TileRange {
  first: Tile;
  last: Tile;
}

export interface Frame extends TileRange {
  /** The tiles of the range that are needed. */
  tiles: Tile[];
}

export function findAreaBounds(polygon: MultiPolygon): Bounds {
  return findBounds(polygon.coordinates.flat(2));
}

/** Returns the highest level at which the whole area fits on the screen. */
export function findMinZoom(polygon: MultiPolygon): number {
  const { left, top, right, bottom } = projectBounds(
    findAreaBounds(polygon),
    0
  );
  const scale = Math.min(
    SMALLEST_VIEWPORT.width / (right - left),
    SMALLEST_VIEWPORT.height / (bottom - top)
  );
  return Math.min(Math.floor(Math.log2(scale)), MAX_ZOOM);
}

function findTile(x: number, y: number): Tile {
  return { x: Math.floor(x / TILE_SIZE), y: Math.floor(y / TILE_SIZE) };
}

function findRange(bounds: Bounds, zoom: number): TileRange {
  const { left, top, right, bottom } = projectBounds(bounds, zoom);
  return { first: findTile(left, top), last: findTile(right, bottom) };
}

export function getRangeBox({ first, last }: TileRange): Box {
  return {
    left: first.x * TILE_SIZE,
    top: first.y * TILE_SIZE,
    right: (last.x + 1) * TILE_SIZE,
    bottom: (last.y + 1) * TILE_SIZE,
  };
}

function addMargin({ first, last }: TileRange): TileRange {
  return {
    first: { x: first.x - MARGIN_TILE_COUNT, y: first.y - MARGIN_TILE_COUNT },
    last: { x: last.x + MARGIN_TILE_COUNT, y: last.y + MARGIN_TILE_COUNT },
  };
}

function listRangeTiles({ first, last }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tiles.push({ x, y });
  }
  return tiles;
}

function isInRange({ x, y }: Tile, { first, last }: TileRange): boolean {
  return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
}

function formatTileKey({ x, y }: Tile): string {
  return `${x}/${y}`;
}

/** Returns the keys of the tiles within the margin of the polygon's outline. */
function findOutlineTileKeys(polygon: MultiPolygon, zoom: number): Set<string> {
  const outlineTiles = polygon.coordinates.flat().flatMap(ring =>
    resampleLine(
      ring.map(position => projectPosition(position, zoom)),
      TILE_SIZE / 16
    ).map(point => findTile(...point))
  );
  return new Set(
    outlineTiles
      .flatMap(tile => listRangeTiles(addMargin({ first: tile, last: tile })))
      .map(formatTileKey)
  );
}

/** Returns the tiles of the area and its margin, as far as `mapBounds` reach. */
export function listTiles(
  polygon: MultiPolygon,
  mapBounds: Bounds,
  zoom: number
): Tile[] {
  const mapRange = findRange(mapBounds, zoom);
  const tiles = listRangeTiles(
    addMargin(findRange(findAreaBounds(polygon), zoom))
  ).filter(tile => isInRange(tile, mapRange));
  if (zoom < FIRST_DETAIL_ZOOM) return tiles;

  const outlineTileKeys = findOutlineTileKeys(polygon, zoom);
  return tiles.filter(
    tile =>
      outlineTileKeys.has(formatTileKey(tile)) ||
      booleanPointInPolygon(
        unprojectPoint([tile.x * TILE_SIZE, tile.y * TILE_SIZE], zoom),
        polygon
      )
  );
}

function findEnclosingRange(tiles: Tile[]): TileRange {
  const [left, top, right, bottom] = findBounds(
    tiles.map(({ x, y }) => [x, y])
  );
  return { first: { x: left, y: top }, last: { x: right, y: bottom } };
}

export function groupIntoFrames(tiles: Tile[]): Frame[] {
  const origin = findEnclosingRange(tiles).first;
  const groups = new Map<string, Tile[]>();
  for (const tile of tiles) {
    const key = formatTileKey({
      x: Math.floor((tile.x - origin.x) / FRAME_TILE_COUNT),
      y: Math.floor((tile.y - origin.y) / FRAME_TILE_COUNT),
    });
    groups.set(key, [...(groups.get(key) ?? []), tile]);
  }
  return [...groups.values()].map(group => ({
    ...findEnclosingRange(group),
    tiles: group,
  }));
}
