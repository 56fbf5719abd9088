// Home.

import { screen } from '@testing-library/react-native';

import {
  applyChange,
  createArea,
  createSavedPlace,
  DESTINATION,
  ORIGIN,
  OUTSIDE_AREA,
  queryMapElement,
  renderApp,
  WORK,
} from '../../../test/support';
import { pressControl, queryHeading } from '../../../test/support/controls';
import { isInView } from '../../helpers/camera';
import { getAreaVertices } from '../../helpers/geometry';

function renderWithHomeAt({ lat, lng }) {
  return renderApp({
    arrange({ backend }) {
      backend.data.savedPlaces = [createSavedPlace({ lat, lng })];
    },
  });
}

function isOnMap(coordinate) {
  const { camera } = queryMapElement('map').props;
  return isInView(coordinate, camera, { width: 750, height: 1334 });
}

test('the map first shows the whole service area', async () => {
  await renderApp();

  expect(getAreaVertices(createArea()).every(isOnMap)).toBe(true);
});

test('a shortcut requests offers from the current location at once', async () => {
  const { backend } = await renderApp();

  await pressControl(`Work, ${WORK.name}`);

  expect(queryHeading('Choose a ride')).toBeOnTheScreen();
  expect(backend.getRequests('GET /offers')).toMatchObject([
    {
      query: {
        from: `${ORIGIN.lat},${ORIGIN.lng}`,
        to: `${WORK.lat},${WORK.lng}`,
      },
    },
  ]);
});

test('a recent place shows its distance', async () => {
  await renderApp({
    arrange: ({ context }) =>
      context.stores.recentPlaces.getState().addPlace(DESTINATION),
  });

  expect(
    screen.getByRole('button', { name: `${DESTINATION.name}, 1.9 km` })
  ).toBeOnTheScreen();
});

test('the location is first asked for when a trip depends on it', async () => {
  const { platform } = await renderApp({ locationPermission: 'undetermined' });
  expect(platform.geolocation.permissionRequestCount).toBe(0);

  await pressControl(/^Work/);

  expect(platform.geolocation.permissionRequestCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();
});

test('with the location refused, a second place becomes the start', async () => {
  const { backend } = await renderApp({ locationPermission: 'denied' });

  await pressControl(/^Home,/);
  expect(
    screen.getByRole('button', { name: 'From, Enter a start address' })
  ).toBeOnTheScreen();
  await pressControl(/^Work/);

  expect(backend.getRequests('GET /offers')).toMatchObject([
    { query: { from: `${WORK.lat},${WORK.lng}` } },
  ]);
});

test('a destination outside the area is named, and no offers are requested', async () => {
  const { backend } = await renderWithHomeAt(OUTSIDE_AREA);

  await pressControl(/^Home,/);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Outside the service areaYour destination/
  );
  expect(backend.getRequests('GET /offers')).toEqual([]);
});

test('a current location outside the area is named as the start', async () => {
  const { platform } = await renderApp();
  await applyChange(() => platform.geolocation.setPosition(OUTSIDE_AREA));

  await pressControl(/^Work/);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Outside the service areaYour start/
  );
});

test('a destination next door is too close for a ride', async () => {
  await renderWithHomeAt({ ...ORIGIN, lat: ORIGIN.lat + 0.001 });

  await pressControl(/^Home,/);

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 200 m apart/);
});

test('going back from Offers keeps the trip', async () => {
  await renderApp();
  await pressControl(/^Work/);
  await pressControl('Back');

  await pressControl('Show offers');

  expect(
    screen.getByRole('button', { name: `To, ${WORK.name}` })
  ).toBeOnTheScreen();
});

test('outside service hours, Home says when service starts', async () => {
  const nextServiceAt = '2027-01-11T04:30:00.000Z';
  await renderApp({
    arrange({ backend }) {
      backend.data.area = createArea({
        serviceStatus: { isOpen: false, closesAt: null, nextServiceAt },
      });
    },
  });

  expect(screen.getByText('Next service: Tomorrow, 05:30')).toBeOnTheScreen();
});

test('a cold start renders from the cache while requests are unanswered', async () => {
  const { backend, restartApp } = await renderApp();
  backend.hangRoute('GET /area');
  backend.hangRoute('GET /me');
  backend.hangRoute('GET /saved-places');

  await restartApp();

  expect(screen.getByText('Running until 23:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Work/ })).toBeEnabled();
});

test('offline, Home says why booking is off and whom to call', async () => {
  await renderApp({ isOffline: true });

  expect(
    screen.getByRole('button', { name: /Booking needs a connection/ })
  ).toHaveTextContent(/call [+\d][\d\s]+/);
});
