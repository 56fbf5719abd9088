// The current ride's card on Home.

import { screen } from '@testing-library/react-native';

import {
  createApproachingRide,
  createBookedRide,
  DEMO_TRIP,
  renderApp,
} from '../../../test/support';

function queryCard(name = /^Your ride/) {
  return screen.queryByRole('button', { name });
}

test('is absent without a ride', async () => {
  await renderApp();
  expect(queryCard()).toBeNull();
});

test('reads as one sentence', async () => {
  await renderApp({ ride: createApproachingRide() });
  expect(
    queryCard(
      `Your ride, Arriving in 2 min, Wait at ${DEMO_TRIP.pickupStop.name}, AUB OR 204E`
    )
  ).toBeOnTheScreen();
});

test('opens the ride', async () => {
  const { user } = await renderApp({ ride: createBookedRide() });
  await user.press(queryCard());
  expect(screen.getByRole('button', { name: 'Cancel ride' })).toBeOnTheScreen();
});
