// The phone's permission to show notifications.

import { useMutation, useQuery } from '@tanstack/react-query';

import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground } from '../useIsForeground';

export function useNotificationPermission() {
  const { notifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    // Read again whenever the rider returns from the system's settings.
    enabled: useIsForeground(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSettled: () => refetch(),
  });
  return { permission, requestPermission: () => request.mutate() };
}
