// Tests the Notifee adapter as iOS and as Android.

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { FakeStorage } from '../../dev/stand-ins/FakeStorage';
import { describePlatform } from '../../test/support/nativeTests';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

const REMINDER = {
  id: 'reminder',
  title: 'Leave now for your stop',
  body: 'Walk 3 min to Rathaus.',
  rideId: 'ride-1',
};
const DEVICE = { preferredLanguages: ['fr', 'de'] };
let storage, notifications;

function setAuthorization(statusName) {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  storage = new FakeStorage();
  notifications = createNotifications(storage, DEVICE);
});

test("displays a notification that passes Notifee's validation", async () => {
  await notifications.display(REMINDER);
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(notification)).toMatchObject({
    id: 'reminder',
    data: { rideId: 'ride-1' },
  });
});

test('schedules without an exact alarm', async () => {
  const timestamp = Date.now() + 600_000;
  await notifications.schedule(REMINDER, timestamp);

  const trigger = validateTrigger(
    notifee.createTriggerNotification.mock.lastCall[1]
  );
  expect(trigger.timestamp).toBe(timestamp);
  expect(trigger.alarmManager).toBeUndefined();
});

test('displays a scheduled notification whose time has passed', async () => {
  await notifications.schedule(REMINDER, Date.now() - 1);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('cancels a notification whether displayed or scheduled', async () => {
  await notifications.cancel('reminder');
  expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder');
});

describePlatform('ios', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reports %s as %s', async (statusName, expected) => {
    setAuthorization(statusName);
    expect(await notifications.getPermission()).toBe(expected);
  });
});

describePlatform('android', () => {
  test("posts to a channel named in the phone's language", async () => {
    await notifications.display(REMINDER);
    const [{ android }] = notifee.displayNotification.mock.lastCall;
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: android.channelId,
      name: 'Ihre Fahrten',
    });
  });

  test('reports undetermined before the first prompt', async () => {
    setApiLevel(33);
    setAuthorization('DENIED');
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('remembers a refusal across a restart', async () => {
    setApiLevel(33);
    setAuthorization('DENIED');
    await notifications.requestPermission();

    const restarted = createNotifications(storage, DEVICE);
    expect(await restarted.getPermission()).toBe('denied');
  });

  test('reports denied on Android 12, which has no prompt', async () => {
    setApiLevel(32);
    setAuthorization('DENIED');
    expect(await notifications.getPermission()).toBe('denied');
  });
});
