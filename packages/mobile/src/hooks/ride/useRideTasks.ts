// The work on rides that goes on whichever screen is showing.

import { useCurrentRide } from '../useRide';
import { useActiveRideDiscovery } from './useActiveRideDiscovery';
import { useCurrentRideExpiry } from './useCurrentRideExpiry';
import { useLeaveReminder } from './useLeaveReminder';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useRatingDelivery } from './useRatingDelivery';
import { useRideAnnouncements } from './useRideAnnouncements';
import { useRideNotifications } from './useRideNotifications';
import { useRideStream } from './useRideStream';

export function useRideTasks() {
  const ride = useCurrentRide();
  useActiveRideDiscovery();
  useCurrentRideExpiry();
  useRideStream();
  useRideAnnouncements(ride);
  useRideNotifications(ride);
  const canNotify = useNotificationPrompt(ride);
  useLeaveReminder(canNotify ? ride : undefined);
  useRatingDelivery();
}
