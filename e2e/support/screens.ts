// Steps on the app's screens that several journeys share.

import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Opens address search with the button `field`, and picks the place `name`. */
export async function choosePlace(
  page: Page,
  field: string | RegExp,
  name: string
): Promise<void> {
  await pressButton(page, field);
  await page
    .getByRole('textbox', { name: 'Address, place or stop' })
    .fill(name);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await page
    .getByRole('button', { name: `${name},` })
    .first()
    .click();
}

export async function addCard(page: Page, cardNumber: string): Promise<void> {
  const expiryYear = new Date().getFullYear() + 4;
  await pressButton(page, 'Add a card');
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry date').fill(`08/${expiryYear}`);
  await page.getByLabel('Security code').fill('123');
  await page.getByLabel('Name on card').fill('Test Rider');
  await pressButton(page, 'Save card');
}
