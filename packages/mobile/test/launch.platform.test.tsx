// The app's start, on both platforms.

import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './support';

test('a signed-in rider starts on the tabs', async () => {
  await renderApp();

  expect(screen.getByText('Trips')).toBeOnTheScreen();
});

test('the app starts from its cache while offline', async () => {
  const { setOffline, restartApp } = await renderApp();
  await setOffline(true);

  await restartApp();

  expect(screen.getByText('Trips')).toBeOnTheScreen();
});

test('a first start that failed can be retried', async () => {
  const { backend, user } = await renderApp({
    arrange: ({ backend }) =>
      backend.failRoute('GET /area', 429, { code: 'rate_limited' }),
  });
  await advanceTime(10_000);
  backend.restoreRoute('GET /area');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Trips')).toBeOnTheScreen();
});
