// Picks three addresses of any area, between which a trip can be booked.
import type { AreaService } from '../src/area/area.service.js';
import {
  type Coordinate,
  LocalProjection,
  measureDistanceM,
  type PlanarPoint,
} from '../src/area/geometry.js';
import { DEFAULT_MOBILITY_NEEDS } from '../src/common/mobility-needs.js';
import type { Place } from '../src/places/place.js';
import type { RoutingService } from '../src/routing/routing.service.js';

export interface SampleAddress extends Coordinate {
  address: string;
}

export type SampleAddresses = Record<'start' | 'home' | 'work', SampleAddress>;

const MIN_SEPARATION_M = 400;
const CANDIDATE_COUNT = 40;
/** Long enough to show walking guidance, and short enough for an early pickup. */
const PREFERRED_WALK_M = 140;

function getMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function chooseSampleAddresses(
  area: AreaService,
  routing: RoutingService
): SampleAddresses {
  let addresses = area
    .readFile<Place[]>('places.json')
    .filter(
      place => place.kind === 'address' && area.containsCoordinate(place)
    );
  const projection = new LocalProjection({
    lat: getMedian(addresses.map(({ lat }) => lat)),
    lng: getMedian(addresses.map(({ lng }) => lng)),
  });

  /** `offset` is in metres east and north of the town's centre. */
  function takeAddress(offset: PlanarPoint): SampleAddress {
    const target = projection.toCoordinate(offset);
    const [best] = addresses
      .map(place => ({ place, distanceM: measureDistanceM(place, target) }))
      .sort((a, b) => a.distanceM - b.distanceM)
      .slice(0, CANDIDATE_COUNT)
      .flatMap(({ place }) => {
        const [nearest] = routing.findStopCandidates(
          place,
          'to_stop',
          DEFAULT_MOBILITY_NEEDS
        );
        return nearest
          ? {
              place,
              deviationM: Math.abs(nearest.route.distanceM - PREFERRED_WALK_M),
            }
          : [];
      })
      .sort((a, b) => a.deviationM - b.deviationM);
    if (!best) {
      throw new Error(
        `The test login needs three addresses that are near a stop and ${MIN_SEPARATION_M} m apart; ${area.directory} lacks them.`
      );
    }
    const { name, lat, lng } = best.place;
    addresses = addresses.filter(
      place => measureDistanceM(place, best.place) >= MIN_SEPARATION_M
    );
    return { address: name, lat, lng };
  }

  return {
    start: takeAddress({ x: -500, y: -400 }),
    home: takeAddress({ x: -200, y: 700 }),
    work: takeAddress({ x: 700, y: 400 }),
  };
}
