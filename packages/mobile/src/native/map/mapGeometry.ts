// Converts between the app's camera and react-native-maps' coordinates.

import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate, MapCamera } from '../../platform/map';

const TILE_SIZE_POINTS = 256;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/** For Google Maps, whose zoom levels are the app's. */
export function toGoogleCamera({ center, zoom }: MapCamera) {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/**
 * For MapKit, which has no zoom levels and shows the whole of a region. The
 * region is flat, so that only the view's `width` determines the scale.
 */
export function toRegion({ center, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = (360 * width) / (TILE_SIZE_POINTS * 2 ** zoom);
  return {
    ...toLatLng(center),
    longitudeDelta,
    latitudeDelta: longitudeDelta / 100,
  };
}

/** `center` and `leftEdge` are half of the view's `width` apart. */
export function toCamera(
  center: LatLng,
  leftEdge: LatLng,
  width: number
): MapCamera {
  const longitudeDelta = 2 * (center.longitude - leftEdge.longitude);
  return {
    center: { lat: center.latitude, lng: center.longitude },
    zoom: Math.log2((360 * width) / (TILE_SIZE_POINTS * longitudeDelta)),
  };
}
