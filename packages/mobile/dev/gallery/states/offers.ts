// Gallery states of Offers and of mobility needs.

import {
  createMobilityNeeds,
  createOffer,
  createOffers,
  FARE_CENTS,
  getTimeIn,
} from '../../fixtures';
import { OFFERS_ROUTES, planTrip } from '../../stand-ins/bookingScenario';
import type { ApiErrorDetails } from '../../stand-ins/FakeApiFailure';
import type { GalleryState } from '../types';

const WHEELCHAIR_NEEDS = createMobilityNeeds({
  requiresWheelchairAccess: true,
  walkingSpeed: 'slow',
});

function createOffersState(state: GalleryState): GalleryState {
  return {
    ...state,
    id: `offers-${state.id}`,
    routes: OFFERS_ROUTES,
    arrange(parts) {
      planTrip(parts);
      return state.arrange?.(parts);
    },
  };
}

function failOffers(
  status: number,
  details: ApiErrorDetails
): GalleryState['arrange'] {
  return ({ backend }) => backend.failRoute('GET /offers', status, details);
}

const offersStates: GalleryState[] = [
  { id: 'several', title: 'Several offers', isMain: true },
  {
    id: 'one',
    title: 'One offer',
    arrange: ({ backend }) =>
      backend.setResponse('GET /offers', [createOffer()]),
  },
  {
    id: 'passengers',
    title: 'Two passengers, later offer',
    async interact({ t, backend, pressButton, pressRole, waitForText }) {
      await waitForText(/3[.,]50/);
      backend.data.offers = createOffers({ fareCents: 2 * FARE_CENTS });
      await pressButton(
        t('common.increase', { label: t('booking.offers.passengers') })
      );
      await waitForText(/7[.,]00/);
      await pressRole('radio', /14/);
    },
  },
  {
    id: 'expired',
    title: 'Expired and refreshed',
    arrange: ({ backend }) =>
      backend.setHandler('GET /offers', () =>
        backend.getRequests('GET /offers').length > 1
          ? createOffers()
          : createOffers({ expiresAt: getTimeIn(-1) })
      ),
    interact: ({ t, waitForText }) => waitForText(t('booking.offers.expired')),
  },
  {
    id: 'needs',
    title: 'With mobility needs',
    arrange({ backend }) {
      backend.data.user.mobilityNeeds = WHEELCHAIR_NEEDS;
    },
  },
  {
    id: 'needs-sheet',
    title: 'Mobility needs for this trip',
    isMain: true,
    interact: ({ t, pressButton }) => pressButton(t('booking.needs.title')),
  },
  {
    id: 'loading',
    title: 'Loading',
    arrange: ({ backend }) => backend.hangRoute('GET /offers'),
  },
  {
    id: 'no-vehicle',
    title: 'No vehicle available now',
    isMain: true,
    arrange: ({ backend }) => backend.setResponse('GET /offers', []),
  },
  {
    id: 'no-suitable-vehicle',
    title: 'No vehicle suits the needs',
    arrange({ backend }) {
      backend.data.user.mobilityNeeds = WHEELCHAIR_NEEDS;
      backend.setResponse('GET /offers', []);
    },
  },
  {
    id: 'no-stop',
    title: 'No stop nearby',
    arrange: failOffers(422, { code: 'no_stop_nearby', field: 'to' }),
  },
  {
    id: 'closed',
    title: 'Outside service hours',
    arrange: failOffers(422, {
      code: 'outside_service_hours',
      nextServiceAt: '2027-01-11T04:30:00.000Z',
    }),
  },
  {
    id: 'dispatch-unavailable',
    title: 'Dispatch unavailable',
    arrange: failOffers(503, { code: 'dispatch_unavailable' }),
    interact: ({ t, waitForText }) => waitForText(t('common.retry')),
  },
  {
    id: 'no-location',
    title: 'Location unavailable',
    arrange: ({ platform }) => platform.geolocation.setPosition(null),
  },
  { id: 'offline', title: 'Offline', isOffline: true },
];

export const states: GalleryState[] = [
  ...offersStates.map(createOffersState),
  {
    id: 'profile-mobility-needs',
    title: 'Mobility needs',
    isMain: true,
    routes: [{ name: 'Tabs' }, { name: 'MobilityNeeds' }],
    arrange({ backend }) {
      backend.data.user.mobilityNeeds = WHEELCHAIR_NEEDS;
    },
  },
];
