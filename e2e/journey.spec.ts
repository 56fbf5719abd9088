// The whole product through its screens: from a fresh installation to a rating.

import { createUniqueEmail, expect, test, TEST_CARDS } from './support';
import { addCard, choosePlace, openTab, pressButton } from './support/screens';
import { signUpThroughScreens } from './support/signUp';

test('a new rider signs up, books, rides and rates, and is charged once', async ({
  page,
  phone,
  devConsole,
  trip,
}) => {
  const email = createUniqueEmail();

  function expectHeading(name: string | RegExp) {
    return expect(page.getByRole('heading', { name })).toBeVisible();
  }

  await test.step('sign up', async () => {
    await phone.openApp();
    await signUpThroughScreens(page, devConsole, email);
  });

  await test.step('search, and choose an offer', async () => {
    await choosePlace(page, /^To,/, trip.destination.name);
    await expectHeading('Choose a ride');
    await pressButton(page, 'Book');
  });

  const ride = await test.step('add a card, and pay', async () => {
    await addCard(page, TEST_CARDS.accepted);
    const booking = page.waitForResponse(
      response =>
        response.url().endsWith('/api/rides') &&
        response.request().method() === 'POST'
    );
    await pressButton(page, 'Pay & book');
    await expectHeading(/^(Walk \d|You’re at)/);
    return (await booking).json();
  });

  await test.step('ride', async () => {
    await devConsole.sendRideEvent(ride.id, 'assign_vehicle');
    await devConsole.sendRideEvent(ride.id, 'report_arrival');
    await expectHeading('Your shuttle is here');
    await devConsole.sendRideEvent(ride.id, 'confirm_boarding');
    await expectHeading(/^Drop-off/);
    await devConsole.sendRideEvent(ride.id, 'complete_dropoff');
  });

  await test.step('rate', async () => {
    await pressButton(page, 'Rate ride');
    await pressButton(page, '5 stars');
    await pressButton(page, 'Send rating');
    await expect(page.getByText('Thank you for your rating')).toBeVisible();
    await openTab(page, 'Trips');
    await expect(page.getByRole('button', { name: 'Completed' })).toBeVisible();
  });

  await expect
    .poll(() => devConsole.listPayments(ride.id))
    .toMatchObject([{ status: 'captured', amountCents: ride.fareCents }]);
});
