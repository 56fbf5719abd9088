// Reports what the server learns from dispatch and the processor. The model
// follows these results rather than the injected faults, so that a call which
// times out on a busy machine cannot fail the simulation.
import { vi } from 'vitest';
import {
  type BookingResult,
  DispatchClient,
} from '../../src/dispatch-client/dispatch-client.service.js';
import type { BookingSnapshot } from '../../src/dispatch-client/dispatch-contract.js';
import {
  type AuthorizationResult,
  ProcessorClient,
} from '../../src/processor-client/processor-client.service.js';
import type { TestSystem } from '../support/test-system.js';
import type { LookupResult } from './ride-model.js';

export interface ServerObserver {
  handleAuthorization(result: AuthorizationResult): void;
  /** The server continues once the promise resolves. */
  handleBookingResult(rideId: string, result: BookingResult): Promise<void>;
  handlePollResult(rideId: string, result: LookupResult): void;
  handleCancellationResult(rideId: string, result: LookupResult): void;
  handleSnapshot(snapshot: BookingSnapshot): void;
  handlePosition(rideId: string): void;
}

/** Calls `onResult` after each call of `method`, with undefined if it threw. */
function observeMethod(target, method: string, onResult): void {
  const original = target[method].bind(target);
  vi.spyOn(target, method).mockImplementation(async (...parameters) => {
    let result;
    try {
      result = await original(...parameters);
      return result;
    } finally {
      await onResult(result, ...parameters);
    }
  });
}

/** `vi.restoreAllMocks()` ends the observation. */
export function observeServer(
  { app, dispatch }: TestSystem,
  observer: ServerObserver
): void {
  const dispatchClient = app.get(DispatchClient);
  observeMethod(app.get(ProcessorClient), 'authorizePayment', result =>
    observer.handleAuthorization(result)
  );
  observeMethod(dispatchClient, 'createBooking', (result, rideId) =>
    observer.handleBookingResult(rideId, result)
  );
  observeMethod(dispatchClient, 'getBooking', (result, rideId) =>
    observer.handlePollResult(rideId, result)
  );
  observeMethod(dispatchClient, 'cancelBooking', (result, rideId) =>
    observer.handleCancellationResult(rideId, result)
  );
  observeMethod(dispatch.webhooks, 'sendSnapshot', (_result, snapshot) =>
    observer.handleSnapshot(snapshot)
  );
  observeMethod(dispatch.webhooks, 'sendPositions', (_result, positions) =>
    positions.forEach(({ rideId }) => observer.handlePosition(rideId))
  );
}
