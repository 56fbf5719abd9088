// When the app counts as offline, and how it comes back.

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  createCompletedRide,
  renderApp,
  setAppState,
} from '../../test/support';

const routes = [{ name: 'Tabs', params: { screen: 'Trips' } }];

test('the app stays online when NetInfo reports offline but the backend answers', async () => {
  const { platform } = await renderApp({ routes });

  await applyChange(() => platform.network.setConnected(false));

  expect(screen.queryByText('Offline')).toBeNull();
});

test('the banner appears when the backend is unreachable', async () => {
  const { setOffline } = await renderApp({ routes });

  await setOffline(true);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('the app comes back online without a hint from NetInfo', async () => {
  const { backend, setOffline } = await renderApp({ routes });
  await setOffline(true);

  backend.setOffline(false);
  await advanceTime(1100);

  expect(screen.queryByText('Offline')).toBeNull();
});

test('probes become rarer while the backend stays unreachable', async () => {
  const { backend, setOffline } = await renderApp({ routes });
  await setOffline(true);

  await advanceTime(60_000);

  expect(backend.getRequests('GET /health').length).toBeGreaterThan(4);
  expect(backend.getRequests('GET /health').length).toBeLessThan(14);
});

test('stale data is refreshed on return to the foreground', async () => {
  const { backend } = await renderApp({ routes });
  await setAppState('background');
  backend.updateRide(createCompletedRide());
  await advanceTime(60_000);

  await setAppState('active');

  expect(screen.getByRole('button', { name: /Completed/ })).toBeOnTheScreen();
});
