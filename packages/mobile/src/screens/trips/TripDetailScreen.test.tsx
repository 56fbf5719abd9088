// Trip detail.

import { screen } from '@testing-library/react-native';

import {
  applyChange,
  createBookedRide,
  createCancelledRide,
  createCompletedRide,
  createPayment,
  createRating,
  renderApp,
  waitUntilSettled,
} from '../../../test/support';

function renderDetail(ride, language = 'en') {
  return renderApp({
    language,
    routes: [
      { name: 'Tabs', params: { screen: 'Trips' } },
      { name: 'TripDetail', params: { rideId: ride.id } },
    ],
    arrange: ({ backend }) => backend.updateRide(ride),
  });
}

test('a paid ride shows net amount, VAT and total', async () => {
  await renderDetail(createCompletedRide());

  expect(screen.getByLabelText('Fare, net, €3.27')).toBeOnTheScreen();
  expect(screen.getByLabelText('VAT 7%, €0.23')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Paid with Visa.*4242, €3\.50/)
  ).toBeOnTheScreen();
});

test('a refunded ride also shows the correcting receipt', async () => {
  await renderDetail(
    createCompletedRide({ payment: createPayment({ status: 'refunded' }) })
  );

  expect(screen.getByLabelText(/Refunded to Visa.*-€3\.50/)).toBeOnTheScreen();
});

test('a shared receipt names the operator and the amounts', async () => {
  const { user, platform, backend } = await renderDetail(
    createCompletedRide(),
    'de'
  );

  await user.press(
    screen.getByRole('button', { name: 'Beleg 2027-000412 teilen' })
  );
  await waitUntilSettled();

  const [file] = platform.sharedFiles;
  expect(file.content).toContain(backend.data.area.operator.address);
  expect(file.content).toMatch(/MwSt\. 7\s%: 0,23\s€/);
});

test('a free cancellation says that nothing is charged', async () => {
  await renderDetail(createCancelledRide());

  expect(screen.getByText('No charge')).toBeOnTheScreen();
});

test('a rated ride shows its rating and offers no second one', async () => {
  await renderDetail(
    createCompletedRide({ rating: createRating({ stars: 4 }), canRate: false })
  );

  expect(screen.getByLabelText('Your rating: 4 of 5 stars')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rate ride' })).toBeNull();
});

test('a rated ride shows the tags of its rating', async () => {
  await renderDetail(
    createCompletedRide({
      rating: createRating({ tags: ['punctual', 'clean'] }),
    })
  );

  expect(screen.getByText('Punctual · Clean')).toBeOnTheScreen();
});

test('a queued rating takes the place of the offer to rate', async () => {
  const ride = createCompletedRide();
  const { context, setOffline } = await renderDetail(ride);
  await setOffline(true);

  await applyChange(() =>
    context.stores.ratingQueue
      .getState()
      .addRating({ rideId: ride.id, rating: { stars: 5 } })
  );

  expect(
    screen.getByText('Will be sent when you’re back online')
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rate ride' })).toBeNull();
});

test('"Ride back" plans the trip in reverse', async () => {
  const ride = createCompletedRide();
  const { user, context } = await renderDetail(ride);

  await user.press(screen.getByRole('button', { name: 'Ride back' }));
  await waitUntilSettled();

  expect(context.stores.tripDraft.getState()).toMatchObject({
    origin: { name: ride.destAddress, lat: ride.destLat },
    destination: { name: ride.originAddress, lat: ride.originLat },
  });
});

test('an active ride cannot be planned again', async () => {
  await renderDetail(createBookedRide());

  expect(screen.getByRole('button', { name: 'Follow ride' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ride again' })).toBeNull();
});
