// Signs a new rider up through the app's screens.

import type { Page } from '@playwright/test';

import type { DevConsole } from './DevConsole';
import { pressButton } from './screens';

/** Starts at the e-mail field of Welcome or of a guest's sign-in. */
export async function signUpThroughScreens(
  page: Page,
  devConsole: DevConsole,
  email: string
): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a code');
  const codeField = page.getByLabel('Six-digit code');
  // The screen opens once the mail is sent, so the newest code is this one.
  await codeField.waitFor();
  await codeField.fill(await devConsole.waitForSignInCode(email));

  await page.getByRole('textbox', { name: 'Name' }).fill('Test Rider');
  await page.getByLabel('Phone number').fill('030 23125000');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
}
