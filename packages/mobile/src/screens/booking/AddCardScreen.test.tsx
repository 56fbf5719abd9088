// Add card.

import { screen } from '@testing-library/react-native';

import { PAYMENT_ROUTES } from '../../../dev/stand-ins/bookingScenario';
import { renderApp } from '../../../test/support';
import { fillField, pressControl } from '../../../test/support/controls';

function renderAddCard() {
  return renderApp({ routes: [...PAYMENT_ROUTES, { name: 'AddCard' }] });
}

async function fillCardForm() {
  await fillField('Card number', '5555-5555 5555-4444');
  await fillField('Expiry date', '08/2031');
  await fillField('Security code', '123');
  await fillField('Name on card', ' Test Rider ');
}

test('a pasted number and an autofilled expiry are accepted', async () => {
  const { backend } = await renderAddCard();

  await fillCardForm();
  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('08/31');
  await pressControl('Save card');

  expect(backend.getRequests('POST /payment-methods')[0].body).toEqual({
    cardNumber: '5555555555554444',
    expiryMonth: 8,
    expiryYear: 2031,
    cvc: '123',
    holderName: 'Test Rider',
  });
});

test('a card added during a booking pays for it', async () => {
  const { backend } = await renderAddCard();

  await fillCardForm();
  await pressControl('Save card');
  await pressControl('Pay & book');

  expect(backend.getRequests('POST /rides')[0].body.paymentMethodId).toBe(
    'card-4444'
  );
});

test('an empty form shows an error at each field and sends nothing', async () => {
  const { backend } = await renderAddCard();

  await pressControl('Save card');

  expect(screen.getAllByRole('alert')).toHaveLength(4);
  expect(backend.getRequests('POST /payment-methods')).toEqual([]);
});

test('a refused card shows the reason and keeps what was typed', async () => {
  const { backend } = await renderAddCard();
  backend.failRoute('POST /payment-methods', 422, {
    code: 'declined',
    reason: 'card_declined',
  });

  await fillCardForm();
  await pressControl('Save card');

  expect(screen.getByRole('alert')).toHaveTextContent(/Your bank declined/);
  expect(screen.getByLabelText('Security code')).toHaveDisplayValue('123');
});

test('going back asks before typed details are discarded', async () => {
  await renderAddCard();
  await fillField('Card number', '5555');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
