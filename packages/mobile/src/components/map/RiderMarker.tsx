// The blue dot at the rider's position; absent while that is unknown.

import Svg, { Circle } from 'react-native-svg';

import { useAppStore } from '../../hooks/useAppContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { mapLayers } from './mapLayers';

const SIZE = 40;

export function RiderMarker() {
  const { map } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const coordinate = useAppStore('location', state => state.coordinate);

  if (!coordinate) {
    return null;
  }
  return (
    <map.Marker
      coordinate={coordinate}
      width={SIZE}
      height={SIZE}
      appearanceKey={colorScheme}
      zIndex={mapLayers.rider}
      testID="rider-marker"
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 40 40">
        <Circle cx={20} cy={20} r={20} fill={colors.mapHalo} />
        <Circle
          cx={20}
          cy={20}
          r={8.5}
          fill={colors.button}
          stroke={colors.mapOutline}
          strokeWidth={3}
        />
      </Svg>
    </map.Marker>
  );
}
