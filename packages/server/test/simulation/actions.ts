// Random sequences of rider actions, dispatch events, clock advances and faults.
import fc from 'fast-check';
import type { RideEvent } from '../../dev/stand-ins/dispatch/ride-event.js';
import {
  type Fault,
  failureModeSchema,
  operationSchema,
} from '../../dev/stand-ins/fault-injector.js';

export interface BookingAction {
  type: 'book';
  offer: 'new' | 'previous';
  card: 'accepted' | 'unfunded';
  passengers: number;
  /** What happens between dispatch's answer and the server's commit. */
  interruption: RideEvent | 'deadline' | null;
}

export type Action =
  | BookingAction
  | { type: 'cancel'; acceptsFee: boolean }
  | { type: 'rate' | 'remove_card' | 'lose_booking' }
  /** A held webhook is lost, unless a later `deliver_webhook` picks it. */
  | { type: 'dispatch_event'; event: RideEvent; webhook: 'sent' | 'held' }
  | { type: 'deliver_webhook'; index: number }
  | { type: 'advance_clock'; seconds: number }
  | ({ type: 'fault' } & Fault);

export interface Sequence {
  actions: Action[];
  deletesAccount: boolean;
}

/** Long enough that no ride may still be active afterwards. */
export const LONG_ADVANCE_SECONDS = 6 * 3600;

function pickWeighted<const Value>(
  ...entries: [Value | fc.Arbitrary<Value>, number][]
): fc.Arbitrary<Value> {
  return fc.oneof(
    ...entries.map(([value, weight]) => ({
      arbitrary: value instanceof fc.Arbitrary ? value : fc.constant(value),
      weight,
    }))
  );
}

function createEventAction(...events: RideEvent[]): fc.Arbitrary<Action> {
  return fc.record({
    type: fc.constant('dispatch_event'),
    event: fc.constantFrom(...events),
    webhook: pickWeighted(['sent', 3], ['held', 1]),
  });
}

function createClockAction(...seconds: number[]): fc.Arbitrary<Action> {
  return fc.record({
    type: fc.constant('advance_clock'),
    seconds: fc.constantFrom(...seconds),
  });
}

function createBookingAction(
  offer: BookingAction['offer']
): fc.Arbitrary<Action> {
  return fc.record({
    type: fc.constant('book'),
    offer: fc.constant(offer),
    card: pickWeighted(['accepted', 7], ['unfunded', 1]),
    passengers: fc.integer({ min: 1, max: 4 }),
    interruption: pickWeighted<BookingAction['interruption']>(
      [null, 16],
      [fc.constantFrom(...ALL_EVENTS), 3],
      ['deadline', 1]
    ),
  });
}

const ASSIGNMENTS: RideEvent[] = [
  { type: 'assign_vehicle', pickupEtaMinutes: 5 },
  { type: 'assign_vehicle', pickupEtaMinutes: 12 },
];

const ALL_EVENTS: RideEvent[] = [
  ...ASSIGNMENTS,
  { type: 'report_arrival' },
  { type: 'confirm_boarding' },
  { type: 'delay_dropoff', delayMinutes: 6 },
  { type: 'complete_dropoff' },
  { type: 'report_no_show' },
  { type: 'cancel_booking' },
  { type: 'refund_payment' },
  { type: 'pause_positions' },
  { type: 'resume_positions' },
];

// Mail is retried on system time, which the simulation cannot advance.
const fault: fc.Arbitrary<Action> = fc.record({
  type: fc.constant('fault'),
  operation: fc.constantFrom(...operationSchema.exclude(['send_mail']).options),
  failureMode: fc.constantFrom(...failureModeSchema.options),
  failureCount: fc.integer({ min: 1, max: 2 }),
});

const cancellation: fc.Arbitrary<Action> = fc.record({
  type: fc.constant('cancel'),
  acceptsFee: pickWeighted([true, 3], [false, 1]),
});

const anyAction = pickWeighted<Action>(
  [fault, 20],
  [createEventAction(...ALL_EVENTS), 8],
  [createClockAction(1, 30, 60, 90, 91), 8],
  [fc.record({ type: fc.constant('deliver_webhook'), index: fc.nat(20) }), 6],
  [createBookingAction('previous'), 2],
  [createBookingAction('new'), 2],
  [cancellation, 2],
  [{ type: 'remove_card' }, 2],
  [{ type: 'lose_booking' }, 1],
  [createClockAction(LONG_ADVANCE_SECONDS), 1]
);

// Uniformly random actions would seldom reach a fee. Each script leads to one
// ending, with clock steps on both sides of its limit.
const assignment = createEventAction(...ASSIGNMENTS);
const aftermath = createEventAction(
  { type: 'refund_payment' },
  { type: 'cancel_booking' },
  { type: 'complete_dropoff' }
);
const rating = fc.constant<Action>({ type: 'rate' });
const SCRIPTS = [
  [assignment, createClockAction(1, 120, 121), cancellation, aftermath],
  [assignment, createClockAction(300), cancellation],
  [
    createEventAction({ type: 'report_arrival' }),
    createClockAction(779, 780, 1200),
    createEventAction({ type: 'report_no_show' }),
    fc.oneof(aftermath, cancellation),
  ],
  [
    assignment,
    createEventAction({ type: 'confirm_boarding' }),
    createEventAction({ type: 'complete_dropoff' }),
    rating,
    aftermath,
  ],
];

/** A booking, its repetition and one script, with random actions before each step. */
const episode = fc.oneof(
  ...SCRIPTS.map(script =>
    fc.tuple(
      ...[
        createBookingAction('new'),
        createBookingAction('previous'),
        ...script,
      ].flatMap(step => [fc.array(anyAction, { maxLength: 2 }), step])
    )
  )
);

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.record({
  actions: fc
    .array(episode, { minLength: 1, maxLength: 3 })
    .map(episodes => episodes.flat(2)),
  deletesAccount: pickWeighted([false, 4], [true, 1]),
});
