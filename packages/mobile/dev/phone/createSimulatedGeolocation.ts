// A location for debug phone builds: the stop nearest to the area's centre.

import createClient from 'openapi-fetch';

import { getDistanceM } from '../../src/helpers/geometry';
import {
  getTilesCenter,
  type TileManifest,
} from '../../src/native/buildConfig';
import { listStops } from '../../src/services/area';
import type { paths } from '../../src/services/schema';
import { FakeGeolocation } from '../stand-ins/FakeGeolocation';

const RETRY_DELAY_MS = 2000;

/** Has no fix until the server has answered. */
export function createSimulatedGeolocation(
  apiUrl: string,
  tiles: TileManifest
) {
  const geolocation = new FakeGeolocation(null);
  const api = createClient<paths>({ baseUrl: apiUrl });
  const center = getTilesCenter(tiles);

  async function moveToCentralStop() {
    const [stop] = (await listStops(api)).sort(
      (first, second) =>
        getDistanceM(center, first) - getDistanceM(center, second)
    );
    geolocation.setPosition(stop ? { lat: stop.lat, lng: stop.lng } : null);
  }

  function retryUntilMoved() {
    moveToCentralStop().catch(() =>
      setTimeout(retryUntilMoved, RETRY_DELAY_MS)
    );
  }

  retryUntilMoved();
  return geolocation;
}
