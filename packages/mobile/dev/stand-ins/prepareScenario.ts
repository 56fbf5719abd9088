// Builds an app context on the stand-ins, for a test or a gallery state.

import {
  type AppContext,
  createAppContext,
} from '../../src/app/createAppContext';
import { startSession } from '../../src/app/session';
import type { RootStackParamList } from '../../src/navigation/types';
import type { MapAdapter } from '../../src/platform/map';
import type { PermissionStatus } from '../../src/platform/types';
import { queryKeys } from '../../src/services/queryKeys';
import { cacheRide } from '../../src/services/rideCache';
import type { Language, Ride } from '../../src/services/types';
import type { SessionState } from '../../src/stores/sessionStore';
import { SESSION_TOKEN, STOPS } from '../fixtures';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';
import { FakeBackend } from './FakeBackend';

export interface ScenarioParts {
  backend: FakeBackend;
  platform: FakePlatform;
  context: AppContext;
}

type StackRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export interface Scenario {
  /** Default `signedIn`, as `backend.data.user`. */
  session?: SessionState['status'];
  /** What the app knows of the permission; default `granted`. */
  locationPermission?: PermissionStatus;
  /** A ride that the backend has, and that the app has cached and follows. */
  ride?: Ride;
  /** Starts without a connection, with `backend.data` in the app's cache. */
  isOffline?: boolean;
  /** The stack of screens, bottom first; default: the app's own start. */
  routes?: StackRoute[];
  /** Runs before the first render. */
  arrange?: (parts: ScenarioParts) => void | Promise<void>;
}

export interface ScenarioEnvironment {
  language: Language;
  map: MapAdapter;
}

/** Takes both the backend and the phone's connectivity hint on or offline. */
export function setOffline(parts: ScenarioParts, isOffline: boolean): void {
  parts.backend.setOffline(isOffline);
  parts.platform.network.setConnected(!isOffline);
}

function fillCache({ backend: { data }, context }: ScenarioParts): void {
  const { queryClient, stores } = context;
  queryClient.setQueryData(queryKeys.area, data.area);
  queryClient.setQueryData(queryKeys.stops, STOPS);
  if (stores.session.getState().status === 'signedIn') {
    queryClient.setQueryData(queryKeys.savedPlaces, data.savedPlaces);
    queryClient.setQueryData(queryKeys.paymentMethods, data.paymentMethods);
    data.rides.forEach(ride => cacheRide(queryClient, ride));
  }
}

export async function prepareScenario(
  scenario: Scenario,
  { language, map }: ScenarioEnvironment
): Promise<ScenarioParts> {
  const { session = 'signedIn', locationPermission = 'granted' } = scenario;

  const backend = new FakeBackend();
  backend.data.user.language = language;
  const platform = { ...createFakePlatform(backend), map };
  platform.device.preferredLanguages = [language];
  const context = createAppContext(platform);
  const parts = { backend, platform, context };

  context.stores.location.setState({ permission: locationPermission });
  if (locationPermission === 'denied') {
    platform.geolocation.setPermission('denied');
  }
  if (scenario.ride) {
    backend.updateRide(scenario.ride);
    cacheRide(context.queryClient, scenario.ride);
    context.stores.currentRide.setState({ rideId: scenario.ride.id });
  }

  await scenario.arrange?.(parts);

  context.stores.connection
    .getState()
    .reportServerTime(backend.getServerTime());
  if (session === 'signedIn') {
    await startSession(context, {
      token: SESSION_TOKEN,
      user: backend.data.user,
    });
  } else {
    context.stores.session.setState({ status: session });
  }
  if (scenario.isOffline) {
    fillCache(parts);
    setOffline(parts, true);
  }
  return parts;
}
