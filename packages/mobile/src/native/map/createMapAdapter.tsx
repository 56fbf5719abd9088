// The app's map interface on react-native-maps.

import type { MapAdapter } from '../../platform/map';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';
import { NativePolygon, NativePolyline } from './nativeShapes';
import type { TileConfig } from './TileLayer';

export function createMapAdapter(config: TileConfig): MapAdapter {
  return {
    minZoom: config.tiles.minZoom,
    maxZoom: config.tiles.maxZoom,
    View: props => <NativeMapView {...props} config={config} />,
    Marker: NativeMarker,
    Polyline: NativePolyline,
    Polygon: NativePolygon,
  };
}
