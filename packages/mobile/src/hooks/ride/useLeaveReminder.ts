// Schedules "Leave now for your stop" on the phone, which shows it even while
// the app is suspended.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildReminder,
  getReminderTime,
  REMINDER_ID,
} from '../../helpers/ride/rideNotifications';
import { getRidePhase } from '../../helpers/ride/ridePhase';
import { usePlatform } from '../../platform/PlatformContext';
import type { Ride } from '../../services/types';
import { useAppStore } from '../useAppContext';
import { useFormatter } from '../useFormatter';
import { useUser } from '../useUser';

export function useLeaveReminder(ride: Ride | undefined) {
  const { t } = useTranslation();
  const { notifications, crashReporter } = usePlatform();
  const formatter = useFormatter();
  const isEnabled = useUser().data?.notificationSettings.reminders ?? false;
  const offsetMs = useAppStore('connection', state => state.serverTimeOffsetMs);

  useEffect(() => {
    function updateReminder() {
      if (
        ride &&
        isEnabled &&
        ['walk', 'approach'].includes(getRidePhase(ride))
      ) {
        const phoneTime = getReminderTime(ride) - offsetMs;
        if (phoneTime > Date.now()) {
          const reminder = buildReminder(ride, t, formatter);
          return notifications.schedule(reminder, phoneTime);
        }
      }
      return notifications.cancel(REMINDER_ID);
    }
    updateReminder().catch(error => crashReporter.reportError(error));
  }, [ride, isEnabled, offsetMs, notifications, crashReporter, t, formatter]);
}
