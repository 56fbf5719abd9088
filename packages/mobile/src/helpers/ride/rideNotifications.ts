// The notifications of a ride: their texts, and whether they are still current.

import type { TFunction } from 'i18next';

import type {
  LocalNotification,
  PushMessage,
} from '../../platform/notifications';
import type { Ride } from '../../services/types';
import type { Formatter } from '../formatter';
import { addMinutes } from '../time';
import { formatMinutesChange } from './rideStatus';

export const REMINDER_ID = 'leave-reminder';

/** Added to the walk's duration, so that the rider can get ready. */
const REMINDER_LEAD_MINUTES = 1;
const MAX_EVENT_AGE_MINUTES = 30;

/** False for an old event, and for one that a later event has superseded. */
export function isEventCurrent(
  { ride, event }: PushMessage,
  serverTime: number
): boolean {
  const index = ride.events.findIndex(({ id }) => id === event.id);
  const isSuperseded = ride.events
    .slice(index + 1)
    .some(({ type }) => type === event.type || type !== 'dropoff_eta_changed');
  return (
    !isSuperseded &&
    serverTime <= addMinutes(event.occurredAt, MAX_EVENT_AGE_MINUTES)
  );
}

/** True after a step that has no notification of its own, such as boarding. */
export function isNotificationOutdated({ events }: Ride): boolean {
  const event = events.at(-1);
  return event?.shouldNotify === false && event.type !== 'dropoff_eta_changed';
}

/** A ride's notifications share an id, so that only the latest one shows. */
export function getNotificationId(ride: Ride): string {
  return `ride-${ride.id}`;
}

export function buildEventNotification(
  { ride, event }: PushMessage,
  t: TFunction,
  formatter: Formatter
): LocalNotification {
  const values = {
    ...getTextValues(ride, formatter),
    dropoffTime: formatter.formatTime(event.dropoffEta ?? ride.dropoffEta),
    change: formatMinutesChange(event.delayMinutes ?? 0, formatter),
  };
  return {
    id: getNotificationId(ride),
    rideId: ride.id,
    title: t(`ride.notifications.${event.type}.title`, values),
    body: t(`ride.notifications.${event.type}.body`, values),
  };
}

export function buildReminder(
  ride: Ride,
  t: TFunction,
  formatter: Formatter
): LocalNotification {
  return {
    id: REMINDER_ID,
    rideId: ride.id,
    title: t('ride.notifications.reminder.title'),
    body: t('ride.notifications.reminder.body', getTextValues(ride, formatter)),
  };
}

/** When the rider must set off, on the server's clock. */
export function getReminderTime(ride: Ride): number {
  const leadMinutes = ride.walkToStop.minutes + REMINDER_LEAD_MINUTES;
  return addMinutes(ride.pickupFrom, -leadMinutes);
}

function getTextValues(ride: Ride, formatter: Formatter) {
  const { formatMinutes, formatMoney, formatTime, formatTimeRange } = formatter;
  return {
    pickupStop: ride.pickupStop.name,
    dropoffStop: ride.dropoffStop.name,
    destination: ride.destAddress,
    vehicle: ride.vehicle
      ? `${ride.vehicle.description}, ${ride.vehicle.plate}`
      : ride.vehicleDescription,
    window: formatTimeRange(ride.pickupFrom, ride.pickupTo),
    pickupTime: formatTime(ride.pickupEta ?? ride.pickupFrom),
    waitTime: formatTime(ride.vehicleWaitsUntil ?? ride.pickupTo),
    minutes: formatMinutes(Math.max(ride.walkToStop.minutes, 1)),
    fare: formatMoney(ride.fareCents),
  };
}
