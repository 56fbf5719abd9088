// Crash report consent, the data export and account deletion.

import { screen } from '@testing-library/react-native';

import {
  createBookedRide,
  createProfileRoutes,
  DESTINATION,
  renderApp,
} from '../../../test/support';
import { pressControl } from '../../../test/support/controls';

const routes = createProfileRoutes({ name: 'AccountData' });

describe('crash reports', () => {
  function BrokenMapView(): never {
    throw new Error('Simulated rendering error.');
  }

  /** Goes to Home, whose map throws. React logs the error that it catches. */
  async function crashApp({ platform }) {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    platform.map = { ...platform.map, View: BrokenMapView };
    await pressControl('Back');
    await pressControl('Home');
  }

  test('without consent, a crash is shown but not reported', async () => {
    const app = await renderApp({ routes });

    await crashApp(app);

    expect(screen.getByText('Restart Ortolo')).toBeOnTheScreen();
    expect(app.platform.crashReporter.reportedErrors).toEqual([]);
  });

  test('with consent, a crash is reported', async () => {
    const app = await renderApp({ routes });
    await pressControl('Send crash reports', 'switch');

    await crashApp(app);

    expect(app.platform.crashReporter.reportedErrors).toHaveLength(1);
  });

  test('the app restarts after a crash', async () => {
    const app = await renderApp({ routes });
    const { map } = app.platform;
    await crashApp(app);
    app.platform.map = map;

    await pressControl('Restart Ortolo');

    expect(screen.queryByText('Restart Ortolo')).not.toBeOnTheScreen();
  });
});

test('the export is shared as a JSON file', async () => {
  const { platform } = await renderApp({ routes });

  await pressControl('Export your data');

  const [file] = platform.sharedFiles;
  expect(file.mimeType).toBe('application/json');
  expect(JSON.parse(file.content).user.email).toBe('rider@example.org');
});

describe('deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete account');
    await pressControl('Delete my account');
  }

  test('it returns to Welcome and says so', async () => {
    await renderApp({ routes });

    await confirmDeletion();

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('it leaves no personal data on the phone', async () => {
    const { platform } = await renderApp({ routes });

    await confirmDeletion();

    expect(JSON.stringify([...platform.storage.items])).not.toMatch(
      /rider@example|Test Rider|4242|saved-place/
    );
  });

  test('a lost response still clears the recent places', async () => {
    const { context } = await renderApp({
      routes,
      arrange({ backend, context }) {
        backend.disconnectRoute('DELETE /me');
        context.stores.recentPlaces
          .getState()
          .addPlace({ ...DESTINATION, detail: null });
      },
    });

    await confirmDeletion();

    expect(context.stores.recentPlaces.getState().places).toEqual([]);
  });

  test('it is not offered during a ride', async () => {
    await renderApp({ routes, ride: createBookedRide() });

    await pressControl('Delete account');

    expect(screen.getByText('You have a ride in progress')).toBeOnTheScreen();
    expect(screen.queryByText('Delete my account')).not.toBeOnTheScreen();
  });

  test('a ride that only the server knows of blocks it too', async () => {
    const { backend } = await renderApp({ routes });
    backend.failRoute('DELETE /me', 409, { code: 'ride_already_active' });

    await confirmDeletion();

    expect(screen.getByText('You have a ride in progress')).toBeOnTheScreen();
  });

  test('a failure is shown and keeps the session', async () => {
    const { context } = await renderApp({ routes, isOffline: true });

    await confirmDeletion();

    expect(screen.getByText(/can’t reach Ortolo/)).toBeOnTheScreen();
    expect(context.stores.session.getState().status).toBe('signedIn');
  });
});
