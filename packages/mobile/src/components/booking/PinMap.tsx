// A map that moves under a fixed pin, which lifts while the rider pans.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isInsideArea } from '../../helpers/geometry';
import { useAppStore } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import type { Coordinate, MapCamera } from '../../platform/map';
import { createStylesHook, radius, spacing } from '../../theme';
import { BackButton } from '../BackButton';
import { IconButton } from '../IconButton';
import { Pin, PIN_SIZE } from '../illustrations/Pin';
import { AreaMap } from '../map/AreaMap';
import { MapAttribution } from '../map/MapAttribution';
import { RiderMarker } from '../map/RiderMarker';
import { OfflineBanner } from '../OfflineBanner';

export const PIN_ZOOM = 16;
const PIN_LIFT = 10;
const TARGET_SIZE = 6;

type PinMapProps = {
  initialCamera: MapCamera;
  isMoving: boolean;
  onMoveStart: () => void;
  onMoveEnd: (coordinate: Coordinate) => void;
};

export function PinMap({
  initialCamera,
  isMoving,
  onMoveStart,
  onMoveEnd,
}: PinMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const area = useArea();
  const isMotionReduced = useReducedMotion();
  const position = useAppStore('location', state => state.coordinate);
  const [camera, setCamera] = useState(initialCamera);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isMoving ? -PIN_LIFT : 0) }],
  }));

  return (
    <View style={styles.map}>
      <AreaMap
        camera={camera}
        isCameraAnimated={!isMotionReduced}
        hasStops
        onPan={onMoveStart}
        onCameraIdle={({ center }) => onMoveEnd(center)}
      >
        <RiderMarker />
      </AreaMap>
      <View style={styles.center}>
        <View style={styles.target} />
        <Animated.View style={[styles.pin, liftStyle]}>
          <Pin />
        </Animated.View>
      </View>
      <View style={[styles.header, { top: insets.top + spacing.s }]}>
        <OfflineBanner />
        <BackButton isFloating />
      </View>
      <View style={styles.controls}>
        <MapAttribution />
        {position && isInsideArea(position, area) && (
          <IconButton
            icon={LocateFixed}
            label={t('booking.home.locate')}
            isFloating
            onPress={() => setCamera({ center: position, zoom: PIN_ZOOM })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Reaches under the rounded corners of the panel below.
  map: { flex: 1, marginBottom: -radius.sheet },
  center: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    top: -TARGET_SIZE / 2,
    left: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.mapWalk,
  },
  pin: {
    position: 'absolute',
    top: -PIN_SIZE.height,
    left: -PIN_SIZE.width / 2,
  },
  header: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    left: spacing.m,
    right: spacing.l,
    bottom: radius.sheet + spacing.s,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
