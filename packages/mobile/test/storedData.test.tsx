// A phone that has stored data of format version 1 opens it whole. The snapshot
// is frozen: when a test here fails, write a migration and leave it as it is.

import { screen } from '@testing-library/react-native';

import { createRideEventPushGateway } from '../src/native/rideEventPushGateway';
import snapshot from './stored-data/version-1.json';
import { advanceTime, applyChange, renderApp } from './support';
import { pressControl } from './support/controls';

const { pendingBooking, ...itemsWithoutBooking } = snapshot.storage;
const [storedRideQuery] = snapshot.storage['queries.ride'].state.queries;
const storedRide = storedRideQuery.state.data;

/** Starts the app offline, with nothing on the phone but `items` and the token. */
async function launchOffline(items) {
  const app = await renderApp({ session: 'signedOut', isOffline: true });
  const { platform } = app;
  const context = await app.restartApp(async () => {
    platform.createPushGateway = createRideEventPushGateway;
    platform.storage.items.clear();
    for (const [key, value] of Object.entries(items)) {
      platform.storage.setItem(key, JSON.stringify(value));
    }
    await platform.secureStorage.setItem(
      'sessionToken',
      snapshot.secureStorage.sessionToken
    );
  });
  return { ...app, context };
}

test.each([
  'currentRide',
  'location',
  'pendingBooking',
  'ratingQueue',
  'recentPlaces',
  'session',
  'settings',
])('the %s store is restored whole', async name => {
  const { context } = await launchOffline(snapshot.storage);

  expect(context.stores[name].getState()).toMatchObject(
    snapshot.storage[name].state
  );
});

test('every cached query is restored whole', async () => {
  const { context } = await launchOffline(snapshot.storage);
  const queries = Object.values(snapshot.storage).flatMap(
    item => item.state.queries ?? []
  );

  expect(
    queries.map(({ queryKey }) => context.queryClient.getQueryData(queryKey))
  ).toEqual(queries.map(({ state }) => state.data));
});

test('the ride opens offline with its plate and its walk', async () => {
  await launchOffline(itemsWithoutBooking);

  await pressControl(/^Your ride/);

  expect(screen.getByLabelText(/number plate AUB OR 204E/)).toBeOnTheScreen();
  expect(screen.getByText(/180.m to your stop/)).toBeOnTheScreen();
});

test('the pending booking is repeated when the connection returns', async () => {
  const { backend, setOffline } = await launchOffline(snapshot.storage);
  backend.hangRoute('POST /rides');

  await setOffline(false);
  await advanceTime(2000);

  expect(backend.getRequests('POST /rides').at(-1).body).toEqual(
    pendingBooking.state.booking.request
  );
});

test('a notification that was shown is not shown again', async () => {
  const { backend, platform, setOffline } =
    await launchOffline(itemsWithoutBooking);
  await applyChange(() => backend.updateRide(storedRide));

  await setOffline(false);

  expect(platform.notifications.displayed).toEqual([]);
});

test('the phone registers with its stored installation token', async () => {
  const { backend, setOffline } = await launchOffline(itemsWithoutBooking);

  await setOffline(false);
  await advanceTime(2000);

  expect(backend.getRequests('PUT /devices').at(-1).body.pushToken).toBe(
    snapshot.storage.installation.state.token
  );
});
