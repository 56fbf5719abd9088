// Language, appearance, notifications, and help and legal.

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createArea,
  createProfileRoutes,
  renderApp,
  setAppState,
} from '../../../test/support';
import { pressControl } from '../../../test/support/controls';

function renderScreen(name, scenario = {}) {
  return renderApp({ routes: createProfileRoutes({ name }), ...scenario });
}

describe('language', () => {
  test('a guest can switch to German', async () => {
    await renderScreen('Language', { session: 'guest' });

    await pressControl(/^Deutsch/, 'radio');

    expect(screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });

  test('the choice is saved on the server', async () => {
    const { backend } = await renderScreen('Language');

    await pressControl(/^Deutsch/, 'radio');

    expect(backend.getRequests('PATCH /me')).toMatchObject([
      { body: { language: 'de' } },
    ]);
  });

  test('a choice made offline is saved on reconnection', async () => {
    const { backend, setOffline } = await renderScreen('Language', {
      isOffline: true,
    });
    await pressControl(/^Deutsch/, 'radio');

    await setOffline(false);

    expect(backend.data.user.language).toBe('de');
  });
});

test('the chosen appearance survives a restart', async () => {
  const { restartApp } = await renderScreen('Appearance');
  await pressControl('Dark', 'radio');

  const context = await restartApp();

  expect(context.stores.settings.getState().appearance).toBe('dark');
});

describe('notifications', () => {
  function renderWithPermission(permission) {
    return renderScreen('Notifications', {
      arrange: ({ platform }) =>
        platform.notifications.setPermission(permission),
    });
  }

  test('a switch saves its setting', async () => {
    const { backend } = await renderScreen('Notifications');

    await pressControl(/^Delays/, 'switch');

    expect(backend.data.user.notificationSettings).toEqual({
      rideUpdates: true,
      delays: false,
      reminders: true,
    });
  });

  test('a switch moves back when saving fails', async () => {
    await renderScreen('Notifications', { isOffline: true });

    await pressControl(/^Delays/, 'switch');

    expect(screen.getByRole('switch', { name: /^Delays/ })).toBeChecked();
    expect(screen.getByText(/can’t reach Ortolo/)).toBeOnTheScreen();
  });

  test('the permission can be requested', async () => {
    const { platform } = await renderWithPermission('undetermined');

    await pressControl('Allow notifications');

    expect(platform.notifications.permission).toBe('granted');
  });

  test('a refused permission leads to the system’s settings', async () => {
    await renderWithPermission('denied');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the settings is seen on return', async () => {
    const { platform } = await renderWithPermission('denied');
    await setAppState('background');
    platform.notifications.setPermission('granted');

    await setAppState('active');

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });
});

describe('help and legal', () => {
  const { operator } = createArea();

  test.each([
    [/^Call support/, `tel:${operator.phone}`],
    [/^E-mail support/, `mailto:${operator.email}`],
  ])('the row %s opens %s', async (name, url) => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderScreen('Help');

    await pressControl(name);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('the imprint names the operator while offline', async () => {
    await renderScreen('Help', { isOffline: true });

    await pressControl('Imprint');

    expect(screen.getByText(operator.name, { exact: false })).toBeOnTheScreen();
  });

  test('an area built from OpenStreetMap names its licence', async () => {
    const mapAttribution = '© OpenStreetMap contributors';
    await renderScreen('Help', {
      arrange: ({ backend }) =>
        backend.setResponse('GET /area', createArea({ mapAttribution })),
    });

    await pressControl('Map credits');

    expect(screen.getByText(/Open Database License/)).toBeOnTheScreen();
  });
});
