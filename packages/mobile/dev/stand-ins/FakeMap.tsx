// Stand-in for the map library. It draws nothing: each part is a View that
// keeps its props, so that a test can read them and fire `pan` or `cameraIdle`.

import { View } from 'react-native';

import type {
  MapAdapter,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapViewProps,
} from '../../src/platform/map';

function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

function FakeMapOverlay(
  props: MapMarkerProps | MapPolylineProps | MapPolygonProps
) {
  return <View {...props} />;
}

export const FakeMap: MapAdapter = {
  minZoom: 12,
  maxZoom: 17,
  View: FakeMapView,
  Marker: FakeMapOverlay,
  Polyline: FakeMapOverlay,
  Polygon: FakeMapOverlay,
};
