// Fades the map into the land colour where its data ends, so that a zoomed-out
// map has no hard edge.
import { projectBounds, type Bounds, type Box } from './mercator';

/** The part of the gap between map edge and area that the fade takes up. */
const FADE_FRACTION = 0.55;

/** The map is fully visible inside `inner` and invisible outside `outer`. */
export interface EdgeFade {
  inner: Box;
  outer: Box;
}

export function createEdgeFade(
  mapBounds: Bounds,
  areaBounds: Bounds,
  zoom: number
): EdgeFade {
  const outer = projectBounds(mapBounds, zoom);
  const area = projectBounds(areaBounds, zoom);
  const findInnerEdge = (side: keyof Box) =>
    outer[side] + (area[side] - outer[side]) * FADE_FRACTION;
  return {
    outer,
    inner: {
      left: findInnerEdge('left'),
      top: findInnerEdge('top'),
      right: findInnerEdge('right'),
      bottom: findInnerEdge('bottom'),
    },
  };
}

/** Returns the sides whose fade reaches into `box`. */
export function listFadedSides({ inner }: EdgeFade, box: Box): (keyof Box)[] {
  return [
    ...(['left', 'top'] as const).filter(side => box[side] < inner[side]),
    ...(['right', 'bottom'] as const).filter(side => box[side] > inner[side]),
  ];
}
