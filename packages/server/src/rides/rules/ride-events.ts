// A ride's events, which are both its timeline and its notifications.
import type {
  RideEventType,
  RideRow,
  StoredRideEvent,
} from '../../database/schema/rides.js';

type EventDetails = Partial<Omit<StoredRideEvent, 'type' | 'occurredAt'>>;

// The rider did these, and needs no notification of them.
const SILENT_EVENT_TYPES: RideEventType[] = ['booked', 'boarded'];

/** The timeline never runs backwards, even if dispatch's clock lags. */
export function appendEvent<Ride extends Pick<RideRow, 'events'>>(
  ride: Ride,
  type: RideEventType,
  time: Date,
  details: EventDetails = {}
): Ride {
  const previousTime = ride.events.at(-1)?.occurredAt ?? '';
  const occurredAt = time.toISOString();
  const event = {
    type,
    occurredAt: occurredAt > previousTime ? occurredAt : previousTime,
    isNotable: !SILENT_EVENT_TYPES.includes(type),
    ...details,
  };
  return { ...ride, events: [...ride.events, event] };
}

/**
 * Of the events from `firstIndex` on, only the last step of the ride and a
 * delay stay notable: one snapshot can skip several steps.
 */
export function silenceSkippedEvents(
  ride: RideRow,
  firstIndex: number
): RideRow {
  const lastStepIndex = ride.events.findLastIndex(
    event => event.type !== 'dropoff_eta_changed'
  );
  const events = ride.events.map((event, index) =>
    index >= firstIndex &&
    index < lastStepIndex &&
    event.type !== 'dropoff_eta_changed'
      ? { ...event, isNotable: false }
      : event
  );
  return { ...ride, events };
}
