// A marker on Leaflet whose content is a React Native view.

import * as Leaflet from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import type { Coordinate, MapMarkerProps } from '../../../src/platform/map';
import { useLeafletMap } from './leafletContext';

/** The duration that the phone's markers use. */
const GLIDE_DURATION_MS = 4000;
const TURN_DURATION_MS = 800;
const ANCHOR_FRACTIONS = { top: 0, center: 0.5, bottom: 1 };
/** Exceeds any pixel row, which Leaflet adds to a marker's z-index. */
const Z_INDEX_STEP = 10_000;

/** @returns A function that stops the movement. */
function glideMarker(marker: Leaflet.Marker, end: Coordinate): () => void {
  const start = marker.getLatLng();
  const startTime = performance.now();
  let frameId = 0;
  const moveMarker = () => {
    const elapsedMs = performance.now() - startTime;
    const fraction = Math.min(elapsedMs / GLIDE_DURATION_MS, 1);
    marker.setLatLng({
      lat: start.lat + (end.lat - start.lat) * fraction,
      lng: start.lng + (end.lng - start.lng) * fraction,
    });
    if (fraction < 1 && !start.equals(end)) {
      frameId = requestAnimationFrame(moveMarker);
    }
  };
  moveMarker();
  return () => cancelAnimationFrame(frameId);
}

/** Follows `heading` the short way round, so that 350 to 10 gives 370. */
function useContinuousRotation(heading: number): number {
  const [rotation, setRotation] = useState(heading);
  const turn = ((((heading - rotation) % 360) + 540) % 360) - 180;
  if (Math.abs(turn) > 0.5) {
    setRotation(rotation + turn);
  }
  return rotation;
}

export function LeafletMarker({
  coordinate: { lat, lng },
  width,
  height,
  anchor = 'center',
  heading = 0,
  isAnimated = false,
  zIndex,
  testID,
  children,
}: MapMarkerProps) {
  const map = useLeafletMap();
  const rotation = useContinuousRotation(heading);
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    Leaflet.marker([lat, lng], {
      icon: Leaflet.divIcon({
        html: container,
        className: '',
        iconSize: [0, 0],
      }),
      interactive: false,
      keyboard: false,
    })
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, zIndex]);

  useEffect(() => {
    if (isAnimated) {
      return glideMarker(marker, { lat, lng });
    }
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng, isAnimated]);

  return createPortal(
    <div
      data-testid={testID}
      data-coordinate={`${lat},${lng}`}
      style={{
        position: 'absolute',
        left: -width / 2,
        top: -height * ANCHOR_FRACTIONS[anchor],
        rotate: `${rotation}deg`,
        transition: isAnimated ? `rotate ${TURN_DURATION_MS}ms` : undefined,
      }}
    >
      <View style={{ width, height }}>{children}</View>
    </div>,
    container
  );
}
