// Restoring, expiring and ending a session.

import {
  createBookedRide,
  createUser,
  DESTINATION,
  SESSION_TOKEN,
} from '../../dev/fixtures';
import { FakeMap } from '../../dev/stand-ins/FakeMap';
import { prepareScenario } from '../../dev/stand-ins/prepareScenario';
import { getUser, updateUser } from '../services/users';
import { createAppContext } from './createAppContext';
import {
  endSession,
  expireSession,
  restoreSession,
  startSession,
} from './session';

const queuedRating = {
  rideId: 'ride-1',
  rating: { stars: 4, comment: 'Friendly driver' },
};

function setUpApp(scenario = {}) {
  return prepareScenario(scenario, { language: 'en', map: FakeMap });
}

async function restartContext(platform) {
  const context = createAppContext(platform);
  await restoreSession(context);
  return context;
}

function readStorage(platform) {
  return [...platform.storage.items.values()].join('\n');
}

test('a session survives a restart', async () => {
  const { platform } = await setUpApp();

  const { stores } = await restartContext(platform);

  expect(stores.session.getState().token).toBe(SESSION_TOKEN);
});

test('the token is kept out of unencrypted storage', async () => {
  const { platform } = await setUpApp();

  expect(readStorage(platform)).not.toContain(SESSION_TOKEN);
});

test('a token left in the keychain by an earlier installation is discarded', async () => {
  const { platform } = await setUpApp();
  platform.storage.items.clear();

  const { stores } = await restartContext(platform);

  expect(stores.session.getState()).toMatchObject({
    status: 'signedOut',
    token: null,
  });
  expect(await platform.secureStorage.getItem('sessionToken')).toBeNull();
});

test('unreadable secure storage asks for a new sign-in', async () => {
  const { platform } = await setUpApp();
  platform.secureStorage.getItem = () =>
    Promise.reject(new Error('Keystore failure'));

  const { stores } = await restartContext(platform);

  expect(stores.session.getState()).toMatchObject({
    status: 'expired',
    isRestored: true,
  });
});

test('a refused token expires the session', async () => {
  const { backend, context } = await setUpApp();
  backend.failRoute('GET /me', 401, { code: 'unauthorized' });

  await expect(getUser(context.api)).rejects.toThrow();

  expect(context.stores.session.getState().status).toBe('expired');
});

test('signing out leaves no personal data in storage', async () => {
  const ride = createBookedRide();
  const { platform, context, backend } = await setUpApp({ ride });
  context.stores.recentPlaces
    .getState()
    .addPlace({ ...DESTINATION, detail: null });
  context.stores.ratingQueue.getState().addRating(queuedRating);

  await endSession(context);

  const { id, email } = backend.data.user;
  for (const text of [
    id,
    email,
    ride.id,
    ride.originAddress,
    DESTINATION.name,
    'Friendly driver',
  ]) {
    expect(readStorage(platform)).not.toContain(text);
  }
});

test('a queued rating outlasts an expired session of the same rider', async () => {
  const { context } = await setUpApp();
  context.stores.ratingQueue.getState().addRating(queuedRating);
  expireSession(context);

  await startSession(context, { token: 'new-token', user: createUser() });

  expect(context.stores.ratingQueue.getState().ratings).toEqual([queuedRating]);
});

test('another rider does not inherit a queued rating', async () => {
  const { context } = await setUpApp();
  context.stores.ratingQueue.getState().addRating(queuedRating);
  expireSession(context);

  await startSession(context, {
    token: 'new-token',
    user: createUser({ id: 'other-user' }),
  });

  expect(context.stores.ratingQueue.getState().ratings).toEqual([]);
});

test('a response that arrives after signing out is discarded', async () => {
  const { backend, context } = await setUpApp();
  backend.setHandler('PATCH /me', async () => {
    await endSession(context);
    return createUser();
  });

  await expect(
    updateUser(context.api, { language: 'de' })
  ).rejects.toMatchObject({
    body: { code: 'unauthorized' },
  });
});

test('signing out dismisses the banner', async () => {
  const { context } = await setUpApp();
  context.stores.banner.getState().showBanner({ title: 'New arrival time' });

  await endSession(context);

  expect(context.stores.banner.getState().banner).toBeNull();
});

test('signing out removes the token even if cancelling notifications fails', async () => {
  const { platform, context } = await setUpApp();
  platform.notifications.cancelAll = () => Promise.reject(new Error('Failure'));

  await endSession(context);

  expect(await platform.secureStorage.getItem('sessionToken')).toBeNull();
});
