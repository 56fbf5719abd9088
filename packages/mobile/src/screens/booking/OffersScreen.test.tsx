// Offers.

import { screen } from '@testing-library/react-native';

import {
  OFFERS_ROUTES,
  planTrip,
} from '../../../dev/stand-ins/bookingScenario';
import {
  advanceTime,
  applyChange,
  createMobilityNeeds,
  createOffers,
  DEMO_TRIP,
  DESTINATION,
  getTimeIn,
  listAnnouncements,
  ORIGIN,
  renderApp,
  SERVER_TIME,
  SESSION_TOKEN,
  setAppState,
  waitUntilSettled,
} from '../../../test/support';
import {
  adjustControl,
  pressControl,
  queryHeading,
} from '../../../test/support/controls';
import { startSession } from '../../app/session';
import { MINUTE_MS } from '../../helpers/time';

async function renderOffers({ arrange, needs, ...scenario } = {}) {
  const app = await renderApp({
    ...scenario,
    routes: OFFERS_ROUTES,
    arrange(parts) {
      planTrip(parts);
      parts.backend.data.user.mobilityNeeds = createMobilityNeeds(needs);
      arrange?.(parts.backend);
    },
  });
  await waitUntilSettled();
  return {
    ...app,
    listOfferQueries: () =>
      app.backend.getRequests('GET /offers').map(({ query }) => query),
  };
}

test('the selected offer reads as one sentence with walk, stop, window and fare', async () => {
  await renderOffers();

  const sentence = screen.getByRole('radio', { checked: true }).props
    .accessibilityLabel;

  expect(sentence).toMatch(/^Pickup in 5\smin, €3\.50, .*Walk \d\smin/);
  expect(sentence).toContain(`${DEMO_TRIP.pickupStop.name}, 09:46–09:51`);
});

test('the chosen offer is booked, from the address of the current location', async () => {
  const { backend } = await renderOffers();

  await pressControl(/^Pickup in 14/, 'radio');
  await pressControl('Book');
  await pressControl('Pay & book');

  expect(backend.getRequests('POST /rides')).toMatchObject([
    {
      body: {
        offerId: 'offer-2',
        originAddress: ORIGIN.name,
        destAddress: DESTINATION.name,
      },
    },
  ]);
});

test('GPS noise does not request offers again', async () => {
  const { platform, listOfferQueries } = await renderOffers();

  await applyChange(() =>
    platform.geolocation.setPosition({ ...ORIGIN, lat: ORIGIN.lat + 0.0002 })
  );

  expect(listOfferQueries()).toHaveLength(1);
});

test('swapping requests offers for the way back', async () => {
  const { listOfferQueries } = await renderOffers();

  await pressControl('Swap start and destination');

  const [there, back] = listOfferQueries();
  expect(back).toMatchObject({ from: there.to, to: there.from });
});

test('a guest who signs in returns to fresh offers for the same trip', async () => {
  const { backend, context, listOfferQueries } = await renderOffers({
    session: 'guest',
  });
  await adjustControl('Passengers', 'increment');
  await pressControl('Book');

  await applyChange(() =>
    startSession(context, { token: SESSION_TOKEN, user: backend.data.user })
  );

  const [, asGuest, signedIn] = listOfferQueries();
  expect(signedIn).toEqual(asGuest);
  expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();
});

