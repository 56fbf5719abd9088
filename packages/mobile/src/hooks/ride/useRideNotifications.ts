// Shows the gateway's messages as notifications, and opens the ride on a tap.

import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildEventNotification,
  getNotificationId,
  isEventCurrent,
  isNotificationOutdated,
} from '../../helpers/ride/rideNotifications';
import type { Ride } from '../../services/types';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';
import { usePushGateway } from './usePushGateway';

export function useRideNotifications(currentRide: Ride | undefined) {
  const { t } = useTranslation();
  const { platform, stores } = useAppContext();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const gateway = usePushGateway();

  const openRide = useCallback(
    (rideId: string) => {
      const isCurrent = stores.currentRide.getState().rideId === rideId;
      navigation.navigate(
        isCurrent ? 'ActiveRide' : 'TripDetail',
        { rideId },
        { pop: true }
      );
    },
    [navigation, stores]
  );

  useEffect(
    () => platform.notifications.onPress(openRide),
    [platform, openRide]
  );

  useEffect(() => {
    if (currentRide && isNotificationOutdated(currentRide)) {
      platform.notifications
        .cancel(getNotificationId(currentRide))
        .catch(error => platform.crashReporter.reportError(error));
    }
  }, [platform, currentRide]);

  useEffect(
    () =>
      gateway.onMessage(message => {
        const serverTime = stores.connection.getState().getServerTime();
        if (!isEventCurrent(message, serverTime)) {
          return;
        }
        const notification = buildEventNotification(message, t, formatter);
        platform.notifications
          .display(notification)
          .catch(error => platform.crashReporter.reportError(error));

        if (message.event.type === 'dropoff_eta_changed') {
          stores.banner.getState().showBanner({
            tone: 'warning',
            icon: UsersRound,
            title: notification.title,
            message: notification.body,
            onPress: () => openRide(notification.rideId),
          });
        }
      }),
    [gateway, platform, stores, t, formatter, openRide]
  );
}
