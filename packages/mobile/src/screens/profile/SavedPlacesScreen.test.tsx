// Listing, adding, renaming and deleting saved places.

import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  applyChange,
  createProfileRoutes,
  HOME,
  renderApp,
  STATION,
} from '../../../test/support';
import { fillField, pressControl } from '../../../test/support/controls';

const routes = createProfileRoutes({ name: 'SavedPlaces' });
const addRoutes = [
  ...routes,
  { name: 'AddSavedPlace', params: { place: { ...STATION, detail: null } } },
];

function enterLabel(label) {
  return fillField('Name of the place', label);
}

test('a rider without places is asked to add home or work', async () => {
  await renderApp({
    routes,
    arrange: ({ backend }) => backend.setResponse('GET /saved-places', []),
  });

  expect(screen.getByText('Add home or work')).toBeOnTheScreen();
});

test('pulling the list loads it again', async () => {
  const { backend } = await renderApp({ routes });
  backend.data.savedPlaces = [];

  await applyChange(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
  );

  expect(screen.getByText('Add home or work')).toBeOnTheScreen();
});

test('a saved place appears in the list', async () => {
  await renderApp({ routes: addRoutes });
  await enterLabel(' Trains ');

  await pressControl('Save');

  expect(
    screen.getByRole('button', { name: `Rename Trains, ${STATION.name}` })
  ).toBeOnTheScreen();
});

test('a place needs a name', async () => {
  await renderApp({ routes: addRoutes });

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Give this place a name/);
});

test('a full list says to delete a place', async () => {
  const { backend } = await renderApp({ routes: addRoutes });
  backend.failRoute('POST /saved-places', 409, {
    code: 'saved_place_limit_reached',
  });
  await enterLabel('Trains');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/is full. Delete one/);
});

test('a renamed place shows its new name', async () => {
  await renderApp({ routes });
  await pressControl(/^Rename Work/);
  await enterLabel('Office');

  await pressControl('Save');

  expect(screen.getByText('Office')).toBeOnTheScreen();
});

test('closing the rename sheet with changes asks first', async () => {
  await renderApp({ routes });
  await pressControl(/^Rename Work/);
  await enterLabel('Office');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the typed name is still there after "Keep editing"', async () => {
  await renderApp({ routes });
  await pressControl(/^Rename Home/);
  await enterLabel('Flat');
  await pressControl('Close');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name of the place')).toHaveDisplayValue('Flat');
});

test('deleting a place also removes its recent entry', async () => {
  const { context } = await renderApp({
    routes,
    arrange: ({ context }) =>
      context.stores.recentPlaces
        .getState()
        .addPlace({ ...HOME, detail: null }),
  });
  await pressControl('Delete Home');

  await pressControl('Delete place');

  expect(screen.queryByText(HOME.name)).not.toBeOnTheScreen();
  expect(context.stores.recentPlaces.getState().places).toEqual([]);
});

test('a place that is already gone counts as deleted', async () => {
  const { backend } = await renderApp({ routes });
  backend.data.savedPlaces = [];
  backend.failRoute('DELETE /saved-places/{id}', 404, { code: 'not_found' });
  await pressControl('Delete Home');

  await pressControl('Delete place');

  expect(screen.getByText('Add home or work')).toBeOnTheScreen();
});

test('a failed deletion is shown', async () => {
  await renderApp({ routes, isOffline: true });
  await pressControl('Delete Home');

  await pressControl('Delete place');

  expect(screen.getByText(/can’t reach Ortolo/)).toBeOnTheScreen();
});
