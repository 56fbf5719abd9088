// The stores behind planning and booking a trip.

import { HOME, WORK } from '../../dev/fixtures';
import { FakeStorage } from '../../dev/stand-ins/FakeStorage';
import { createPendingBookingStore } from './pendingBookingStore';
import { createRecentPlacesStore } from './recentPlacesStore';
import { createTripDraftStore } from './tripDraftStore';

test('swapping makes the current location the destination', () => {
  const store = createTripDraftStore();
  store.getState().updateDraft({ destination: WORK });

  store.getState().swapEnds();

  expect(store.getState()).toMatchObject({
    origin: WORK,
    destination: 'currentLocation',
  });
});

test('a second booking does not replace the pending one', () => {
  const store = createPendingBookingStore(new FakeStorage());

  store.getState().startBooking({ request: { offerId: 'first' } });
  store.getState().startBooking({ request: { offerId: 'second' } });

  expect(store.getState().booking.request.offerId).toBe('first');
});

test('a place that is chosen again moves to the top of the recent ones', () => {
  const store = createRecentPlacesStore(new FakeStorage());

  [HOME, WORK, HOME].forEach(place => store.getState().addPlace(place));

  expect(store.getState().places).toEqual([HOME, WORK]);
});

test('only the eight newest places are kept', () => {
  const store = createRecentPlacesStore(new FakeStorage());

  for (let index = 0; index < 9; index++) {
    store.getState().addPlace({ ...HOME, lat: index });
  }

  expect(store.getState().places.map(({ lat }) => lat)).toEqual([
    8, 7, 6, 5, 4, 3, 2, 1,
  ]);
});
