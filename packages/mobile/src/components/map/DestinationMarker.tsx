// The trip's destination on the map.

import type { Coordinate } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { Pin, PIN_SIZE } from '../illustrations/Pin';
import { mapLayers } from './mapLayers';

type DestinationMarkerProps = {
  coordinate: Coordinate;
};

export function DestinationMarker({ coordinate }: DestinationMarkerProps) {
  const { map } = usePlatform();
  const { colorScheme } = useTheme();
  return (
    <map.Marker
      coordinate={coordinate}
      {...PIN_SIZE}
      anchor="bottom"
      appearanceKey={colorScheme}
      zIndex={mapLayers.pin}
      testID="destination-marker"
    >
      <Pin />
    </map.Marker>
  );
}
