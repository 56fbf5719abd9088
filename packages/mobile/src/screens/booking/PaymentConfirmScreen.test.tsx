// Payment confirm.

import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  PAYMENT_ROUTES,
  planTrip,
} from '../../../dev/stand-ins/bookingScenario';
import {
  advanceTime,
  applyChange,
  createArea,
  createBookedRide,
  createCompletedRide,
  createOffers,
  createSecondCard,
  DESTINATION,
  getTimeIn,
  renderApp,
  RIDE_ID,
  waitUntilSettled,
} from '../../../test/support';
import { pressControl, queryHeading } from '../../../test/support/controls';
import { REQUEST_TIMEOUT_MS } from '../../services/client';

const RIDE_HEADING = /^Walk \d/;
const FIRST_RETRY_DELAY_MS = 1000;

async function renderPayment(scenario) {
  const app = await renderApp({
    routes: PAYMENT_ROUTES,
    arrange(parts) {
      planTrip(parts);
      parts.backend.data.paymentMethods.push(createSecondCard());
      parts.backend.data.offers = createOffers({ expiresAt: getTimeIn(10) });
    },
    ...scenario,
  });
  return {
    ...app,
    listBookingBodies: () =>
      app.backend.getRequests('POST /rides').map(({ body }) => body),
  };
}

/** Moves the server's clock past `expiresAt`, and lets the app learn of it. */
function expireOffer({ backend, context }) {
  backend.setServerTime(getTimeIn(2));
  return applyChange(() => context.api.GET('/health'));
}

/** Returns a function that presses Android's back button. */
function spyOnBackButton() {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return () => applyChange(addListener.mock.calls[0][1]);
}

test('the German order button states the obligation to pay', async () => {
  await renderPayment({ language: 'de' });

  expect(screen.getByLabelText(/^Gesamt · 1 Person, 3,50 €/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Zahlungspflichtig buchen' })
  ).toBeEnabled();
});

test('a double tap books once', async () => {
  const { listBookingBodies } = await renderPayment();
  const button = screen.getByRole('button', { name: 'Pay & book' });

  await applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listBookingBodies()).toHaveLength(1);
});

test('going back from the booked ride leads to an empty Home', async () => {
  const pressBack = spyOnBackButton();
  await renderPayment();
  await pressControl('Pay & book');
  expect(queryHeading(RIDE_HEADING)).toBeOnTheScreen();

  await pressBack();

  expect(
    screen.getByRole('button', { name: 'To, Enter a destination' })
  ).toBeOnTheScreen();
});

test('offline, the order button is disabled with the reason', async () => {
  await renderPayment({ isOffline: true });

  expect(screen.getByText('Booking needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay & book' })).toBeDisabled();
});

describe('refusals', () => {
  test('a declined card shows the reason, and another card books the same offer', async () => {
    const { backend, listBookingBodies } = await renderPayment();
    backend.failRoute('POST /rides', 422, {
      code: 'declined',
      reason: 'insufficient_funds',
    });
    await pressControl('Pay & book');
    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t enough money/);
    backend.restoreRoute('POST /rides');

    await pressControl('Use another card');
    await pressControl(/^Mastercard/, 'radio');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressControl('Pay & book');

    expect(listBookingBodies()).toMatchObject([
      { offerId: 'offer-1', paymentMethodId: 'card-1' },
      { offerId: 'offer-1', paymentMethodId: 'card-2' },
    ]);
  });

  test('a processor outage can be retried', async () => {
    const { backend } = await renderPayment();
    backend.failRoute('POST /rides', 503, { code: 'processor_unavailable' });

    await pressControl('Pay & book');

    expect(screen.getByRole('alert')).toHaveTextContent(/haven’t been charged/);
    expect(screen.getByRole('button', { name: 'Pay & book' })).toBeEnabled();
  });

  test.each([
    [409, 'booking_refused'],
    [503, 'dispatch_unavailable'],
  ])('%d %s leads on to new offers', async (status, code) => {
    const { backend } = await renderApp();
    backend.failRoute('POST /rides', status, { code });
    await pressControl(/^Work/);
    await pressControl('Book');
    await pressControl('Pay & book');

    await pressControl('Show new offers');

    expect(backend.getRequests('GET /offers')).toHaveLength(2);
  });

  test('a ride that is already active can be opened', async () => {
    const { backend } = await renderPayment();
    backend.updateRide(createBookedRide());
    backend.failRoute('POST /rides', 409, {
      code: 'ride_already_active',
      rideId: RIDE_ID,
    });
    await pressControl('Pay & book');

    await pressControl('Show my ride');

    expect(queryHeading(RIDE_HEADING)).toBeOnTheScreen();
  });

  test('new terms can be accepted while the last ride is still on Home', async () => {
    const { backend } = await renderPayment({ ride: createCompletedRide() });
    backend.data.area = createArea({ termsVersion: 'newer' });
    backend.failRoute('POST /rides', 422, { code: 'profile_incomplete' });

    await pressControl('Pay & book');

    expect(queryHeading('Our terms have changed')).toBeOnTheScreen();
  });

  test('an offer that the server finds expired is replaced, not rebooked', async () => {
    const { backend, listBookingBodies } = await renderPayment();
    backend.failRoute('POST /rides', 409, { code: 'offer_expired' });

    await pressControl('Pay & book');

    expect(screen.getByText(/^Your offer expired/)).toBeOnTheScreen();
    expect(listBookingBodies()).toHaveLength(1);
  });

  test('the chosen card survives an offer that expires on screen', async () => {
    const app = await renderPayment();
    await pressControl('Change payment method');
    await pressControl(/^Mastercard/, 'radio');

    await expireOffer(app);
    await pressControl('Book');

    expect(screen.getByLabelText(/^Mastercard/)).toBeOnTheScreen();
  });
});

