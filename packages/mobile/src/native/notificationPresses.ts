// Collects taps on notifications, whatever state the app was in.

import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotifications } from '../platform/notifications';

type PressListener = (rideId: string) => void;

/** Call it once, outside React, as Notifee's background handler requires. */
export function listenForNotificationPresses(): LocalNotifications['onPress'] {
  const listeners = new Set<PressListener>();
  // A tap that launches the app arrives before the app listens.
  let pendingRideId: string | null = null;
  let hasReadInitialNotification = false;

  function handlePress(notification: Notification | undefined) {
    const rideId = notification?.data?.rideId;
    if (typeof rideId === 'string') {
      pendingRideId = listeners.size === 0 ? rideId : null;
      listeners.forEach(listener => listener(rideId));
    }
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    listeners.add(listener);
    const rideId = pendingRideId;
    pendingRideId = null;

    if (rideId) {
      listener(rideId);
    } else if (Platform.OS === 'android' && !hasReadInitialNotification) {
      // iOS reports the launching tap as an event; Android may not.
      void notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
    }
    hasReadInitialNotification = true;

    return () => {
      listeners.delete(listener);
    };
  };
}
