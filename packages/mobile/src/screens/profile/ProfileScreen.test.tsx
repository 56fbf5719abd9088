// The Profile tab, editing the profile, and signing out.

import { screen } from '@testing-library/react-native';

import {
  createBookedRide,
  createProfileRoutes,
  renderApp,
  RIDE_ID,
  SESSION_TOKEN,
} from '../../../test/support';
import { fillField, pressControl } from '../../../test/support/controls';

const routes = createProfileRoutes();

test.each([
  'Saved places, 2',
  'Payment methods, Visa 4242',
  'Language, English',
  'Notifications, On',
  'Appearance, System',
])('the row "%s" reads with its value', async name => {
  await renderApp({ routes });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a guest sees only the rows that need no account', async () => {
  await renderApp({ routes, session: 'guest' });

  expect(screen.getByText('Language')).toBeOnTheScreen();
  expect(screen.queryByText('Saved places')).not.toBeOnTheScreen();
});

describe('editing', () => {
  async function renderEditedName() {
    const app = await renderApp({ routes });
    await pressControl('Edit profile');
    await fillField('Name', 'Other Rider');
    return app;
  }

  test('a saved name shows on the Profile tab', async () => {
    await renderEditedName();

    await pressControl('Save');

    expect(screen.getByText('Other Rider')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the text', async () => {
    const { setOffline } = await renderEditedName();
    await setOffline(true);

    await pressControl('Save');

    expect(screen.getByText(/can’t reach Ortolo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Other Rider');
  });

  test('going back with changes asks first', async () => {
    await renderEditedName();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('it ends the session on the server', async () => {
    const { backend } = await renderApp({ routes });

    await pressControl('Sign out');

    const [{ headers }] = backend.getRequests('DELETE /auth/session');
    expect(headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('it does not wait for a server that gives no answer', async () => {
    const { backend, platform } = await renderApp({ routes });
    backend.hangRoute('DELETE /auth/session');

    await pressControl('Sign out');

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
    expect(await platform.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('it asks first during a ride', async () => {
    await renderApp({ routes, ride: createBookedRide() });

    await pressControl('Sign out');

    expect(screen.getByText(/^Your ride stays booked/)).toBeOnTheScreen();
  });

  test('it discards a queued rating only after confirmation', async () => {
    const { context } = await renderApp({
      routes,
      isOffline: true,
      arrange: ({ context }) =>
        context.stores.ratingQueue
          .getState()
          .addRating({ rideId: RIDE_ID, rating: { stars: 4 } }),
    });
    await pressControl('Sign out');
    expect(context.stores.ratingQueue.getState().ratings).toHaveLength(1);

    await pressControl('Sign out anyway');

    expect(context.stores.ratingQueue.getState().ratings).toHaveLength(0);
  });
});
