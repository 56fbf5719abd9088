// Gallery states of the active ride, from the walk to the stop to its end.

import { decodePolyline } from '../../../src/helpers/geometry';
import type { Coordinate } from '../../../src/platform/map';
import type { Ride, WalkingRoute } from '../../../src/services/types';
import {
  createApproachingRide,
  createArrivedRide,
  createBookedRide,
  createCancelledRide,
  createCompletedRide,
  createDelayedRide,
  createNoShowRide,
  createOnBoardRide,
  createRating,
  createVehicle,
  DEMO_TRIP,
  FARE_CENTS,
  getTimeIn,
  RIDE_ID,
} from '../../fixtures';
import { getPointAlongPath } from '../../stand-ins/pathGeometry';
import type { Scenario } from '../../stand-ins/prepareScenario';
import type { GalleryState, Interaction } from '../types';

const RIDE_ROUTES: Scenario['routes'] = [
  { name: 'Tabs' },
  { name: 'ActiveRide', params: { rideId: RIDE_ID } },
];

function getPointOnWalk(route: WalkingRoute, fraction: number): Coordinate {
  const path = decodePolyline(route.polyline);
  return getPointAlongPath(path, route.distanceM * fraction);
}

const WALK_START = getPointOnWalk(DEMO_TRIP.walkToStop, 0.1);
const NEAR_STOP = getPointOnWalk(DEMO_TRIP.walkToStop, 0.85);
const FINAL_WALK_START = getPointOnWalk(DEMO_TRIP.walkFromStop, 0.15);

function buildScenario(ride: Ride, position = NEAR_STOP): Scenario {
  return {
    ride,
    routes: RIDE_ROUTES,
    arrange: ({ platform }) => platform.geolocation.setPosition(position),
  };
}

function pressCancel({ t, pressButton, waitForText }: Interaction) {
  return pressButton(t('ride.cancel.action')).then(() =>
    waitForText(t('ride.cancel.keep'))
  );
}

const rideWithOldPosition = createApproachingRide({
  vehicle: createVehicle({ updatedAt: getTimeIn(-0.8) }),
});

const pickupStates: GalleryState[] = [
  {
    id: 'ride-walk',
    title: 'Walk to stop',
    isMain: true,
    ...buildScenario(createBookedRide(), WALK_START),
  },
  {
    id: 'ride-walk-all-steps',
    title: 'All steps',
    ...buildScenario(createBookedRide(), WALK_START),
    interact: ({ t, pressButton }) => pressButton(t('ride.walk.allSteps')),
  },
  {
    id: 'ride-walk-no-location',
    title: 'Location refused: no blue dot',
    ...buildScenario(createBookedRide()),
    locationPermission: 'denied',
  },
  {
    id: 'ride-walk-at-stop',
    title: 'At the stop',
    ...buildScenario(createBookedRide(), DEMO_TRIP.pickupStop),
  },
  {
    id: 'ride-approaching',
    title: 'Vehicle approaching',
    isMain: true,
    ...buildScenario(createApproachingRide()),
  },
  {
    id: 'ride-position-delayed',
    title: 'Position delayed',
    ...buildScenario(rideWithOldPosition),
  },
  {
    id: 'ride-offline',
    title: 'Offline, position delayed',
    isMain: true,
    ...buildScenario(rideWithOldPosition),
    isOffline: true,
  },
  {
    id: 'ride-arrived',
    title: 'Vehicle arrived',
    isMain: true,
    ...buildScenario(createArrivedRide()),
  },
];

const journeyStates: GalleryState[] = [
  {
    id: 'ride-on-board',
    title: 'On board',
    isMain: true,
    ...buildScenario(createOnBoardRide()),
  },
  {
    id: 'ride-pooling-note',
    title: 'Pooling note',
    ...buildScenario(
      createOnBoardRide({ poolingDelayMinutes: 3, dropoffEta: getTimeIn(10) })
    ),
  },
  {
    id: 'ride-pooling-banner',
    title: 'Pooling banner',
    isMain: true,
    ...buildScenario(createDelayedRide()),
    async interact({ platform }) {
      const ride = createDelayedRide();
      ride.events.forEach(event =>
        platform.pushGateway.sendMessage({ ride, event })
      );
    },
  },
  {
    id: 'ride-dropped-off',
    title: 'Dropped off',
    isMain: true,
    ...buildScenario(createCompletedRide(), FINAL_WALK_START),
  },
  {
    id: 'ride-dropped-off-rated',
    title: 'Dropped off and rated',
    ...buildScenario(
      createCompletedRide({ rating: createRating(), canRate: false }),
      FINAL_WALK_START
    ),
  },
];

const cancellationStates: GalleryState[] = [
  {
    id: 'ride-cancel-free',
    title: 'Cancel, free',
    ...buildScenario(createBookedRide(), WALK_START),
    interact: pressCancel,
  },
  {
    id: 'ride-cancel-fee',
    title: 'Cancel, with fee',
    isMain: true,
    ...buildScenario(createApproachingRide()),
    interact: pressCancel,
  },
  {
    id: 'ride-cancel-fee-changed',
    title: 'Cancel, the fee has changed',
    ...buildScenario(createApproachingRide({ cancellationFeeCents: 0 })),
    async interact(interaction) {
      const { t, backend, pressButton, waitForText } = interaction;
      backend.failRoute('POST /rides/{id}/cancel', 409, {
        code: 'cancellation_fee_changed',
        feeCents: FARE_CENTS,
      });
      await pressCancel(interaction);
      await pressButton(t('ride.cancel.confirmFree'));
      await waitForText(t('ride.cancel.feeChangedTitle'));
    },
  },
  {
    id: 'ride-cancelled-by-rider',
    title: 'Cancelled by the rider',
    isMain: true,
    ...buildScenario(createCancelledRide()),
  },
  {
    id: 'ride-cancelled-with-fee',
    title: 'Cancelled by the rider, with fee',
    ...buildScenario(createCancelledRide({ chargedCents: FARE_CENTS })),
  },
  {
    id: 'ride-cancelled-by-operator',
    title: 'Cancelled by the operator',
    ...buildScenario(createCancelledRide({ cancelReason: 'operator' })),
  },
  {
    id: 'ride-no-show',
    title: 'No-show',
    ...buildScenario(createNoShowRide()),
  },
];

const loadingStates: GalleryState[] = [
  {
    id: 'ride-loading',
    title: 'Loading',
    routes: RIDE_ROUTES,
    arrange: ({ backend }) => backend.hangRoute('GET /rides/{id}'),
  },
  {
    id: 'ride-load-failed',
    title: 'Offline without a cached ride',
    routes: RIDE_ROUTES,
    isOffline: true,
    interact: ({ t, waitForText }) => waitForText(t('common.retry')),
  },
];

export const states = [
  ...pickupStates,
  ...journeyStates,
  ...cancellationStates,
  ...loadingStates,
];
