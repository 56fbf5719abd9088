// A camera that keeps coordinates in view until the rider pans the map.

import { useMemo, useState } from 'react';

import { fitCamera, type Padding, type Size } from '../helpers/camera';
import type { Coordinate, MapCamera } from '../platform/map';
import { usePlatform } from '../platform/PlatformContext';

export interface MapFocus {
  /** A new key resumes following after a pan. */
  key: string;
  coordinates: Coordinate[];
  maxZoom?: number;
}

export function useFollowingCamera(
  focus: MapFocus,
  size: Size,
  padding: Padding
) {
  const { map } = usePlatform();
  const [pan, setPan] = useState<{
    focusKey: string;
    camera: MapCamera;
  } | null>(null);
  const heldCamera = pan?.focusKey === focus.key ? pan.camera : null;

  const { center, zoom } = fitCamera(focus.coordinates, {
    size,
    padding,
    minZoom: map.minZoom,
    maxZoom: Math.min(focus.maxZoom ?? map.maxZoom, map.maxZoom),
  });
  const { lat, lng } = center;
  // The map moves on every new object, so one is made only when it should.
  const camera = useMemo(
    () => heldCamera ?? { center: { lat, lng }, zoom },
    [heldCamera, lat, lng, zoom]
  );

  return {
    camera,
    isFollowing: heldCamera === null,
    stopFollowing: () => setPan({ focusKey: focus.key, camera }),
    resumeFollowing: () => setPan(null),
  };
}
