// Polylines and polygons on Leaflet.

import * as Leaflet from 'leaflet';
import { useEffect } from 'react';

import type {
  MapPolygonProps,
  MapPolylineProps,
} from '../../../src/platform/map';
import { useLeafletMap } from './leafletContext';

/** Leaflet orders paths by pane, so each z-index gets its own. */
function getPaneName(map: Leaflet.Map, zIndex: number): string {
  const name = `path-${zIndex}`;
  if (!map.getPane(name)) {
    map.createPane(name, map.getPane('overlayPane')).style.zIndex = `${zIndex}`;
  }
  return name;
}

/** @returns A function that removes `path`. */
function addPath(map: Leaflet.Map, path: Leaflet.Path, testID?: string) {
  path.addTo(map);
  if (testID) {
    path.getElement()?.setAttribute('data-testid', testID);
  }
  return () => void path.remove();
}

export function LeafletPolyline({
  coordinates,
  color,
  width,
  isDotted,
  zIndex,
  testID,
}: MapPolylineProps) {
  const map = useLeafletMap();
  useEffect(() => {
    const polyline = Leaflet.polyline(coordinates, {
      color,
      weight: width,
      dashArray: isDotted ? [0, width * 2] : undefined,
      pane: getPaneName(map, zIndex),
      interactive: false,
    });
    return addPath(map, polyline, testID);
  }, [map, coordinates, color, width, isDotted, zIndex, testID]);
  return null;
}

export function LeafletPolygon({
  outline,
  holes,
  fillColor,
  testID,
}: MapPolygonProps) {
  const map = useLeafletMap();
  useEffect(() => {
    const polygon = Leaflet.polygon([outline, ...holes], {
      fillColor,
      fillOpacity: 1,
      stroke: false,
      pane: getPaneName(map, -1),
      interactive: false,
    });
    return addPath(map, polygon, testID);
  }, [map, outline, holes, fillColor, testID]);
  return null;
}
