// The mobility needs in the profile.

import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support';
import { adjustControl, pressControl } from '../../../test/support/controls';

function renderNeeds() {
  return renderApp({ routes: [{ name: 'Tabs' }, { name: 'MobilityNeeds' }] });
}

test('saved needs apply to the next trip', async () => {
  const { backend } = await renderNeeds();

  await pressControl(/^Wheelchair access/, 'switch');
  await adjustControl('Child seats', 'increment');
  await pressControl('Save');
  await pressControl(/^Work/);

  expect(backend.getRequests('GET /offers')).toMatchObject([
    { query: { requiresWheelchairAccess: 'true', childSeatCount: '1' } },
  ]);
});

test('wheelchair access implies step-free routes', async () => {
  await renderNeeds();

  await pressControl(/^Wheelchair access/, 'switch');

  expect(screen.getByRole('switch', { name: /^Step-free/ })).toBeChecked();
});

test('a failed save is shown and loses nothing', async () => {
  const { backend } = await renderNeeds();
  backend.failRoute('PATCH /me', 500, { code: 'internal_error' });

  await pressControl(/^Step-free/, 'switch');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByRole('switch', { name: /^Step-free/ })).toBeChecked();
});