describe('passengers and needs', () => {
  test('the passenger count stays between 1 and 4', async () => {
    const { listOfferQueries } = await renderOffers();

    await adjustControl('Passengers', 'decrement');
    for (let step = 0; step < 4; step++) {
      await adjustControl('Passengers', 'increment');
    }

    expect(listOfferQueries().map(query => query.passengers)).toEqual([
      '1',
      '2',
      '3',
      '4',
    ]);
  });

  test('offers for the old count cannot be booked while new ones load', async () => {
    const { backend } = await renderOffers();
    backend.hangRoute('GET /offers');

    await adjustControl('Passengers', 'increment');

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('a child seat in the profile counts the child as a passenger', async () => {
    const { listOfferQueries } = await renderOffers({
      needs: { childSeatCount: 1 },
    });

    expect(listOfferQueries()).toMatchObject([
      { passengers: '2', childSeatCount: '1' },
    ]);
  });

  test('travelling alone drops the child seat', async () => {
    const { listOfferQueries } = await renderOffers({
      needs: { childSeatCount: 1 },
    });

    await adjustControl('Passengers', 'decrement');

    expect(listOfferQueries().at(-1)).toMatchObject({
      passengers: '1',
      childSeatCount: '0',
    });
  });

  test('needs for this trip change the offers but not the profile', async () => {
    const { backend, listOfferQueries } = await renderOffers();

    await pressControl('Mobility needs');
    await pressControl(/^More time to walk/, 'switch');
    await pressControl('Apply');

    expect(listOfferQueries().at(-1).walkingSpeed).toBe('slow');
    expect(backend.getRequests('PATCH /me')).toEqual([]);
  });
});

describe('expiry', () => {
  const VALIDITY_MS = 1200;

  async function renderExpiringOffers() {
    const app = await renderOffers({
      arrange: backend =>
        backend.setResponse(
          'GET /offers',
          createOffers({ expiresAt: getTimeIn(VALIDITY_MS / MINUTE_MS) })
        ),
    });
    app.backend.restoreRoute('GET /offers');
    return app;
  }

  test('offers are valid including `expiresAt`, then replaced with a notice and not booked', async () => {
    const { backend, listOfferQueries } = await renderExpiringOffers();

    await advanceTime(Date.parse(SERVER_TIME) + VALIDITY_MS - Date.now());
    expect(listOfferQueries()).toHaveLength(1);
    await waitUntilSettled();

    expect(listOfferQueries()).toHaveLength(2);
    expect(listAnnouncements()).toContainEqual(
      expect.stringContaining('Your offer expired')
    );
    expect(backend.getRequests('POST /rides')).toEqual([]);
  });

  test('nothing is requested while another screen covers Offers', async () => {
    const { listOfferQueries } = await renderExpiringOffers();

    await pressControl(/^To,/);
    await advanceTime(VALIDITY_MS);
    expect(listOfferQueries()).toHaveLength(1);
    await pressControl('Back');

    expect(listOfferQueries()).toHaveLength(2);
  });

  test('nothing is requested while the app is in the background', async () => {
    const { listOfferQueries } = await renderExpiringOffers();

    await setAppState('background');
    await advanceTime(VALIDITY_MS);
    await waitUntilSettled();

    expect(listOfferQueries()).toHaveLength(1);
  });
});

describe('no offers', () => {
  test('"No vehicle available now" can be retried', async () => {
    const { backend } = await renderOffers({
      arrange: backend => backend.setResponse('GET /offers', []),
    });
    expect(queryHeading('No vehicle available now')).toBeOnTheScreen();
    backend.restoreRoute('GET /offers');

    await pressControl('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('the needs that no vehicle meets are named', async () => {
    await renderOffers({
      needs: { requiresWheelchairAccess: true },
      arrange: backend => backend.setResponse('GET /offers', []),
    });

    expect(
      screen.getByText(/what you need: Wheelchair access/)
    ).toBeOnTheScreen();
  });

  test.each([
    [422, { code: 'no_stop_nearby', field: 'from' }, /distance of your start/],
    [422, { code: 'outside_service_area', field: 'to' }, /Your destination is/],
    [422, { code: 'trip_too_short' }, /at least 200 m apart/],
    [
      422,
      { code: 'outside_service_hours', nextServiceAt: getTimeIn(60) },
      /Today, 10:41/,
    ],
    [503, { code: 'dispatch_unavailable' }, /can’t reach our shuttles/],
  ])('%d %j is explained', async (status, details, expectedText) => {
    await renderOffers({
      arrange: backend => backend.failRoute('GET /offers', status, details),
    });

    expect(
      await screen.findByText(expectedText, {}, { timeout: 4000 })
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });

  test('offers arrive by themselves when the connection returns', async () => {
    const { setOffline } = await renderOffers({ isOffline: true });
    expect(queryHeading('Booking needs a connection')).toBeOnTheScreen();

    await setOffline(false);

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });
});
