// Gallery states of Home, address search and pin drop.

import { convertPlace } from '../../../src/helpers/booking/tripEnds';
import type { TripDraft } from '../../../src/stores/tripDraftStore';
import {
  createApproachingRide,
  createArea,
  DESTINATION,
  ORIGIN,
  OUTSIDE_AREA,
  STATION,
} from '../../fixtures';
import type { ScenarioParts } from '../../stand-ins/prepareScenario';
import type { GalleryState } from '../types';

const OUTSIDE_PLACE = { ...OUTSIDE_AREA, name: 'Am Forst 3', detail: null };

const searchRoutes: GalleryState['routes'] = [
  { name: 'Tabs' },
  { name: 'AddressSearch', params: { purpose: 'destination' } },
];
const pinRoutes: GalleryState['routes'] = [
  ...searchRoutes,
  { name: 'PinDrop', params: { purpose: 'destination' } },
];

function addRecentPlaces({ context }: ScenarioParts) {
  const places = [DESTINATION, STATION].map(convertPlace);
  context.stores.recentPlaces.setState({ places });
}

function arrangeDraft(draft: Partial<TripDraft>): GalleryState['arrange'] {
  return ({ context }) => context.stores.tripDraft.setState(draft);
}

function typeSearchText(
  text: string,
  expectedKey:
    'booking.search.results' | 'booking.search.noResultsTitle' | 'common.retry'
): GalleryState['interact'] {
  return async ({ t, typeText, waitForText }) => {
    await typeText(t('booking.search.label'), text);
    await waitForText(t(expectedKey));
  };
}

const homeStates: GalleryState[] = [
  {
    id: 'home-signed-in',
    title: 'Signed in',
    isMain: true,
    arrange: addRecentPlaces,
  },
  {
    id: 'home-located',
    title: 'Showing my location',
    arrange: addRecentPlaces,
    interact: ({ t, pressButton }) => pressButton(t('booking.home.locate')),
  },
  { id: 'home-guest', title: 'Guest', session: 'guest' },
  {
    id: 'home-active-ride',
    title: 'Active ride card',
    isMain: true,
    ride: createApproachingRide(),
  },
  {
    id: 'home-location-not-asked',
    title: 'New rider, location not asked',
    locationPermission: 'undetermined',
    arrange({ backend }) {
      backend.data.savedPlaces = [];
    },
  },
  {
    id: 'home-location-refused',
    title: 'Location refused',
    locationPermission: 'denied',
  },
  {
    id: 'home-location-unavailable',
    title: 'Location unavailable',
    arrange: ({ platform }) => platform.geolocation.setPosition(null),
  },
  {
    id: 'home-location-outside',
    title: 'Location outside the area',
    arrange: ({ platform }) => platform.geolocation.setPosition(OUTSIDE_AREA),
  },
  {
    id: 'home-closed',
    title: 'Outside service hours',
    arrange({ backend }) {
      backend.data.area = createArea({
        serviceStatus: {
          isOpen: false,
          closesAt: null,
          nextServiceAt: '2027-01-11T04:30:00.000Z',
        },
      });
    },
  },
  {
    id: 'home-planned',
    title: 'Back from Offers',
    arrange: arrangeDraft({ destination: convertPlace(DESTINATION) }),
  },
  {
    id: 'home-outside-area',
    title: 'Outside the service area',
    isMain: true,
    arrange: arrangeDraft({ destination: OUTSIDE_PLACE }),
  },
  {
    id: 'home-too-short',
    title: 'Closer than 200 m',
    arrange: arrangeDraft({
      destination: {
        name: 'Margeritenweg 12',
        detail: null,
        lat: ORIGIN.lat + 0.001,
        lng: ORIGIN.lng + 0.001,
      },
    }),
  },
  { id: 'home-offline', title: 'Offline', isOffline: true },
];

const searchStates: GalleryState[] = [
  {
    id: 'search-suggestions',
    title: 'Saved and recent',
    routes: searchRoutes,
    arrange: addRecentPlaces,
  },
  {
    id: 'search-add-home',
    title: 'Start, with "Add home or work"',
    routes: [
      { name: 'Tabs' },
      { name: 'AddressSearch', params: { purpose: 'origin' } },
    ],
    arrange({ backend }) {
      backend.data.savedPlaces = [];
    },
  },
  {
    id: 'search-guest',
    title: 'Guest',
    session: 'guest',
    routes: searchRoutes,
  },
  {
    id: 'search-results',
    title: 'Results',
    isMain: true,
    routes: searchRoutes,
    interact: typeSearchText('bahnhof', 'booking.search.results'),
  },
  {
    id: 'search-no-results',
    title: 'No results',
    routes: searchRoutes,
    interact: typeSearchText('Flughafen', 'booking.search.noResultsTitle'),
  },
  {
    id: 'search-loading',
    title: 'Loading',
    routes: searchRoutes,
    arrange: ({ backend }) => backend.hangRoute('GET /places'),
    interact: ({ t, typeText }) => typeText(t('booking.search.label'), 'bahn'),
  },
  {
    id: 'search-error',
    title: 'Failed to load',
    routes: searchRoutes,
    arrange: ({ backend }) =>
      backend.failRoute('GET /places', 500, { code: 'internal_error' }),
    interact: typeSearchText('bahnhof', 'common.retry'),
  },
  {
    id: 'search-offline',
    title: 'Offline',
    isOffline: true,
    routes: searchRoutes,
    interact: typeSearchText('bahnhof', 'common.retry'),
  },
];

function arrangePin({ backend, context }: ScenarioParts) {
  backend.setResponse('GET /places/reverse', DESTINATION);
  context.stores.tripDraft.setState({ destination: convertPlace(DESTINATION) });
}

const pinStates: GalleryState[] = [
  {
    id: 'pin-address',
    title: 'Address found',
    isMain: true,
    routes: pinRoutes,
    arrange: arrangePin,
  },
  {
    id: 'pin-resolving',
    title: 'Resolving',
    routes: pinRoutes,
    arrange(parts) {
      arrangePin(parts);
      parts.backend.hangRoute('GET /places/reverse');
    },
  },
  {
    id: 'pin-outside',
    title: 'Outside the service area',
    routes: pinRoutes,
    arrange: arrangeDraft({ destination: OUTSIDE_PLACE }),
  },
  {
    id: 'pin-offline',
    title: 'Offline',
    isOffline: true,
    routes: pinRoutes,
    arrange: arrangePin,
  },
];

export const states = [...homeStates, ...searchStates, ...pinStates];
