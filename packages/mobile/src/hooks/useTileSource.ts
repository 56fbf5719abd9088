// Chooses between Mapbox's tiles and the bundled ones.

import type { TileSource } from '../platform/map';
import { usePlatform } from '../platform/PlatformContext';
import { useIsOnline } from './useAppContext';

export function useTileSource(): TileSource {
  const { mapboxToken } = usePlatform().config;
  const isOnline = useIsOnline();
  return mapboxToken && isOnline ? 'mapbox' : 'bundled';
}
