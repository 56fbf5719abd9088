// Lines and areas on the map.

import { useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import type { MapPolygonProps, MapPolylineProps } from '../../platform/map';
import { toLatLng } from './mapGeometry';

export function NativePolyline({
  coordinates,
  color,
  width,
  isDotted = false,
  zIndex,
  testID,
}: MapPolylineProps) {
  const points = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  return (
    <Polyline
      coordinates={points}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineDashPattern={isDotted ? getDotPattern(width) : undefined}
      zIndex={zIndex}
      testID={testID}
    />
  );
}

/** Dots that are one line width apart. */
function getDotPattern(width: number): number[] {
  // Android draws a dot for each dash of a round line, and measures the gap in
  // pixels. On iOS a dot is the two caps of a very short dash.
  return Platform.OS === 'android'
    ? [1, width * PixelRatio.get()]
    : [0.01, width * 2];
}

export function NativePolygon({
  outline,
  holes,
  fillColor,
  testID,
}: MapPolygonProps) {
  const points = useMemo(() => outline.map(toLatLng), [outline]);
  const holePoints = useMemo(
    () => holes.map(hole => hole.map(toLatLng)),
    [holes]
  );
  return (
    <Polygon
      coordinates={points}
      holes={holePoints}
      fillColor={fillColor}
      // MapKit draws a stroke of width 0 at a default width.
      strokeColor="transparent"
      testID={testID}
    />
  );
}
