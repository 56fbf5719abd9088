// The rider's location across screens and pauses.

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  queryMapElement,
  renderApp,
  setAppState,
} from '../../test/support';
import { pressControl } from '../../test/support/controls';
import { MAX_WATCH_PAUSE_MS } from '../stores/locationStore';

/** Leaves the app for `durationMs`, after which the phone reports no fix. */
async function returnWithoutFix(platform, durationMs) {
  await setAppState('background');
  platform.geolocation.watchPosition = () => () => undefined;
  await advanceTime(durationMs);
  await setAppState('active');
}

test('access that was granted in Settings is used on return', async () => {
  const { platform } = await renderApp({ locationPermission: 'denied' });
  await setAppState('background');
  platform.geolocation.setPermission('granted');

  await setAppState('active');

  expect(
    screen.getByRole('button', { name: 'From, Current location' })
  ).toBeOnTheScreen();
});

test('the last position is kept after a short absence', async () => {
  const { platform } = await renderApp();

  await returnWithoutFix(platform, MAX_WATCH_PAUSE_MS - 1000);

  expect(queryMapElement('rider-marker')).not.toBeNull();
});

test('the last position is discarded after a long absence', async () => {
  const { platform } = await renderApp();

  await returnWithoutFix(platform, MAX_WATCH_PAUSE_MS + 1000);

  expect(queryMapElement('rider-marker')).toBeNull();
});

test('a screen that takes over the watch keeps the position', async () => {
  const { platform, context } = await renderApp();
  await advanceTime(MAX_WATCH_PAUSE_MS + 1000);
  platform.geolocation.watchPosition = () => () => undefined;

  await pressControl(/^To,/);

  expect(context.stores.location.getState().coordinate).not.toBeNull();
});
