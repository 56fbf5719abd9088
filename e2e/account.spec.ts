// Sign-up, saved places and account deletion, against the real server.

import type { Page } from '@playwright/test';

import { createUniqueEmail, expect, test } from './support';
import { choosePlace, openTab, pressButton } from './support/screens';
import { signUpThroughScreens } from './support/signUp';

async function openSavedPlaces(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Saved places/);
}

async function openSearchFromSavedPlaces(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, /^To,/);
  await expect(
    page.getByRole('heading', { name: 'Saved places' })
  ).toBeVisible();
}

async function startDeletion(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Your data and account');
  await pressButton(page, 'Delete account');
}

test('acceptance check 1: sign-up', async ({ page, phone, devConsole }) => {
  await phone.openApp();

  await signUpThroughScreens(page, devConsole, createUniqueEmail());

  await expect(page.getByRole('heading', { name: 'Where to?' })).toBeVisible();
  await openTab(page, 'Trips');
  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('acceptance check 12: saved place', async ({
  page,
  phone,
  createRider,
  trip,
}) => {
  const { name: address } = trip.destination;
  await phone.openApp({ rider: await createRider({ hasSavedPlace: false }) });
  await openSavedPlaces(page);
  await choosePlace(page, 'Add home', address);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Delete Home' })).toBeVisible();
  await openSearchFromSavedPlaces(page);
  await expect(
    page.getByRole('button', { name: `Home, ${address}` })
  ).toBeVisible();
  await pressButton(page, 'Back');

  await openSavedPlaces(page);
  await pressButton(page, 'Delete Home');
  await pressButton(page, 'Delete place');

  await openSearchFromSavedPlaces(page);
  await expect(page.getByRole('button', { name: address })).toHaveCount(0);
});

test('the server’s language follows the app’s', async ({
  page,
  phone,
  rider,
}) => {
  await phone.openApp({ rider });
  await openTab(page, 'Profile');
  await pressButton(page, /^Language/);

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect
    .poll(async () => (await rider.api.GET('/me')).data?.language)
    .toBe('de');
});

test('signing out ends the session on the server', async ({
  page,
  phone,
  rider,
}) => {
  await phone.openApp({ rider });
  await openTab(page, 'Profile');

  await pressButton(page, 'Sign out');

  await expect
    .poll(async () => (await rider.api.GET('/me')).response.status)
    .toBe(401);
});

test('account deletion', async ({
  page,
  phone,
  rider,
  devConsole,
  queryRows,
}) => {
  await phone.openApp({ rider });
  await startDeletion(page);

  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(
    await queryRows('select email, name, phone from users where id = $1', [
      rider.session.user.id,
    ])
  ).toEqual([{ email: null, name: null, phone: null }]);

  // The same address starts again as a new rider.
  await signUpThroughScreens(page, devConsole, rider.email);
  await openSavedPlaces(page);
  await expect(
    page.getByRole('heading', { name: 'Add home or work' })
  ).toBeVisible();
});

test('account deletion is blocked during a ride', async ({
  page,
  phone,
  rider,
}) => {
  await rider.bookRide();
  await phone.openApp({ rider });
  await expect(page.getByRole('button', { name: /^Your ride/ })).toBeVisible();

  await startDeletion(page);

  await expect(page.getByText('You have a ride in progress')).toBeVisible();
});
