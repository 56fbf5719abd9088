// The map library as the app sees it: a view and three kinds of overlay.

import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** `zoom` is a fractional Web Mercator level with 256-point tiles. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export type TileSource = 'bundled' | 'mapbox';

export interface MapViewProps {
  /** The view moves whenever it receives a new `camera` object. */
  camera: MapCamera;
  isCameraAnimated: boolean;
  colorScheme: 'light' | 'dark';
  tileSource: TileSource;
  /** Shown where no tile is drawn. */
  backgroundColor: string;
  /** Called when a gesture moves the map, but not when `camera` does. */
  onPan: () => void;
  /** Called when the map comes to rest, whatever moved it. */
  onCameraIdle: (camera: MapCamera) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** Size of `children` in points. */
  width: number;
  height: number;
  /** The point of `children` that lies on `coordinate`; default `center`. */
  anchor?: 'center' | 'top' | 'bottom';
  /** Degrees clockwise from north. */
  heading?: number;
  /** Glides to a new `coordinate` and `heading` instead of jumping. */
  isAnimated?: boolean;
  /** Must change whenever `children` looks different; phones cache a bitmap. */
  appearanceKey: string;
  zIndex: number;
  testID?: string;
  children: ReactNode;
}

export interface MapPolylineProps {
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDotted?: boolean;
  zIndex: number;
  testID?: string;
}

export interface MapPolygonProps {
  outline: Coordinate[];
  holes: Coordinate[][];
  fillColor: string;
  testID?: string;
}

export interface MapAdapter {
  /** Zoom levels for which bundled tiles exist; the view clamps to them. */
  minZoom: number;
  maxZoom: number;
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Polygon: ComponentType<MapPolygonProps>;
}
