// Shows and schedules local notifications with Notifee.

import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { resolveLanguage } from '../i18n/createI18n';
import type {
  LocalNotification,
  LocalNotifications,
} from '../platform/notifications';
import type {
  DeviceInfo,
  KeyValueStorage,
  PermissionStatus,
} from '../platform/types';
import { createPersistedStore } from '../stores/persistedStore';
import { lightColors } from '../theme/colors';

const CHANNEL_ID = 'rides';
/** Shown in Android's settings, so it follows the phone's language. */
const CHANNEL_NAMES = { de: 'Ihre Fahrten', en: 'Your rides' };
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

export function createNotifications(
  storage: KeyValueStorage,
  device: DeviceInfo
): Omit<LocalNotifications, 'onPress'> {
  const promptStore = createPersistedStore(
    { storage, key: 'notificationPrompt' },
    () => ({ wasShown: false })
  );

  function toPermissionStatus({
    authorizationStatus,
  }: NotificationSettings): PermissionStatus {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android reports DENIED also before it has asked.
    const canPrompt =
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT &&
      !promptStore.getState().wasShown;
    return canPrompt ? 'undetermined' : 'denied';
  }

  /** Does nothing on iOS, and only renames a channel that exists. */
  function createChannel() {
    return notifee.createChannel({
      id: CHANNEL_ID,
      name: CHANNEL_NAMES[resolveLanguage(null, device.preferredLanguages)],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  }

  return {
    getPermission: async () =>
      toPermissionStatus(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission({ badge: false });
      promptStore.setState({ wasShown: true });
      return toPermissionStatus(settings);
    },
    async display(notification) {
      await createChannel();
      await notifee.displayNotification(toNotifeeNotification(notification));
    },
    async schedule(notification, timestamp) {
      await createChannel();
      // Notifee rejects a timestamp that has passed.
      if (timestamp <= Date.now()) {
        await notifee.displayNotification(toNotifeeNotification(notification));
        return;
      }
      // Without `alarmManager`, Android uses WorkManager, which needs no
      // exact-alarm permission.
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification),
        { type: TriggerType.TIMESTAMP, timestamp }
      );
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}

function toNotifeeNotification({
  id,
  title,
  body,
  rideId,
}: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    data: { rideId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.button,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}
