// The real bottom sheet and the controls attached to it, which Jest replaces.

import { expect, test } from './support';
import { pressButton } from './support/screens';

test('"Show my location" zooms in far enough to show stops', async ({
  page,
  phone,
  rider,
}) => {
  await phone.openApp({ rider });
  await expect(page.getByTestId('rider-marker')).toBeVisible();
  await expect(page.getByTestId('nearby-stop-marker')).toHaveCount(0);

  await pressButton(page, 'Show my location');

  await expect(page.getByTestId('nearby-stop-marker')).not.toHaveCount(0);
});

test('the handle collapses the sheet without dragging', async ({
  page,
  phone,
  rider,
}) => {
  await phone.openApp({ rider });
  const shortcut = page.getByRole('button', { name: /^Work/ });
  await expect(shortcut).toBeInViewport();

  await pressButton(page, 'Show or hide details');

  await expect(shortcut).not.toBeInViewport();
});
