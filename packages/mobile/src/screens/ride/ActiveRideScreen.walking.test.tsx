// Walking guidance, with and without a position and a connection.

import { encode } from '@mapbox/polyline';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  applyChange,
  createBookedRide,
  createCompletedRide,
  createMobilityNeeds,
  createOnBoardRide,
  DEMO_TRIP,
  DESTINATION,
  ORIGIN,
  queryMapElement,
  waitUntilSettled,
} from '../../../test/support';
import {
  getPointOnWalk,
  renderRideScreen,
} from '../../../test/support/rideScreen';

const { walkToStop, pickupStop } = DEMO_TRIP;
const [firstStep, secondStep] = walkToStop.steps;
const OFF_ROUTE = { lat: ORIGIN.lat - 0.001, lng: ORIGIN.lng };

function moveRider(platform, position) {
  return applyChange(() => platform.geolocation.setPosition(position));
}

test('the remaining distance and minutes follow the position', async () => {
  const { platform } = await renderRideScreen(createBookedRide());
  await moveRider(
    platform,
    getPointOnWalk(walkToStop, walkToStop.distanceM - 50)
  );
  expect(screen.getByRole('heading', { name: 'Walk 1 min' })).toBeOnTheScreen();
  expect(screen.getByText(`50 m to ${pickupStop.name}`)).toBeOnTheScreen();
});

test('the next step follows the position', async () => {
  const { platform } = await renderRideScreen(createBookedRide());
  await moveRider(
    platform,
    getPointOnWalk(walkToStop, firstStep.distanceM - 20)
  );
  expect(
    screen.getByLabelText(
      new RegExp(`onto ${secondStep.streetName}, in 20\\sm`)
    )
  ).toBeOnTheScreen();
});

test('reaching the stop ends the guidance', async () => {
  const { platform } = await renderRideScreen(createBookedRide());
  await moveRider(platform, pickupStop);
  expect(
    screen.getByRole('heading', { name: 'You’re at your stop' })
  ).toBeOnTheScreen();
});

test('GPS noise at the stop does not restart the guidance', async () => {
  const { platform } = await renderRideScreen(createBookedRide());
  await moveRider(platform, pickupStop);
  await moveRider(platform, { ...pickupStop, lat: pickupStop.lat + 0.0002 });
  expect(
    screen.getByRole('heading', { name: 'You’re at your stop' })
  ).toBeOnTheScreen();
});

test('reaching the destination ends the final walk', async () => {
  const { platform } = await renderRideScreen(createCompletedRide());
  await moveRider(platform, DESTINATION);
  expect(
    screen.getByRole('heading', { name: 'You have arrived' })
  ).toBeOnTheScreen();
});

test('"All steps" lists the walk to its end', async () => {
  const { user } = await renderRideScreen(createBookedRide());
  await user.press(screen.getByRole('button', { name: 'All steps' }));
  expect(screen.getByText(`Arrive at ${pickupStop.name}`)).toBeOnTheScreen();
});

describe('leaving the route', () => {
  test('requests a route for the ride’s mobility needs', async () => {
    const mobilityNeeds = createMobilityNeeds({
      stepFree: true,
      walkingSpeed: 'slow',
    });
    const { platform, backend } = await renderRideScreen(
      createBookedRide({ mobilityNeeds })
    );
    await moveRider(platform, OFF_ROUTE);
    expect(backend.getRequests('GET /walk').map(({ query }) => query)).toEqual([
      expect.objectContaining({ stepFree: 'true', walkingSpeed: 'slow' }),
    ]);
  });

  test('guides along the new route', async () => {
    const { platform, backend } = await renderRideScreen(createBookedRide());
    backend.setResponse('GET /walk', {
      polyline: encode([
        [OFF_ROUTE.lat, OFF_ROUTE.lng],
        [pickupStop.lat, pickupStop.lng],
      ]),
      distanceM: 400,
      minutes: 5,
      steps: walkToStop.steps,
    });
    await moveRider(platform, OFF_ROUTE);
    expect(
      screen.getByRole('heading', { name: 'Walk 5 min' })
    ).toBeOnTheScreen();
  });

  test('does not repeat a refused request until the rider has moved on', async () => {
    const { platform, backend } = await renderRideScreen(createBookedRide());
    backend.failRoute('GET /walk', 422, { code: 'no_walking_route' });
    await moveRider(platform, OFF_ROUTE);
    await moveRider(platform, { ...OFF_ROUTE, lng: OFF_ROUTE.lng + 0.0001 });
    expect(backend.getRequests('GET /walk')).toHaveLength(1);
  });

  test('while offline points back to the cached route', async () => {
    const { platform } = await renderRideScreen(createBookedRide(), {
      isOffline: true,
    });
    await moveRider(platform, OFF_ROUTE);
    expect(screen.getByText('Head back to the route')).toBeOnTheScreen();
  });

  test('by far keeps the booked route', async () => {
    const { platform, backend } = await renderRideScreen(createBookedRide());
    await moveRider(platform, DESTINATION);
    expect(
      screen.getByText(`Start on ${firstStep.streetName}`)
    ).toBeOnTheScreen();
    expect(backend.getRequests('GET /walk')).toHaveLength(0);
  });
});

describe('location permission', () => {
  function getPromptButton() {
    return screen.getByRole('button', { name: /^Show my position/ });
  }

  test('when refused, the route has no blue dot', async () => {
    await renderRideScreen(createBookedRide(), {
      locationPermission: 'denied',
    });
    expect(queryMapElement('walk-route')).not.toBeNull();
    expect(queryMapElement('rider-marker')).toBeNull();
  });

  test('is requested only when the rider asks for their position', async () => {
    const { user, platform } = await renderRideScreen(createBookedRide(), {
      locationPermission: 'undetermined',
    });
    expect(platform.geolocation.permissionRequestCount).toBe(0);
    await user.press(getPromptButton());
    await waitUntilSettled();
    expect(queryMapElement('rider-marker')).not.toBeNull();
  });

  test('when refused earlier, asking opens the system settings', async () => {
    const { user } = await renderRideScreen(createBookedRide(), {
      locationPermission: 'denied',
    });
    await user.press(getPromptButton());
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the location is released on boarding', async () => {
    const { platform, backend } = await renderRideScreen(createBookedRide());
    expect(platform.geolocation.watcherCount).toBe(1);
    await applyChange(() => backend.updateRide(createOnBoardRide()));
    expect(platform.geolocation.watcherCount).toBe(0);
  });
});
