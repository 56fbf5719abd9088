// The script that plays a ride in automatic mode. It meets the booking's ETAs.
import { MINUTE_MS, SECOND_MS } from '../../../src/common/duration.js';
import type {
  BookingSnapshot,
  RidePosition,
} from '../../../src/dispatch-client/dispatch-contract.js';
import type { FakeBooking } from './fake-booking.js';
import { BOARDING_DURATION_MS } from './plan-offers.js';
import type { RideEvent } from './ride-event.js';

/** What dispatch tells the server about one step. */
export interface StepReport {
  snapshot: BookingSnapshot;
  position: RidePosition | undefined;
}

interface ScriptStep {
  event: RideEvent;
  time: Date;
}

/** The rider sees the walk to the stop for at least this long. */
const MIN_ASSIGNMENT_DELAY_MS = 30 * SECOND_MS;
const MAX_APPROACH_DURATION_MS = 2 * MINUTE_MS;
const POOLING_START_MS = 20 * SECOND_MS;
const POOLING_DELAY_MINUTES = 1;

/** Returns the booking's next event and when it is due; none once it ended. */
function getNextScriptStep({
  snapshot,
  plan,
  bookedAt,
  isDelayed,
}: FakeBooking): ScriptStep | undefined {
  const updatedAtMs = Date.parse(snapshot.updatedAt);
  const pickupEtaMs = Date.parse(snapshot.pickupEta);

  function createStep(event: RideEvent, timeMs: number): ScriptStep {
    return { event, time: new Date(Math.max(timeMs, updatedAtMs)) };
  }

  switch (snapshot.status) {
    case 'booked': {
      const timeMs = Math.max(
        bookedAt.getTime() + MIN_ASSIGNMENT_DELAY_MS,
        pickupEtaMs - MAX_APPROACH_DURATION_MS
      );
      const pickupEtaMinutes = (pickupEtaMs - timeMs) / MINUTE_MS;
      return createStep({ type: 'assign_vehicle', pickupEtaMinutes }, timeMs);
    }
    case 'assigned':
      return createStep({ type: 'report_arrival' }, pickupEtaMs);
    case 'arrived':
      return createStep(
        { type: 'confirm_boarding' },
        Math.max(
          pickupEtaMs + BOARDING_DURATION_MS,
          Date.parse(plan.offer.pickupFrom)
        )
      );
    case 'on_board':
      return isDelayed
        ? createStep(
            { type: 'complete_dropoff' },
            Date.parse(snapshot.dropoffEta)
          )
        : createStep(
            { type: 'delay_dropoff', delayMinutes: POOLING_DELAY_MINUTES },
            updatedAtMs + POOLING_START_MS
          );
    default:
      return undefined;
  }
}

/** Applies the steps that are due at `now`, each at its own time. */
export function applyDueSteps(booking: FakeBooking, now: Date): StepReport[] {
  const reports: StepReport[] = [];
  let step = getNextScriptStep(booking);
  while (step && step.time <= now) {
    const { event, time } = step;
    booking.applyEvent(event, time);
    reports.push({
      snapshot: booking.snapshot,
      position:
        event.type === 'assign_vehicle' ? booking.getPosition(time) : undefined,
    });
    step = getNextScriptStep(booking);
  }
  return reports;
}
