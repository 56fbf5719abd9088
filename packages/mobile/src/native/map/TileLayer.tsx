// The base map: Mapbox's tiles or the bundled ones, on a plain background.

import { memo } from 'react';
import { Platform } from 'react-native';
import { Circle, LocalTile, UrlTile } from 'react-native-maps';

import type { MapViewProps } from '../../platform/map';
import { getTilesCenter, type TileManifest } from '../buildConfig';
import { toLatLng } from './mapGeometry';

/** Both map SDKs take the size of the image, and both sources are @2x. */
const TILE_SIZE_PIXELS = 512;
const BACKGROUND_RADIUS_M = 300_000;
const MAPBOX_STYLES = { light: 'streets-v12', dark: 'dark-v11' };

export interface TileConfig {
  tiles: TileManifest;
  mapboxToken: string | null;
  /** iOS only: the file URL of the app bundle, ending in a slash. */
  bundleUrl?: string;
}

type TileLayerProps = Pick<
  MapViewProps,
  'tileSource' | 'colorScheme' | 'backgroundColor'
> & { config: TileConfig };

export const TileLayer = memo(function TileLayer(props: TileLayerProps) {
  // The SDKs draw a grid where there is no tile. Of the filled shapes, only a
  // circle takes a `zIndex` on Android.
  return (
    <>
      <Circle
        center={toLatLng(getTilesCenter(props.config.tiles))}
        radius={BACKGROUND_RADIUS_M}
        fillColor={props.backgroundColor}
        strokeColor={props.backgroundColor}
        zIndex={-2}
      />
      <Tiles {...props} />
    </>
  );
});

function Tiles({ tileSource, colorScheme, config }: TileLayerProps) {
  const commonProps = { tileSize: TILE_SIZE_PIXELS, zIndex: -1 };
  const bundledPath = `tiles/${colorScheme}/{z}/{x}/{y}.png`;

  if (tileSource === 'mapbox') {
    return (
      <UrlTile
        {...commonProps}
        urlTemplate={`https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLES[colorScheme]}/tiles/256/{z}/{x}/{y}@2x?access_token=${config.mapboxToken}`}
        shouldReplaceMapContent
      />
    );
  }
  if (Platform.OS === 'android') {
    return <LocalTile {...commonProps} pathTemplate={bundledPath} useAssets />;
  }
  // MapKit picks a level by screen pixels, so a 3x screen can ask for one above
  // `maxZoom`. `UrlTile` then enlarges a tile; `LocalTile` would draw nothing.
  return (
    <UrlTile
      {...commonProps}
      urlTemplate={`${config.bundleUrl}${bundledPath}`}
      maximumNativeZ={config.tiles.maxZoom}
      shouldReplaceMapContent
    />
  );
}
