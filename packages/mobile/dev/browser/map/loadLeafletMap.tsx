// The map adapter for browsers, clamped to the zoom levels that have tiles.

import type { MapAdapter, MapViewProps } from '../../../src/platform/map';
import { LeafletMarker } from './LeafletMarker';
import { LeafletPolygon, LeafletPolyline } from './leafletPaths';
import { LeafletView } from './LeafletView';
import { fetchZoomRange } from './tiles';

export async function loadLeafletMap(): Promise<MapAdapter> {
  const zoomRange = await fetchZoomRange();
  return {
    ...zoomRange,
    View: (props: MapViewProps) => <LeafletView {...props} {...zoomRange} />,
    Marker: LeafletMarker,
    Polyline: LeafletPolyline,
    Polygon: LeafletPolygon,
  };
}
