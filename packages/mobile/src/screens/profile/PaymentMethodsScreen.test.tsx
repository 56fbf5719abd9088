// Choosing the default card, and removing a card.

import { screen } from '@testing-library/react-native';

import {
  createCard,
  createProfileRoutes,
  createSecondCard,
  renderApp,
} from '../../../test/support';
import { pressControl } from '../../../test/support/controls';

function renderCards(cards = [createCard(), createSecondCard()]) {
  return renderApp({
    routes: createProfileRoutes({ name: 'PaymentMethods' }),
    arrange({ backend }) {
      backend.data.paymentMethods = cards;
    },
  });
}

async function chooseMastercard() {
  await pressControl(/^Mastercard/, 'radio');
}

test('a rider without a card can add one', async () => {
  await renderCards([]);

  await pressControl('Add a card');

  expect(screen.getByLabelText('Card number')).toBeOnTheScreen();
});

test('the chosen card becomes the default', async () => {
  await renderCards();

  await chooseMastercard();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    /^Mastercard.*Default/
  );
});

test('a failed choice is shown and keeps the default', async () => {
  const { setOffline } = await renderCards();
  await setOffline(true);

  await chooseMastercard();

  expect(screen.getByText(/can’t reach Ortolo/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Visa/ })).toBeChecked();
});

test('a removed card leaves the list', async () => {
  await renderCards();
  await pressControl(/^Remove Mastercard/);

  await pressControl('Remove card');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Visa/);
});
