// An encoded polyline on the map: walks are dotted and rides solid.

import { useMemo } from 'react';

import { decodePolyline } from '../../helpers/geometry';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import { mapLayers } from './mapLayers';

const LINE_STYLES = {
  walk: { color: 'mapWalk', width: 4.5, zIndex: mapLayers.walk },
  ride: { color: 'accent', width: 4.5, zIndex: mapLayers.route },
  fadedRide: {
    color: 'mapFadedRoute',
    width: 4.5,
    zIndex: mapLayers.pastRoute,
  },
} as const;

type RouteLineProps = {
  polyline: string;
  kind: keyof typeof LINE_STYLES;
};

export function RouteLine({ polyline, kind }: RouteLineProps) {
  const { map } = usePlatform();
  const { colors } = useTheme();
  const coordinates = useMemo(() => decodePolyline(polyline), [polyline]);
  const { color, width, zIndex } = LINE_STYLES[kind];

  if (coordinates.length < 2) {
    return null;
  }
  return (
    <map.Polyline
      coordinates={coordinates}
      color={colors[color]}
      width={width}
      isDotted={kind === 'walk'}
      zIndex={zIndex}
      testID={`${kind}-route`}
    />
  );
}
