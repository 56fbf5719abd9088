// The map view: MapKit on iOS and Google Maps on Android, under our own tiles.

import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapViewProps as LibraryProps } from 'react-native-maps';

import type { Size } from '../../helpers/camera';
import { createLayoutHandler } from '../../helpers/layout';
import type { MapCamera, MapViewProps } from '../../platform/map';
import { toCamera, toGoogleCamera, toRegion } from './mapGeometry';
import { TileLayer, type TileConfig } from './TileLayer';

const CAMERA_ANIMATION_MS = 500;

type NativeMapViewProps = MapViewProps & { config: TileConfig };

/** Mounts the map once its size, and thus MapKit's first region, is known. */
export function NativeMapView({ style, ...props }: NativeMapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      onLayout={createLayoutHandler(setSize)}
      style={[style, { backgroundColor: props.backgroundColor }]}
    >
      {size && <SizedMap {...props} {...size} />}
    </View>
  );
}

function SizedMap({
  config,
  width,
  height,
  camera,
  isCameraAnimated,
  colorScheme,
  tileSource,
  backgroundColor,
  onPan,
  onCameraIdle,
  children,
}: Omit<NativeMapViewProps, 'style'> & Size) {
  const mapRef = useRef<MapView>(null);
  const isPanning = useRef(false);
  const hasPlacedCamera = useRef(false);
  const [initialCamera] = useState(camera);
  const [isReady, setIsReady] = useState(false);
  const { minZoom, maxZoom } = config.tiles;

  function clampZoom({ center, zoom }: MapCamera): MapCamera {
    return { center, zoom: Math.min(Math.max(zoom, minZoom), maxZoom) };
  }

  const moveCamera = useEffectEvent((nextCamera: MapCamera) => {
    const map = mapRef.current;
    const target = clampZoom(nextCamera);
    const duration =
      isCameraAnimated && hasPlacedCamera.current ? CAMERA_ANIMATION_MS : 0;
    hasPlacedCamera.current = true;
    isPanning.current = false;

    if (Platform.OS === 'ios') {
      map?.animateToRegion(toRegion(target, width), duration);
    } else if (duration > 0) {
      map?.animateCamera(toGoogleCamera(target), { duration });
    } else {
      map?.setCamera(toGoogleCamera(target));
    }
  });

  // Android drops camera commands until the map is ready.
  useEffect(() => {
    if (isReady) {
      moveCamera(camera);
    }
  }, [camera, isReady]);

  function handlePan() {
    if (!isPanning.current) {
      isPanning.current = true;
      onPan();
    }
  }

  // The event's region is not used: MapKit shifts it by the safe area.
  function handleRegionChangeComplete() {
    isPanning.current = false;
    const map = mapRef.current;
    if (map) {
      Promise.all([
        map.coordinateForPoint({ x: width / 2, y: height / 2 }),
        map.coordinateForPoint({ x: 0, y: height / 2 }),
      ]).then(
        ([center, leftEdge]) => onCameraIdle(toCamera(center, leftEdge, width)),
        // Rejects only if the view has been unmounted in the meantime.
        () => undefined
      );
    }
  }

  const platformProps: LibraryProps =
    Platform.OS === 'ios'
      ? {
          initialRegion: toRegion(clampZoom(initialCamera), width),
          // On iOS these two count 512-point tiles, which is one level less.
          minZoomLevel: minZoom - 1,
          maxZoomLevel: maxZoom - 1,
          userInterfaceStyle: colorScheme,
          // iOS never sets `isGesture`.
          onPanDrag: handlePan,
          onDoublePress: handlePan,
        }
      : {
          initialCamera: toGoogleCamera(clampZoom(initialCamera)),
          minZoomLevel: minZoom,
          maxZoomLevel: maxZoom,
          mapType: 'none',
          moveOnMarkerPress: false,
          toolbarEnabled: false,
          onRegionChangeStart: (_, { isGesture }) => isGesture && handlePan(),
        };

  return (
    <MapView
      ref={mapRef}
      {...platformProps}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChangeComplete}
      style={StyleSheet.absoluteFill}
    >
      {/* iOS stacks overlays in mount order, so new tiles remount them all. */}
      <Fragment key={`${tileSource}-${colorScheme}`}>
        <TileLayer
          config={config}
          tileSource={tileSource}
          colorScheme={colorScheme}
          backgroundColor={backgroundColor}
        />
        {children}
      </Fragment>
    </MapView>
  );
}