describe('unknown outcome', () => {
  test.each([
    ['a lost response', backend => backend.disconnectRoute('POST /rides')],
    [
      'booking_in_progress',
      backend =>
        backend.failRoute('POST /rides', 409, { code: 'booking_in_progress' }),
    ],
    [
      'an unrecognized 5xx',
      backend =>
        backend.failRoute('POST /rides', 500, { code: 'internal_error' }),
    ],
  ])('after %s the same request is repeated', async (_cause, injectFault) => {
    const { backend, listBookingBodies } = await renderPayment();
    injectFault(backend);

    await pressControl('Pay & book');
    expect(queryHeading('Checking your booking')).toBeOnTheScreen();
    backend.restoreRoute('POST /rides');
    await advanceTime(FIRST_RETRY_DELAY_MS);
    await waitUntilSettled();

    expect(queryHeading(RIDE_HEADING)).toBeOnTheScreen();
    expect(listBookingBodies().at(-1)).toEqual(listBookingBodies()[0]);
  });

  test('a request that times out is being checked, not failed', async () => {
    const { backend } = await renderPayment();
    backend.hangRoute('POST /rides');
    await pressControl('Pay & book');

    await applyChange(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

    expect(queryHeading('Checking your booking')).toBeOnTheScreen();
  });

  test('the request is stored before it is sent', async () => {
    const { backend, platform } = await renderPayment();
    let storedValue;
    backend.setHandler('POST /rides', () => {
      storedValue = platform.storage.getItem('pendingBooking');
      return createBookedRide();
    });

    await pressControl('Pay & book');

    expect(storedValue).toContain('offer-1');
  });

  test('neither going back nor the offer’s expiry abandons the check', async () => {
    const pressBack = spyOnBackButton();
    const app = await renderPayment();
    app.backend.disconnectRoute('POST /rides');
    await pressControl('Pay & book');

    await pressBack();
    await expireOffer(app);

    expect(queryHeading('Checking your booking')).toBeOnTheScreen();
  });

  test('a relaunch goes on checking until the ride is known', async () => {
    const { backend, restartApp } = await renderPayment();
    backend.disconnectRoute('POST /rides');
    await pressControl('Pay & book');

    await restartApp();
    expect(queryHeading('Checking your booking')).toBeOnTheScreen();
    backend.restoreRoute('POST /rides');
    await advanceTime(FIRST_RETRY_DELAY_MS);
    await waitUntilSettled();

    expect(queryHeading(RIDE_HEADING)).toBeOnTheScreen();
  });

  test('a relaunch that finds the offer expired shows offers for the same trip', async () => {
    const { backend, restartApp } = await renderPayment();
    backend.disconnectRoute('POST /rides');
    await pressControl('Pay & book');
    backend.failRoute('POST /rides', 409, { code: 'offer_expired' });

    await restartApp();
    await waitUntilSettled();

    expect(screen.getByText(/^Your offer expired/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: `To, ${DESTINATION.name}` })
    ).toBeOnTheScreen();
  });
});
