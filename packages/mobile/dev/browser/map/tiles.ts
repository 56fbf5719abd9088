// The area's tiles, as the Vite server provides them.

import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/** Applies to an area whose tiles have not been rendered. */
const ZOOM_RANGE_WITHOUT_TILES: ZoomRange = { minZoom: 12, maxZoom: 17 };

export async function fetchZoomRange(): Promise<ZoomRange> {
  const response = await fetch('/tiles/manifest.json');
  if (response.status === 204) {
    return ZOOM_RANGE_WITHOUT_TILES;
  }
  const { minZoom, maxZoom }: ZoomRange = await response.json();
  return { minZoom, maxZoom };
}

export function createTileLayer(colorScheme: 'light' | 'dark') {
  return Leaflet.tileLayer(`/tiles/${colorScheme}/{z}/{x}/{y}.png`);
}
