// The virtual stops in view, once the map is zoomed in far enough.

import { useWindowDimensions } from 'react-native';

import { isInView } from '../../helpers/camera';
import { useStops } from '../../hooks/useArea';
import type { MapCamera } from '../../platform/map';
import { StopMarker } from './StopMarker';

const MIN_ZOOM = 15.5;

type NearbyStopsProps = {
  camera: MapCamera;
};

export function NearbyStops({ camera }: NearbyStopsProps) {
  const { data: stops = [] } = useStops();
  const windowSize = useWindowDimensions();

  if (camera.zoom < MIN_ZOOM) {
    return null;
  }
  return stops
    .filter(stop => isInView(stop, camera, windowSize))
    .map(stop => <StopMarker key={stop.id} coordinate={stop} isMinor />);
}
