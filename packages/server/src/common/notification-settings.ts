// The kinds of notification that a rider can turn off.
import { z } from 'zod';

export const notificationSettingsSchema = z
  .object({
    rideUpdates: z.boolean(),
    delays: z.boolean(),
    reminders: z.boolean(),
  })
  .meta({ id: 'NotificationSettings' });

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  rideUpdates: true,
  delays: true,
  reminders: true,
};
