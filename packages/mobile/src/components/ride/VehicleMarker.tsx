// The shuttle seen from above. It glides and turns between positions.

import Svg, { Path, Rect } from 'react-native-svg';

import { usePlatform } from '../../platform/PlatformContext';
import type { Vehicle } from '../../services/types';
import { useTheme, vehicleColors } from '../../theme';
import { mapLayers } from '../map/mapLayers';

/** Square, so that the drawing stays inside it at any heading. */
const SIZE = 52;

type VehicleMarkerProps = {
  vehicle: Vehicle;
  isDelayed: boolean;
  isAnimated: boolean;
};

export function VehicleMarker({
  vehicle,
  isDelayed,
  isAnimated,
}: VehicleMarkerProps) {
  const { map } = usePlatform();
  const { colors } = useTheme();
  return (
    <map.Marker
      coordinate={vehicle}
      heading={vehicle.heading}
      width={SIZE}
      height={SIZE}
      isAnimated={isAnimated}
      appearanceKey={isDelayed ? 'delayed' : 'live'}
      zIndex={mapLayers.vehicle}
      testID="vehicle-marker"
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 52 52">
        <Rect
          x={12.5}
          y={3.5}
          width={27}
          height={45}
          rx={11}
          fill={vehicleColors.shadow}
        />
        <Rect
          x={15}
          y={6}
          width={22}
          height={40}
          rx={8.5}
          fill={isDelayed ? vehicleColors.delayedBody : vehicleColors.body}
          stroke={colors.mapOutline}
          strokeWidth={2.5}
        />
        <Path
          d="M19 15q7-4.5 14 0l-1.2 5q-5.8-2-11.6 0z"
          fill={vehicleColors.window}
        />
        <Rect
          x={20}
          y={22}
          width={12}
          height={18.5}
          rx={3}
          fill={isDelayed ? vehicleColors.delayedRoof : vehicleColors.roof}
        />
      </Svg>
    </map.Marker>
  );
}
