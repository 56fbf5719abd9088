// The start of a trip on the map, when it is not the rider's own position.

import Svg, { Circle } from 'react-native-svg';

import type { Coordinate } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { mapLayers } from '../map/mapLayers';

const SIZE = 16;

type OriginMarkerProps = {
  coordinate: Coordinate;
};

export function OriginMarker({ coordinate }: OriginMarkerProps) {
  const { map } = usePlatform();
  const { colors, colorScheme } = useTheme();
  return (
    <map.Marker
      coordinate={coordinate}
      width={SIZE}
      height={SIZE}
      appearanceKey={colorScheme}
      zIndex={mapLayers.nearbyStop}
      testID="origin-marker"
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 16 16">
        <Circle cx={8} cy={8} r={8} fill={colors.mapOutline} />
        <Circle cx={8} cy={8} r={5.5} fill={colors.button} />
      </Svg>
    </map.Marker>
  );
}
