// Tests that a tap on a notification reaches the app in each app state.

import notifee, { EventType } from '@notifee/react-native';

import {
  describePlatform,
  flushPromises,
} from '../../test/support/nativeTests';
import { listenForNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

const detail = { notification: { data: { rideId: 'ride-1' } } };
const listener = jest.fn();
let onPress;

function emitEvent(handlerName, type = EventType.PRESS) {
  notifee[handlerName].mock.lastCall[0]({ type, detail });
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  onPress = listenForNotificationPresses();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a tap from %s',
  handlerName => {
    onPress(listener);
    emitEvent(handlerName);
    expect(listener.mock.calls).toEqual([['ride-1']]);
  }
);

test('ignores a dismissal', () => {
  onPress(listener);
  emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('reports once a tap that arrived before the app listened', async () => {
  notifee.getInitialNotification.mockResolvedValue(detail);
  emitEvent('onBackgroundEvent');

  onPress(listener)();
  onPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['ride-1']]);
});

test('stops reporting after unsubscribing', () => {
  onPress(listener)();
  emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(detail);
    onPress(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([['ride-1']]);
  });
});

describePlatform('ios', () => {
  test('does not read the launching tap a second time', () => {
    onPress(listener);
    expect(notifee.getInitialNotification).not.toHaveBeenCalled();
  });
});
