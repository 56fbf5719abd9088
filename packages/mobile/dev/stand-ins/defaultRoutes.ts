// FakeBackend's successful answers. They read and write its data, but apply
// no business rule: a test that needs a refusal sets it with `failRoute`.

import { isRideActive } from '../../src/helpers/rideStates';
import type { SavedPlace } from '../../src/services/types';
import * as fixtures from '../fixtures';
import { type BackendData, findRecord, storeRide } from './backendData';
import type { RouteTable } from './backendRoutes';

const MAX_PLACE_COUNT = 8;

function sendNoContent(): void {}

function createPublicRoutes(data: BackendData): RouteTable {
  return {
    'GET /health': () => ({ status: 'ok' }),
    'GET /area': () => data.area,
    'GET /legal': ({ query }) =>
      fixtures.createLegalTexts(query.language === 'de' ? 'de' : 'en'),
    'GET /stops': () => fixtures.STOPS,
    'GET /places': ({ query: { q = '' } }) =>
      data.places
        .filter(({ name }) => name.toLowerCase().includes(q.toLowerCase()))
        .slice(0, MAX_PLACE_COUNT),
    'GET /places/reverse': () => fixtures.ORIGIN,
    'GET /walk': () => fixtures.DEMO_TRIP.walkToStop,
    'GET /offers': ({ query }) =>
      data.offers.map(offer => ({
        ...offer,
        passengers: Number(query.passengers),
      })),
  };
}

function createAccountRoutes(data: BackendData): RouteTable {
  return {
    'POST /auth/code': sendNoContent,
    'POST /auth/verify': () => ({
      token: fixtures.SESSION_TOKEN,
      user: data.user,
    }),
    'DELETE /auth/session': sendNoContent,
    'GET /me': () => data.user,
    'PATCH /me': ({ body }) => {
      const { user } = data;
      data.user = {
        ...user,
        ...body,
        mobilityNeeds: { ...user.mobilityNeeds, ...body.mobilityNeeds },
        notificationSettings: {
          ...user.notificationSettings,
          ...body.notificationSettings,
        },
      };
      return data.user;
    },
    'GET /me/export': () => ({
      exportedAt: fixtures.SERVER_TIME,
      user: data.user,
      savedPlaces: data.savedPlaces,
      paymentMethods: data.paymentMethods,
      rides: data.rides,
      receipts: data.rides.flatMap(fixtures.createReceipts),
      devices: [],
      sessions: [],
    }),
    'DELETE /me': sendNoContent,
    'PUT /devices': sendNoContent,
  };
}

function getSavedPlaceKind(label: string): SavedPlace['kind'] {
  if (/^(home|zuhause)$/i.test(label)) {
    return 'home';
  }
  return /^(work|arbeit)$/i.test(label) ? 'work' : 'other';
}

function createSavedPlaceRoutes(data: BackendData): RouteTable {
  let createdCount = 0;
  return {
    'GET /saved-places': () => data.savedPlaces,
    'POST /saved-places': ({ body }) => {
      const place = fixtures.createSavedPlace({
        ...body,
        id: `saved-place-${++createdCount}`,
        kind: getSavedPlaceKind(body.label),
      });
      data.savedPlaces = [...data.savedPlaces, place];
      return place;
    },
    'PATCH /saved-places/{id}': ({ id, body }) => {
      const place = { ...findRecord(data.savedPlaces, id), ...body };
      place.kind = getSavedPlaceKind(place.label);
      data.savedPlaces = data.savedPlaces.map(entry =>
        entry.id === id ? place : entry
      );
      return place;
    },
    'DELETE /saved-places/{id}': ({ id }) => {
      data.savedPlaces = data.savedPlaces.filter(place => place.id !== id);
    },
  };
}

function createPaymentMethodRoutes(data: BackendData): RouteTable {
  return {
    'GET /payment-methods': () => data.paymentMethods,
    'POST /payment-methods': ({ body }) => {
      const last4 = body.cardNumber.slice(-4);
      const card = fixtures.createCard({
        id: `card-${last4}`,
        last4,
        expiryMonth: body.expiryMonth,
        expiryYear: body.expiryYear,
        isDefault: data.paymentMethods.length === 0,
      });
      data.paymentMethods = [...data.paymentMethods, card];
      return card;
    },
    'PUT /payment-methods/{id}/default': ({ id }) => {
      data.paymentMethods = data.paymentMethods.map(card => ({
        ...card,
        isDefault: card.id === id,
      }));
    },
    'DELETE /payment-methods/{id}': ({ id }) => {
      data.paymentMethods = data.paymentMethods.filter(card => card.id !== id);
    },
  };
}

function createRideRoutes(data: BackendData): RouteTable {
  return {
    'POST /rides': ({ body: { offerId, originAddress, destAddress } }) =>
      storeRide(
        data,
        fixtures.createBookedRide({ offerId, originAddress, destAddress })
      ),
    'GET /rides': () => ({ rides: data.rides, nextCursor: null }),
    'GET /rides/active': () => ({
      ride: data.rides.find(isRideActive) ?? null,
    }),
    'GET /rides/{id}': ({ id }) => findRecord(data.rides, id),
    'POST /rides/{id}/cancel': ({ id, body }) =>
      storeRide(
        data,
        fixtures.createCancelledRide({
          id,
          chargedCents: body.acceptedFeeCents,
        })
      ),
    'POST /rides/{id}/rating': ({ id, body }) => {
      const ride = findRecord(data.rides, id);
      const rating = fixtures.createRating({
        rideId: id,
        stars: body.stars,
        tags: body.tags ?? [],
        comment: body.comment ?? null,
      });
      const version = ride.version + 1;
      storeRide(data, { ...ride, version, rating, canRate: false });
      return rating;
    },
    'GET /rides/{id}/receipts': ({ id }) =>
      fixtures.createReceipts(findRecord(data.rides, id)),
  };
}

export function createDefaultRoutes(data: BackendData): RouteTable {
  return {
    ...createPublicRoutes(data),
    ...createAccountRoutes(data),
    ...createSavedPlaceRoutes(data),
    ...createPaymentMethodRoutes(data),
    ...createRideRoutes(data),
  };
}
