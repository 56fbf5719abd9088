// Gallery states of Trips and Trip detail.

import type { Ride } from '../../../src/services/types';
import {
  createBookedRide,
  createCancelledRide,
  createCompletedRide,
  createNoShowRide,
  createPastRides,
  createPayment,
  createRating,
  RIDE_ID,
} from '../../fixtures';
import type { GalleryState } from '../types';

const routes: GalleryState['routes'] = [
  { name: 'Tabs', params: { screen: 'Trips' } },
];
const detailRoutes: GalleryState['routes'] = [
  ...routes,
  { name: 'TripDetail', params: { rideId: RIDE_ID } },
];

function createDetailState(
  id: string,
  title: string,
  ride: Ride
): GalleryState {
  return {
    id: `trip-detail-${id}`,
    title,
    routes: detailRoutes,
    arrange: ({ backend }) => backend.updateRide(ride),
  };
}

export const states: GalleryState[] = [
  {
    id: 'trips-list',
    title: 'Upcoming and past rides',
    isMain: true,
    routes,
    arrange({ backend }) {
      backend.data.rides = [createBookedRide(), ...createPastRides()];
    },
  },
  { id: 'trips-empty', title: 'No rides yet', isMain: true, routes },
  { id: 'trips-guest', title: 'Guest', session: 'guest', routes },
  {
    id: 'trips-loading',
    title: 'Loading',
    routes,
    arrange: ({ backend }) => backend.hangRoute('GET /rides'),
  },
  {
    id: 'trips-next-page',
    title: 'Loading the next page',
    routes,
    arrange: ({ backend }) =>
      backend.setHandler('GET /rides', ({ query }) =>
        query.cursor
          ? new Promise(() => undefined)
          : { rides: createPastRides(), nextCursor: 'next' }
      ),
    interact: ({ t, waitForText }) => waitForText(t('trips.status.cancelled')),
  },
  {
    id: 'trips-error',
    title: 'Failed to load',
    routes,
    arrange: ({ backend }) =>
      backend.failRoute('GET /rides', 500, { code: 'internal_error' }),
    interact: ({ t, waitForText }) => waitForText(t('common.retry')),
  },
  {
    id: 'trips-offline',
    title: 'Offline, nothing stored',
    isOffline: true,
    routes,
  },
  {
    ...createDetailState(
      'rated',
      'Completed and rated',
      createCompletedRide({ rating: createRating(), canRate: false })
    ),
    isMain: true,
  },
  createDetailState(
    'unrated',
    'Completed, not rated yet',
    createCompletedRide()
  ),
  createDetailState('upcoming', 'Booked', createBookedRide()),
  createDetailState('cancelled', 'Cancelled for free', createCancelledRide()),
  createDetailState(
    'cancelled-with-fee',
    'Cancelled with a fee',
    createCancelledRide({
      chargedCents: 350,
      payment: createPayment({ status: 'captured' }),
    })
  ),
  createDetailState(
    'cancelled-by-operator',
    'Cancelled by the operator',
    createCancelledRide({ cancelReason: 'operator' })
  ),
  createDetailState('no-show', 'No-show', createNoShowRide()),
  createDetailState(
    'refunded',
    'Refunded',
    createCompletedRide({
      chargedCents: 0,
      canRate: false,
      payment: createPayment({ status: 'refunded' }),
    })
  ),
  {
    id: 'trip-detail-rating-queued',
    title: 'Rating queued while offline',
    isOffline: true,
    routes: detailRoutes,
    arrange({ backend, context }) {
      backend.updateRide(createCompletedRide());
      context.stores.ratingQueue
        .getState()
        .addRating({ rideId: RIDE_ID, rating: { stars: 4 } });
    },
  },
  {
    id: 'trip-detail-loading',
    title: 'Loading',
    routes: detailRoutes,
    arrange: ({ backend }) => backend.hangRoute('GET /rides/{id}'),
  },
  { id: 'trip-detail-error', title: 'Failed to load', routes: detailRoutes },
];
