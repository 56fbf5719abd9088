// The values that scripts/build-config.js fixes when the app is bundled.

import type { Coordinate } from '../platform/map';
import type { AppConfig } from '../platform/types';

/** The area directory's tiles/manifest.json. */
export interface TileManifest {
  minZoom: number;
  maxZoom: number;
  bounds: [west: number, south: number, east: number, north: number];
}

export interface BuildConfig extends AppConfig {
  sentryDsn: string | null;
  tiles: TileManifest;
}

export function getTilesCenter({ bounds }: TileManifest): Coordinate {
  const [west, south, east, north] = bounds;
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
