// The base map with the service area and, when zoomed in, its stops.

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTileSource } from '../../hooks/useTileSource';
import type { MapCamera } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { AreaOverlay } from './AreaOverlay';
import { NearbyStops } from './NearbyStops';

type AreaMapProps = {
  camera: MapCamera;
  isCameraAnimated: boolean;
  hasStops?: boolean;
  onPan: () => void;
  onCameraIdle?: (camera: MapCamera) => void;
  children?: ReactNode;
};

export function AreaMap({
  camera,
  isCameraAnimated,
  hasStops = false,
  onPan,
  onCameraIdle,
  children,
}: AreaMapProps) {
  const { map } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const tileSource = useTileSource();
  const [idleCamera, setIdleCamera] = useState(camera);

  function handleCameraIdle(nextCamera: MapCamera) {
    setIdleCamera(nextCamera);
    onCameraIdle?.(nextCamera);
  }

  // Everything on the map is also told in text, so screen readers skip it.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <map.View
        camera={camera}
        isCameraAnimated={isCameraAnimated}
        colorScheme={colorScheme}
        tileSource={tileSource}
        backgroundColor={colors.mapLand}
        onPan={onPan}
        onCameraIdle={handleCameraIdle}
        style={StyleSheet.absoluteFill}
      >
        <AreaOverlay />
        {hasStops && <NearbyStops camera={idleCamera} />}
        {children}
      </map.View>
    </View>
  );
}
