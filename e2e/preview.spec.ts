// The preview's desktop page: the phone frame and its controls.

import { expect, test } from './support';

test.use({ viewport: { width: 1280, height: 900 } });

test('the controls show the test login', async ({ page, devConsole }) => {
  const { email } = await devConsole.getTestLogin();

  await page.goto('/');

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('the controls show the newest sign-in code', async ({
  page,
  rider,
  devConsole,
}) => {
  const code = await devConsole.waitForSignInCode(rider.email);

  await page.goto('/');

  await expect(page.getByRole('button', { name: code })).toBeVisible();
});

test('the network control takes the app offline', async ({
  page,
  phone,
  rider,
}) => {
  await phone.openApp({ rider });
  const app = page.frameLocator('iframe');
  await app.getByText('Trips').click();

  await page.getByRole('button', { name: 'Offline' }).click();

  await expect(app.getByText('Offline').last()).toBeVisible();
});

test('the text size control scales the text', async ({
  page,
  phone,
  rider,
}) => {
  await phone.openApp({ rider });
  const heading = page.frameLocator('iframe').getByRole('heading').first();
  const getFontSize = () =>
    heading.evaluate(element => parseFloat(getComputedStyle(element).fontSize));
  const normalFontSize = await getFontSize();

  await page.getByRole('button', { name: '200%' }).click();

  await expect(async () => {
    expect(await getFontSize()).toBeGreaterThan(normalFontSize);
  }).toPass();
});
