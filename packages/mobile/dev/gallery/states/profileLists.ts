// Gallery states of saved places and payment methods.

import {
  createCard,
  createProfileRoutes,
  createSavedPlace,
  createSecondCard,
  DESTINATION,
  STATION,
} from '../../fixtures';
import type { ScenarioParts } from '../../stand-ins/prepareScenario';
import type { GalleryState } from '../types';

const placeRoutes = createProfileRoutes({ name: 'SavedPlaces' });
const cardRoutes = createProfileRoutes({ name: 'PaymentMethods' });
const addPlaceRoutes = createProfileRoutes(
  { name: 'SavedPlaces' },
  {
    name: 'AddSavedPlace',
    params: { place: { ...DESTINATION, detail: DESTINATION.street } },
  }
);

function removePlaces({ backend }: ScenarioParts) {
  backend.data.savedPlaces = [];
}

function addSecondCard({ backend }: ScenarioParts) {
  backend.data.paymentMethods = [createCard(), createSecondCard()];
}

function createLoadStates(
  idPrefix: string,
  routes: GalleryState['routes'],
  apiRoute: 'GET /saved-places' | 'GET /payment-methods'
): GalleryState[] {
  return [
    {
      id: `${idPrefix}-loading`,
      title: 'Loading',
      routes,
      arrange: ({ backend }) => backend.hangRoute(apiRoute),
    },
    {
      id: `${idPrefix}-error`,
      title: 'Failed to load',
      routes,
      arrange: ({ backend }) =>
        backend.failRoute(apiRoute, 500, { code: 'internal_error' }),
      interact: ({ t, waitForText }) => waitForText(t('errors.title')),
    },
    { id: `${idPrefix}-offline`, title: 'Offline', isOffline: true, routes },
  ];
}

export const states: GalleryState[] = [
  {
    id: 'saved-places-list',
    title: 'Saved places',
    isMain: true,
    routes: placeRoutes,
    arrange({ backend }) {
      backend.data.savedPlaces.push(
        createSavedPlace({
          id: 'saved-place-station',
          label: 'Bahnhof',
          kind: 'other',
          address: STATION.street,
        })
      );
    },
  },
  {
    id: 'saved-places-empty',
    title: 'Add home or work',
    isMain: true,
    routes: placeRoutes,
    arrange: removePlaces,
  },
  {
    id: 'saved-places-add',
    title: 'Naming a new place',
    isMain: true,
    routes: addPlaceRoutes,
    arrange: removePlaces,
  },
  {
    id: 'saved-places-limit',
    title: 'Limit reached',
    routes: addPlaceRoutes,
    arrange: ({ backend }) =>
      backend.failRoute('POST /saved-places', 409, {
        code: 'saved_place_limit_reached',
      }),
    async interact({ t, typeText, pressButton }) {
      await typeText(t('profile.savedPlaces.label'), 'Physio');
      await pressButton(t('common.save'));
    },
  },
  {
    id: 'saved-places-rename',
    title: 'Rename',
    routes: placeRoutes,
    interact: ({ pressButton }) => pressButton(/Work.*,/),
  },
  {
    id: 'saved-places-delete',
    title: 'Delete',
    routes: placeRoutes,
    interact: ({ t, pressButton }) =>
      pressButton(t('profile.savedPlaces.deletePlace', { label: 'Work' })),
  },
  ...createLoadStates('saved-places', placeRoutes, 'GET /saved-places'),
  {
    id: 'payment-methods-list',
    title: 'Cards',
    isMain: true,
    routes: cardRoutes,
    arrange: addSecondCard,
  },
  {
    id: 'payment-methods-empty',
    title: 'No card yet',
    routes: cardRoutes,
    arrange({ backend }) {
      backend.data.paymentMethods = [];
    },
  },
  {
    id: 'payment-methods-default',
    title: 'Another default card',
    routes: cardRoutes,
    arrange: addSecondCard,
    interact: ({ pressRole }) => pressRole('radio', 'Mastercard'),
  },
  {
    id: 'payment-methods-remove',
    title: 'Remove',
    routes: cardRoutes,
    arrange: addSecondCard,
    interact: ({ pressButton }) => pressButton('Mastercard'),
  },
  ...createLoadStates('payment-methods', cardRoutes, 'GET /payment-methods'),
];
