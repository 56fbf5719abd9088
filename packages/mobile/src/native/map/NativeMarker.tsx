// A marker that shows React Native views.

import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import type { MapMarkerProps } from '../../platform/map';
import { toLatLng } from './mapGeometry';
import { useGlide, useTurn } from './markerMotion';

/** As a share of the height, from the top. */
const ANCHOR_POSITIONS = { top: 0, center: 0.5, bottom: 1 };

export function NativeMarker({
  coordinate,
  width,
  height,
  anchor = 'center',
  heading = 0,
  isAnimated = false,
  appearanceKey,
  zIndex,
  testID,
  children,
}: MapMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  const restingCoordinate = useGlide(markerRef, coordinate, isAnimated);
  const rotation = useTurn(heading, isAnimated);
  const anchorY = ANCHOR_POSITIONS[anchor];
  const isIos = Platform.OS === 'ios';

  // Android shows a bitmap of the children, and renews it only when told to.
  useEffect(() => {
    markerRef.current?.redraw();
  }, [appearanceKey, width, height]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(restingCoordinate)}
      {...(isIos
        ? { centerOffset: { x: 0, y: (0.5 - anchorY) * height } }
        : { anchor: { x: 0.5, y: anchorY }, rotation })}
      tracksViewChanges={false}
      zIndex={zIndex}
      testID={testID}
    >
      {/* Both platforms take the marker's size from its first native child. */}
      <View collapsable={false} style={{ width, height }}>
        <View
          style={[
            { width, height },
            isIos && { transform: [{ rotate: `${rotation}deg` }] },
          ]}
        >
          {children}
        </View>
      </View>
    </Marker>
  );
}
