// Asks for the notification permission once there is a ride to be notified of.

import { useQuery } from '@tanstack/react-query';

import { isRideActive } from '../../helpers/rideStates';
import { usePlatform } from '../../platform/PlatformContext';
import type { Ride } from '../../services/types';
import { useUser } from '../useUser';

/** Returns false until the rider has answered the prompt, or if they refused. */
export function useNotificationPrompt(ride: Ride | undefined): boolean {
  const { notifications } = usePlatform();
  const settings = useUser().data?.notificationSettings ?? {};
  const isAnySettingOn = Object.values(settings).includes(true);

  const { data: permission } = useQuery({
    queryKey: ['notificationPrompt', ride?.id],
    queryFn: async () => {
      const status = await notifications.getPermission();
      return status === 'undetermined'
        ? notifications.requestPermission()
        : status;
    },
    enabled: ride !== undefined && isRideActive(ride) && isAnySettingOn,
    // The rider may change the permission in the system's settings.
    staleTime: 0,
  });
  return permission === 'granted';
}
