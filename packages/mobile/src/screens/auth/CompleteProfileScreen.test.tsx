// The first profile, and accepting changed terms.

import { screen } from '@testing-library/react-native';

import {
  createArea,
  createNewUser,
  createUser,
  renderApp,
} from '../../../test/support';
import { fillField, pressControl } from '../../../test/support/controls';

function renderAs(rider) {
  return renderApp({
    arrange({ backend }) {
      backend.data.user = rider;
    },
  });
}

async function fillContact() {
  await fillField('Name', 'Test Rider');
  await fillField('Phone number', '0991 12345');
}

async function acceptAndContinue() {
  await pressControl(/^I accept/, 'checkbox');
  await pressControl('Continue');
}

test('name, phone and the terms version are saved before Home opens', async () => {
  const { backend } = await renderAs(createNewUser());
  await fillContact();

  await acceptAndContinue();

  expect(backend.data.user).toMatchObject({
    name: 'Test Rider',
    phone: '0991 12345',
    acceptedTermsVersion: createArea().termsVersion,
  });
  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('nothing is saved until the terms are accepted', async () => {
  const { backend } = await renderAs(createNewUser());
  await fillContact();

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/accept the terms/);
  expect(backend.getRequests('PATCH /me')).toHaveLength(0);
});

test('a number that the server refuses is reported at its field', async () => {
  const { backend } = await renderAs(createNewUser());
  backend.failRoute('PATCH /me', 400, {
    code: 'validation_failed',
    fields: { phone: 'Must be a valid phone number' },
  });
  await fillContact();

  await acceptAndContinue();

  expect(screen.getByRole('alert')).toHaveTextContent(/valid number/);
});

test('reading the terms keeps what was typed', async () => {
  await renderAs(createNewUser());
  await fillContact();

  await pressControl('Terms of use');
  await pressControl('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Rider');
});

test('the rider can sign out instead', async () => {
  await renderAs(createNewUser());

  await pressControl('Sign out');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});

test('changed terms ask only for acceptance', async () => {
  await renderAs(createUser({ acceptedTermsVersion: 'old' }));
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();

  await acceptAndContinue();

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('terms that change while the form is open are asked for again', async () => {
  const { backend } = await renderAs(createNewUser());
  await fillContact();
  backend.data.area = createArea({ termsVersion: 'newer' });
  backend.failRoute('PATCH /me', 400, {
    code: 'validation_failed',
    fields: { acceptedTermsVersion: 'Must be the current version, newer' },
  });
  await acceptAndContinue();
  backend.restoreRoute('PATCH /me');

  await acceptAndContinue();

  expect(backend.data.user.acceptedTermsVersion).toBe('newer');
});
