// From Home to a booked ride, against the real server.

import type { Page } from '@playwright/test';

import { createUniqueEmail, expect, test, TEST_CARDS } from './support';
import { addCard, choosePlace, pressButton } from './support/screens';
import { signUpThroughScreens } from './support/signUp';

function getRideHeading(page: Page) {
  return page.getByRole('heading', { name: /^(Walk \d|You’re at)/ });
}

test('acceptance check 2: out of area', async ({
  page,
  phone,
  rider,
  trip,
}) => {
  const { destination } = trip;
  await rider.savePlace('Airport', {
    ...destination,
    lat: destination.lat + 1,
  });
  await phone.openApp({ rider });

  await pressButton(page, /^To,/);
  await pressButton(page, /^Airport/);

  await expect(page.getByRole('alert')).toContainText(
    'Outside the service area'
  );
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('acceptance check 3: offers shown', async ({
  page,
  phone,
  rider,
  trip,
}) => {
  await phone.openApp({ rider });
  const response = page.waitForResponse('**/api/offers?*');

  await choosePlace(page, /^To,/, trip.destination.name);

  const [offer] = await (await response).json();
  const card = page.getByRole('radio', { checked: true });
  await expect(card).toContainText(offer.originStop.name);
  await expect(card).toContainText(`Walk ${offer.walkToStopMinutes} min`);
  await expect(card).toContainText(/\d\d:\d\d–\d\d:\d\d/);
  await expect(card).toContainText(`€${(offer.fareCents / 100).toFixed(2)}`);
});

test('acceptance check 4: expired offer', async ({
  page,
  phone,
  rider,
  devConsole,
}) => {
  const ledgerBefore = await devConsole.listPayments();
  await phone.openApp({ rider });
  await pressButton(page, /^Work/);
  await expect(page.getByRole('button', { name: 'Book' })).toBeEnabled();
  await devConsole.advanceClock(91);
  const newOffers = page.waitForResponse('**/api/offers?*');

  await pressButton(page, 'Book');

  await newOffers;
  await expect(page.getByText('Your offer expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book' })).toBeEnabled();
  expect(await devConsole.listPayments()).toHaveLength(ledgerBefore.length);
  expect(await rider.listRides()).toEqual([]);
});

test('acceptance check 5: booking', async ({
  page,
  phone,
  rider,
  trip,
  devConsole,
}) => {
  await phone.openApp({ rider });

  await choosePlace(page, /^To,/, trip.destination.name);
  await pressButton(page, 'Book');
  await pressButton(page, 'Pay & book');

  await expect(getRideHeading(page)).toBeVisible();
  await expect(page.getByTestId('walk-route').last()).toBeAttached();
  await expect(page.getByText(/reserved on Visa/)).toBeVisible();
  const ride = await rider.getNewestRide();
  expect(await devConsole.listPayments(ride.id)).toMatchObject([
    { status: 'authorized', amountCents: ride.fareCents },
  ]);
});

test('booking takes three taps from Home', async ({
  page,
  phone,
  rider,
  trip,
}) => {
  await phone.openApp({ rider });

  await pressButton(page, /^Work/);
  await pressButton(page, 'Book');
  await pressButton(page, 'Pay & book');

  await expect(getRideHeading(page)).toBeVisible();
  expect(await rider.getNewestRide()).toMatchObject({
    state: 'booked',
    originAddress: trip.origin.name,
    destAddress: trip.destination.name,
  });
});

test('with the location refused, the start is typed and the walk has no blue dot', async ({
  page,
  phone,
  rider,
  trip,
}) => {
  await phone.openApp({ rider, locationPermission: 'undetermined' });
  await phone.setLocationPermission('denied');

  await pressButton(page, /^Work/);
  await choosePlace(page, /^From, Enter a start address/, trip.origin.name);
  await pressButton(page, 'Book');
  await pressButton(page, 'Pay & book');

  await expect(getRideHeading(page)).toBeVisible();
  await expect(page.getByTestId('rider-marker')).toHaveCount(0);
});

test('a reload during a booking whose response was lost ends in one ride', async ({
  page,
  phone,
  rider,
  devConsole,
}) => {
  await phone.openApp({ rider });
  await page.route('**/api/rides', async route => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, /^Work/);
  await pressButton(page, 'Book');
  await pressButton(page, 'Pay & book');
  await expect(page.getByText('Checking your booking')).toBeVisible();

  await phone.restartApp();
  await expect(page.getByText('Checking your booking')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(getRideHeading(page)).toBeVisible();
  expect(await rider.listRides()).toHaveLength(1);
  const ride = await rider.getNewestRide();
  expect(await devConsole.listPayments(ride.id)).toMatchObject([
    { status: 'authorized' },
  ]);
});

test('after a declined card, another card books the ride', async ({
  page,
  phone,
  createRider,
}) => {
  const rider = await createRider({ cardNumber: TEST_CARDS.insufficientFunds });
  await phone.openApp({ rider });
  await pressButton(page, /^Work/);
  await pressButton(page, 'Book');
  await pressButton(page, 'Pay & book');
  await expect(page.getByRole('alert')).toContainText('isn’t enough money');
  expect(await rider.listRides()).toEqual([]);

  await pressButton(page, 'Use another card');
  await addCard(page, TEST_CARDS.accepted);
  await pressButton(page, 'Pay & book');

  await expect(getRideHeading(page)).toBeVisible();
  expect((await rider.getNewestRide()).payment).toMatchObject({
    status: 'authorized',
    methodLast4: TEST_CARDS.accepted.slice(-4),
  });
});

test('a guest keeps the trip through sign-up and books it', async ({
  page,
  phone,
  trip,
  devConsole,
}) => {
  await phone.openApp();
  await pressButton(page, 'Check a fare first');
  await choosePlace(page, /^To,/, trip.destination.name);
  await pressButton(page, 'Increase: Passengers');
  await pressButton(page, 'Book');

  await signUpThroughScreens(page, devConsole, createUniqueEmail());
  await pressButton(page, 'Book');
  await addCard(page, TEST_CARDS.accepted);
  const response = page.waitForResponse('**/api/rides');
  await pressButton(page, 'Pay & book');

  expect(await (await response).json()).toMatchObject({
    passengers: 2,
    destAddress: trip.destination.name,
  });
  await expect(getRideHeading(page)).toBeVisible();
});
