// Reaches the current ride's screen.

import type { Page } from '@playwright/test';

export async function openRideFromHome(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Your ride/ }).click();
}
