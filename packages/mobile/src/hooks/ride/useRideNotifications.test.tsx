// Notifications, the reminder and device registration.

import { screen } from '@testing-library/react-native';

import {
  applyChange,
  createArrivedRide,
  createBookedRide,
  createCompletedRide,
  createDelayedRide,
  createOnBoardRide,
  getTimeIn,
  renderApp,
  shiftRide,
} from '../../../test/support';
import { createRideEventPushGateway } from '../../native/rideEventPushGateway';

function renderWithGateway({ arrange, ...options } = {}) {
  return renderApp({
    ...options,
    arrange(parts) {
      parts.platform.createPushGateway = createRideEventPushGateway;
      jest.spyOn(parts.platform.notifications, 'display');
      arrange?.(parts);
    },
  });
}

function listDisplayedTitles({ notifications }) {
  return notifications.display.mock.calls.map(([{ title }]) => title);
}

describe('device registration', () => {
  test('sends the same token after a restart', async () => {
    const { backend, restartApp } = await renderWithGateway();
    await restartApp();
    const [first, second] = backend.getRequests('PUT /devices');
    expect(first.body).toEqual({
      pushToken: expect.stringMatching(/^[0-9a-f]{32}$/),
      platform: 'ios',
    });
    expect(second.body).toEqual(first.body);
  });
});

describe('any gateway', () => {
  test('receives the installation token', async () => {
    const { platform } = await renderApp();

    expect(platform.pushGateway.registeredTokens).toHaveLength(1);
  });

  test('has its messages shown as notifications', async () => {
    const { platform } = await renderApp();
    const ride = createArrivedRide();

    await applyChange(() =>
      platform.pushGateway.sendMessage({ ride, event: ride.events.at(-1) })
    );

    expect(platform.notifications.displayed).toMatchObject([
      { title: 'Your shuttle is here' },
    ]);
  });
});

describe('permission', () => {
  function resetPermission({ platform }) {
    platform.notifications.setPermission('undetermined');
  }

  test('is not requested without a ride', async () => {
    const { platform } = await renderWithGateway({ arrange: resetPermission });
    expect(platform.notifications.permission).toBe('undetermined');
  });

  test('is requested once a ride is booked', async () => {
    const { platform } = await renderWithGateway({
      ride: createBookedRide(),
      arrange: resetPermission,
    });
    expect(platform.notifications.permission).toBe('granted');
  });
});

describe('events', () => {
  test('a pooling delay shows a notification and a banner', async () => {
    const { backend, platform } = await renderWithGateway({
      ride: createOnBoardRide(),
    });
    await applyChange(() => backend.updateRide(createDelayedRide()));
    expect(platform.notifications.displayed).toMatchObject([
      {
        title: 'New arrival time 09:54',
        body: 'Route adjusted for shared passengers, +6\u00a0min',
      },
    ]);
    expect(
      screen.getByRole('button', { name: /^New arrival time 09:54/ })
    ).toBeOnTheScreen();
  });

  test('an event is shown once, also across a restart', async () => {
    const { platform, restartApp } = await renderWithGateway({
      ride: createDelayedRide(),
    });
    await restartApp();
    expect(listDisplayedTitles(platform)).toEqual(['New arrival time 09:54']);
  });

  test('of several missed events only the latest is shown', async () => {
    const { backend, platform } = await renderWithGateway({
      ride: createBookedRide(),
    });
    await applyChange(() => backend.updateRide(createCompletedRide()));
    expect(listDisplayedTitles(platform)).toEqual(['Almost there']);
  });

  test('opening an old trip shows none of its events', async () => {
    const ride = shiftRide(createCompletedRide(), -31);
    const { platform } = await renderWithGateway({
      routes: [{ name: 'TripDetail', params: { rideId: ride.id } }],
      arrange: ({ backend }) => backend.updateRide(ride),
    });
    expect(listDisplayedTitles(platform)).toEqual([]);
  });

  test('boarding removes "Your shuttle is here"', async () => {
    const { backend, platform } = await renderWithGateway({
      ride: createArrivedRide(),
    });
    expect(platform.notifications.displayed).toHaveLength(1);
    await applyChange(() => backend.updateRide(createOnBoardRide()));
    expect(platform.notifications.displayed).toEqual([]);
  });

  test('a tap opens the ride', async () => {
    const { platform } = await renderWithGateway({ ride: createArrivedRide() });
    const [{ id }] = platform.notifications.displayed;
    await applyChange(() => platform.notifications.pressNotification(id));
    expect(
      screen.getByRole('heading', { name: 'Your shuttle is here' })
    ).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  const walkMinutes = createBookedRide().walkToStop.minutes;
  const ride = createBookedRide({ pickupFrom: getTimeIn(20) });

  test('is due a minute before the walk must start, on the phone’s clock', async () => {
    const { platform } = await renderWithGateway({
      ride,
      arrange: ({ backend }) => backend.setServerTime(getTimeIn(5)),
    });
    expect(platform.notifications.scheduled).toMatchObject([
      {
        title: 'Leave now for your stop',
        timestamp: Date.parse(getTimeIn(20 - walkMinutes - 1 - 5)),
      },
    ]);
  });

  test('is not scheduled when it is time to leave already', async () => {
    const { platform } = await renderWithGateway({
      ride: createBookedRide({ pickupFrom: getTimeIn(walkMinutes) }),
    });
    expect(platform.notifications.scheduled).toEqual([]);
  });

  test('is suppressed by the rider’s setting', async () => {
    const { platform } = await renderWithGateway({
      ride,
      arrange({ backend }) {
        backend.data.user.notificationSettings.reminders = false;
      },
    });
    expect(platform.notifications.scheduled).toEqual([]);
  });

  test.each(['cancelled', 'on_board'])(
    'is cancelled when the ride is %s',
    async state => {
      const { backend, platform } = await renderWithGateway({ ride });
      await applyChange(() =>
        backend.updateRide({ ...ride, state, version: ride.version + 1 })
      );
      expect(platform.notifications.scheduled).toEqual([]);
    }
  );
});
