// A virtual stop on the map.

import Svg, { Circle } from 'react-native-svg';

import type { Coordinate } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { mapLayers } from './mapLayers';

type StopMarkerProps = {
  coordinate: Coordinate;
  /** Smaller, for stops that are not part of the rider's trip. */
  isMinor?: boolean;
};

export function StopMarker({ coordinate, isMinor = false }: StopMarkerProps) {
  const { map } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const size = isMinor ? 12 : 24;

  return (
    <map.Marker
      coordinate={coordinate}
      width={size}
      height={size}
      appearanceKey={colorScheme}
      zIndex={isMinor ? mapLayers.nearbyStop : mapLayers.stop}
      testID={isMinor ? 'nearby-stop-marker' : 'stop-marker'}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={colors.mapOutline} />
        <Circle
          cx={12}
          cy={12}
          r={7.5}
          fill="none"
          stroke={colors.button}
          strokeWidth={5}
        />
      </Svg>
    </map.Marker>
  );
}
