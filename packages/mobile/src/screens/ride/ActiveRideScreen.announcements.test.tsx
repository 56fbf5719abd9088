// What a screen reader is told during a ride.

import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  applyChange,
  createApproachingRide,
  createArrivedRide,
  createBookedRide,
  createCancelledRide,
  createCompletedRide,
  createOnBoardRide,
  createVehicle,
  DEMO_TRIP,
  DESTINATION,
  getTimeIn,
  listAnnouncements,
  renderApp,
} from '../../../test/support';
import {
  getPointOnWalk,
  renderRideScreen,
  sendPosition,
} from '../../../test/support/rideScreen';

const { pickupStop, dropoffStop, walkToStop } = DEMO_TRIP;

test.each([
  [
    `Your shuttle is on its way to ${pickupStop.name}.`,
    createApproachingRide(),
  ],
  [`Your shuttle is waiting at ${pickupStop.name}.`, createArrivedRide()],
  [
    `You are on board. Your drop-off stop is ${dropoffStop.name}.`,
    createOnBoardRide(),
  ],
  [
    `You have been dropped off. Walk to ${DESTINATION.name}.`,
    createCompletedRide(),
  ],
  [
    'We had to cancel your ride. You won’t be charged.',
    createCancelledRide({ cancelReason: 'operator' }),
  ],
])('announces "%s" on any screen', async (announcement, ride) => {
  const { backend } = await renderApp({ ride: createBookedRide() });
  await applyChange(() => backend.updateRide(ride));
  expect(listAnnouncements()).toContain(announcement);
});

test('announces the pickup ETA at 5, 2 and 0 minutes only', async () => {
  const { backend } = await renderRideScreen(
    createApproachingRide({ pickupEta: getTimeIn(8) }),
    {
      locationPermission: 'denied',
    }
  );
  for (const minutes of [7, 6, 5, 4, 3, 2, 3, 2, 1, 0, 0]) {
    await sendPosition(backend, { pickupEta: getTimeIn(minutes) });
  }
  expect(listAnnouncements()).toEqual([
    'Your shuttle arrives in 5 minutes.',
    'Your shuttle arrives in 2 minutes.',
    'Your shuttle is arriving now.',
  ]);
});

test('announces the drop-off ETA at 5, 2 and 0 minutes only', async () => {
  const { backend } = await renderRideScreen(createOnBoardRide());
  for (const minutes of [6, 5, 4, 3, 2, 1, 0]) {
    await sendPosition(backend, { dropoffEta: getTimeIn(minutes) });
  }
  expect(listAnnouncements()).toEqual([
    'Drop-off in 5 minutes.',
    'Drop-off in 2 minutes.',
    'Get ready to get off.',
  ]);
});

test('announces a delayed position once', async () => {
  const vehicle = createVehicle({ updatedAt: getTimeIn(-0.49) });
  await renderRideScreen(createOnBoardRide({ vehicle }));
  await advanceTime(2000);
  await advanceTime(2000);
  expect(listAnnouncements()).toEqual(['Position delayed']);
});

test('announces each walking step once, not each distance', async () => {
  const { platform } = await renderRideScreen(createBookedRide());
  for (const walkedM of [5, 10, 15]) {
    await applyChange(() =>
      platform.geolocation.setPosition(getPointOnWalk(walkToStop, walkedM))
    );
  }
  expect(listAnnouncements()).toEqual([
    expect.stringContaining(walkToStop.steps[1].streetName),
  ]);
});

test('moves the focus to the heading on a phase change, but not on a position', async () => {
  const { backend } = await renderRideScreen(createApproachingRide());
  await advanceTime(1000);
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await sendPosition(backend, { pickupEta: getTimeIn(1) });
  await advanceTime(1000);
  await applyChange(() => backend.updateRide(createArrivedRide()));
  await advanceTime(1000);

  const focusedTexts = jest
    .mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mock.calls.map(([element]) => element.props.children);
  expect(focusedTexts).toEqual(['Your shuttle is here']);
});
