// The Trips tab.

import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import {
  advanceTime,
  applyChange,
  createBookedRide,
  createCancelledRide,
  createCompletedRide,
  createPastRides,
  renderApp,
  WORK,
} from '../../../test/support';

const routes = [{ name: 'Tabs', params: { screen: 'Trips' } }];

function renderTrips(rides) {
  return renderApp({
    routes,
    arrange: ({ backend }) => rides.forEach(ride => backend.updateRide(ride)),
  });
}

test('a rider without rides is asked where to go', async () => {
  await renderTrips([]);

  expect(screen.getByText('No rides yet — where to?')).toBeOnTheScreen();
});

test('a guest is offered sign-in, and no rides are requested', async () => {
  const { backend } = await renderApp({ routes, session: 'guest' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(backend.getRequests('GET /rides')).toHaveLength(0);
});

test('the active ride is listed above the months', async () => {
  await renderTrips([...createPastRides(), createBookedRide()]);

  const headings = screen.getAllByRole('heading', { name: /Upcoming|January/ });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Upcoming',
    'January',
  ]);
});

test('a free cancellation is listed at no cost', async () => {
  await renderTrips([createCancelledRide()]);

  expect(
    screen.getByRole('button', { name: /Cancelled, .*€0\.00$/ })
  ).toBeOnTheScreen();
});

test('a trip end that is a saved place is shown by its label', async () => {
  await renderTrips([
    createCompletedRide({ destLat: WORK.lat, destLng: WORK.lng }),
  ]);

  expect(
    screen.getByRole('button', { name: /to Work, €3\.50$/ })
  ).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  const [newestRide, ...olderRides] = createPastRides();
  await renderApp({
    routes,
    arrange: ({ backend }) =>
      backend.setHandler('GET /rides', ({ query }) =>
        query.cursor
          ? { rides: olderRides, nextCursor: null }
          : { rides: [newestRide], nextCursor: 'next' }
      ),
  });

  await applyChange(() =>
    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached')
  );

  expect(screen.getAllByRole('button', { name: /€/ })).toHaveLength(3);
});

test('a failed load can be retried', async () => {
  const { backend, user } = await renderApp({
    routes,
    arrange: ({ backend }) =>
      backend.failRoute('GET /rides', 500, { code: 'internal_error' }),
  });
  await advanceTime(5000);
  backend.restoreRoute('GET /rides');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No rides yet — where to?')).toBeOnTheScreen();
});

test('a listed ride opens while offline', async () => {
  const { user, setOffline } = await renderTrips([createCompletedRide()]);
  await setOffline(true);

  await user.press(screen.getByRole('button', { name: /Completed/ }));

  expect(await screen.findByText('Dropped off')).toBeOnTheScreen();
});
