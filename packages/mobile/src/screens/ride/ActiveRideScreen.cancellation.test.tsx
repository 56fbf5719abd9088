// Cancelling a ride: free, with a fee, with a changed fee, and offline.

import { screen } from '@testing-library/react-native';

import {
  createApproachingRide,
  createBookedRide,
  createOnBoardRide,
  FARE_CENTS,
} from '../../../test/support';
import { pressControl } from '../../../test/support/controls';
import { renderRideScreen } from '../../../test/support/rideScreen';

const CANCEL_ROUTE = 'POST /rides/{id}/cancel';

function listAcceptedFees(backend) {
  return backend
    .getRequests(CANCEL_ROUTE)
    .map(({ body }) => body.acceptedFeeCents);
}

test('a free cancellation accepts no fee', async () => {
  const { backend } = await renderRideScreen(createBookedRide());
  await pressControl('Cancel ride');
  await pressControl('Cancel for free');
  expect(listAcceptedFees(backend)).toEqual([0]);
  expect(
    screen.getByRole('heading', { name: 'Ride cancelled' })
  ).toBeOnTheScreen();
});

test('a late cancellation accepts the fee that it shows', async () => {
  const { backend } = await renderRideScreen(createApproachingRide());
  await pressControl('Cancel ride');
  await pressControl('Cancel and pay €3.50');
  expect(listAcceptedFees(backend)).toEqual([FARE_CENTS]);
  expect(screen.getByText('€3.50 cancellation fee paid')).toBeOnTheScreen();
});

test('"Keep my ride" cancels nothing', async () => {
  const { backend } = await renderRideScreen(createBookedRide());
  await pressControl('Cancel ride');
  await pressControl('Keep my ride');
  expect(screen.queryByText('Cancel this ride?')).toBeNull();
  expect(listAcceptedFees(backend)).toEqual([]);
});

test('the question shows the current fee, not the cached one', async () => {
  const { backend } = await renderRideScreen(
    createApproachingRide({ cancellationFeeCents: 0 })
  );
  backend.data.rides = [createApproachingRide()];
  await pressControl('Cancel ride');
  expect(
    screen.getByRole('button', { name: 'Cancel and pay €3.50' })
  ).toBeOnTheScreen();
});

test('a fee that rose meanwhile is asked for again, never accepted unseen', async () => {
  const { backend } = await renderRideScreen(createBookedRide());
  backend.failRoute(CANCEL_ROUTE, 409, {
    code: 'cancellation_fee_changed',
    feeCents: FARE_CENTS,
  });
  await pressControl('Cancel ride');
  await pressControl('Cancel for free');
  expect(screen.getByText('The fee has changed')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Cancel and pay €3.50' })
  ).toBeOnTheScreen();
  expect(listAcceptedFees(backend)).toEqual([0]);
});

test('a cancellation that loses against boarding says so', async () => {
  const { backend } = await renderRideScreen(createApproachingRide());
  await pressControl('Cancel ride');
  backend.data.rides = [createOnBoardRide()];
  backend.failRoute(CANCEL_ROUTE, 409, { code: 'ride_not_cancellable' });
  await pressControl('Cancel and pay €3.50');
  expect(
    screen.getByText('This ride can no longer be cancelled')
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: /^Drop-off in/ })
  ).toBeOnTheScreen();
});

test('a failed request keeps the question open with the reason', async () => {
  const { backend } = await renderRideScreen(createBookedRide());
  backend.failRoute(CANCEL_ROUTE, 429, { code: 'rate_limited' });
  await pressControl('Cancel ride');
  await pressControl('Cancel for free');
  expect(screen.getByText(/too many attempts/)).toBeOnTheScreen();
});

test('offline, cancelling is disabled, with the reason and the support number', async () => {
  await renderRideScreen(createBookedRide(), { isOffline: true });
  expect(screen.getByRole('button', { name: 'Cancel ride' })).toBeDisabled();
  expect(
    screen.getByText(/^Cancelling needs a connection.+\+49/)
  ).toBeOnTheScreen();
});

test('going offline disables an open question', async () => {
  const { setOffline } = await renderRideScreen(createBookedRide());
  await pressControl('Cancel ride');
  await setOffline(true);
  expect(
    screen.getByRole('button', { name: 'Cancel for free' })
  ).toBeDisabled();
});
