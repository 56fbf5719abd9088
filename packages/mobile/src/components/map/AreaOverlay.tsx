// Outlines the service area and dims everything outside it.

import { memo, useMemo } from 'react';

import { toCoordinate } from '../../helpers/geometry';
import { useArea } from '../../hooks/useArea';
import type { Coordinate } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import type { ServiceArea } from '../../services/types';
import { useTheme } from '../../theme';
import { mapLayers } from './mapLayers';

/** Reaches far past anything that the camera can show. */
const MASK_MARGIN_DEGREES = 3;

export const AreaOverlay = memo(function AreaOverlay() {
  const { map } = usePlatform();
  const { colors } = useTheme();
  const { polygon } = useArea();
  const { surroundings, outerRings, holeRings } = useMemo(
    () => splitRings(polygon),
    [polygon]
  );

  return (
    <>
      <map.Polygon
        testID="service-area"
        outline={surroundings}
        holes={outerRings}
        fillColor={colors.mapMask}
      />
      {holeRings.map((ring, index) => (
        <map.Polygon
          key={index}
          outline={ring}
          holes={[]}
          fillColor={colors.mapMask}
        />
      ))}
      {[...outerRings, ...holeRings].map((ring, index) => (
        <map.Polyline
          key={index}
          coordinates={ring}
          color={colors.accent}
          width={1.5}
          zIndex={mapLayers.areaOutline}
        />
      ))}
    </>
  );
});

function splitRings(multiPolygon: ServiceArea['polygon']) {
  const polygons = multiPolygon.coordinates.map(rings =>
    rings.map(ring => ring.map(toCoordinate))
  );
  const outerRings = polygons.flatMap(rings => rings.slice(0, 1));
  const holeRings = polygons.flatMap(rings => rings.slice(1));
  return {
    surroundings: outerRings.flat().slice(0, 1).flatMap(buildSquare),
    outerRings,
    holeRings,
  };
}

function buildSquare({ lat, lng }: Coordinate): Coordinate[] {
  const margin = MASK_MARGIN_DEGREES;
  return [
    { lat: lat - margin, lng: lng - margin },
    { lat: lat - margin, lng: lng + margin },
    { lat: lat + margin, lng: lng + margin },
    { lat: lat + margin, lng: lng - margin },
  ];
}
