// Runs the work that goes on whichever screen a signed-in rider is looking at.

import { useBookingRecovery } from '../hooks/booking/useBookingRecovery';
import { useLanguageSync } from '../hooks/profile/useLanguageSync';
import { useRideTasks } from '../hooks/ride/useRideTasks';
import { useProfilePrompt } from '../hooks/useProfilePrompt';

export function BackgroundTasks() {
  useProfilePrompt();
  useBookingRecovery();
  useRideTasks();
  useLanguageSync();
  return null;
}
