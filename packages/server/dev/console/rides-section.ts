// The dev console's list of bookings, with a button for each event.
import type { BookingStatus } from '../../src/dispatch-client/dispatch-contract.js';
import type { DevSystem } from '../dev-system.js';
import type { FakeBooking } from '../stand-ins/dispatch/fake-booking.js';
import type { RideEvent } from '../stand-ins/dispatch/ride-event.js';
import type { LedgerEntry } from '../stand-ins/fake-processor.js';
import { html, type Markup } from './html.js';
import {
  formatIdentifier,
  formatTime,
  renderActionButton,
  renderBadge,
  type Tone,
} from './page-parts.js';

const MAX_RIDE_COUNT = 20;

const EVENT_BY_LABEL: Record<string, RideEvent> = {
  'Assign vehicle': { type: 'assign_vehicle' },
  'Report arrival': { type: 'report_arrival' },
  'Confirm boarding': { type: 'confirm_boarding' },
  'Delay 3 min': { type: 'delay_dropoff', delayMinutes: 3 },
  'Delay 6 min': { type: 'delay_dropoff', delayMinutes: 6 },
  'Drop off': { type: 'complete_dropoff' },
  'Pause positions': { type: 'pause_positions' },
  'Resume positions': { type: 'resume_positions' },
  'Report no-show': { type: 'report_no_show' },
  'Cancel as operator': { type: 'cancel_booking' },
  Refund: { type: 'refund_payment' },
};

const TONE_BY_STATUS: Record<BookingStatus | LedgerEntry['status'], Tone> = {
  booked: 'accent',
  assigned: 'accent',
  arrived: 'accent',
  on_board: 'accent',
  completed: 'success',
  no_show: 'warning',
  cancelled: 'error',
  authorized: 'neutral',
  captured: 'success',
  released: 'neutral',
  refunded: 'warning',
  failed: 'error',
};

function renderPayment({ amountCents, status }: LedgerEntry): Markup {
  return renderBadge(
    `€${(amountCents / 100).toFixed(2)} ${status}`,
    TONE_BY_STATUS[status]
  );
}

/** An active booking keeps every button, so that none moves under the cursor. */
function renderEventButtons(booking: FakeBooking): Markup[] {
  const path = `/dispatch/rides/${booking.snapshot.rideId}/events`;
  return Object.entries(EVENT_BY_LABEL).flatMap(([label, event]) => {
    const isDisabled = !booking.acceptsEvent(event.type);
    return isDisabled && !booking.isActive
      ? []
      : renderActionButton(label, { path, body: event }, { isDisabled });
  });
}

function renderRide(
  booking: FakeBooking,
  { area, processor }: DevSystem
): Markup {
  const { rideId, status, pickupEta, dropoffEta } = booking.snapshot;
  const { pickupStop, dropoffStop, vehicle, request } = booking.plan;
  const { timezone } = area.settings;
  return html`<article class="ride">
    <div class="buttons">
      ${renderBadge(formatIdentifier(status), TONE_BY_STATUS[status])}
      ${processor.listPayments(rideId).map(renderPayment)}
      ${booking.arePositionsPaused && booking.isActive ? renderBadge('Positions paused', 'warning') : ''}
      <span class="plate">${vehicle.plate}</span>
    </div>
    <ol class="stops">
      <li>
        ${pickupStop.name} <time>${formatTime(pickupEta, timezone)}</time>
      </li>
      <li>
        ${dropoffStop.name} <time>${formatTime(dropoffEta, timezone)}</time>
      </li>
    </ol>
    <p class="hint">
      ${request.passengers}
      ${request.passengers === 1 ? 'passenger' : 'passengers'} ·
      ${vehicle.description} · ${rideId}
    </p>
    <div class="buttons">${renderEventButtons(booking)}</div>
  </article>`;
}

export function renderRides(system: DevSystem): Markup {
  const bookings = [...system.dispatch.bookings.values()]
    .slice(-MAX_RIDE_COUNT)
    .reverse();
  return bookings.length === 0
    ? html`<p class="empty">
        No bookings yet. Book a ride in the app, and it appears here.
      </p>`
    : html`${bookings.map(booking => renderRide(booking, system))}`;
}
