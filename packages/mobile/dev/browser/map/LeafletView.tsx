// The map view on Leaflet: tiles, camera and gestures.

import * as Leaflet from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../../src/platform/map';
import { LeafletContext } from './leafletContext';
import { createTileLayer, type ZoomRange } from './tiles';

const CAMERA_ANIMATION_SECONDS = 0.4;

export function LeafletView({
  minZoom,
  maxZoom,
  camera,
  isCameraAnimated,
  colorScheme,
  backgroundColor,
  onPan,
  onCameraIdle,
  style,
  children,
}: MapViewProps & ZoomRange) {
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [initialCamera] = useState(camera);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const leafletMap = Leaflet.map(container, {
        ...initialCamera,
        minZoom,
        maxZoom,
        zoomSnap: 0,
        keyboard: false,
        trackResize: false,
        zoomControl: false,
        fadeAnimation: false,
        attributionControl: false,
      });
      // A screen that is covered by another one has no size.
      const observer = new ResizeObserver(() => {
        if (container.clientWidth > 0) {
          leafletMap.invalidateSize();
        }
      });
      observer.observe(container);
      setMap(leafletMap);
      return () => {
        observer.disconnect();
        leafletMap.remove();
      };
    },
    [initialCamera, minZoom, maxZoom]
  );

  const handleGesture = useEffectEvent(() => onPan());
  const handleMoveEnd = useEffectEvent((leafletMap: Leaflet.Map) => {
    const { lat, lng } = leafletMap.getCenter();
    onCameraIdle({ center: { lat, lng }, zoom: leafletMap.getZoom() });
  });
  useEffect(() => {
    if (!map) {
      return;
    }
    const handlers = {
      dragstart: () => handleGesture(),
      dblclick: () => handleGesture(),
      moveend: () => handleMoveEnd(map),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  const moveCamera = useEffectEvent((leafletMap: Leaflet.Map) => {
    const zoom = Math.min(Math.max(camera.zoom, minZoom), maxZoom);
    if (isCameraAnimated && leafletMap.getSize().x > 0) {
      leafletMap.flyTo(camera.center, zoom, {
        duration: CAMERA_ANIMATION_SECONDS,
      });
    } else {
      leafletMap.setView(camera.center, zoom, { animate: false });
    }
  });
  useEffect(() => {
    if (map) {
      moveCamera(map);
    }
  }, [map, camera]);

  useEffect(() => {
    const tileLayer = map && createTileLayer(colorScheme).addTo(map);
    return () => void tileLayer?.remove();
  }, [map, colorScheme]);

  return (
    <View testID="map" style={[style, styles.stackingContext]}>
      <div
        ref={attachMap}
        onWheelCapture={onPan}
        style={{ position: 'absolute', inset: 0, backgroundColor }}
      />
      {map && <LeafletContext value={map}>{children}</LeafletContext>}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps Leaflet's panes, with z-indexes up to 700, below the app's views.
  stackingContext: { zIndex: 0 },
});
