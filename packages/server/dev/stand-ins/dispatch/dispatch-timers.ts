// Runs the dispatch stand-in in real time. Tests advance the clock instead.
import { Logger } from '@nestjs/common';
import { SECOND_MS } from '../../../src/common/duration.js';
import type { FakeDispatch } from './fake-dispatch.js';

const SCRIPT_INTERVAL_MS = SECOND_MS;
const POSITION_INTERVAL_MS = 5 * SECOND_MS;

const logger = new Logger('FakeDispatch');

// The stand-in does not retry: the server polls for what it has missed.
function logDeliveryFailure(error: unknown): void {
  logger.warn({ err: error }, 'Cannot deliver a webhook');
}

/** Returns a function that stops the timers. */
export function startDispatchTimers(dispatch: FakeDispatch): () => void {
  const timers = [
    setInterval(
      () => void dispatch.playDueEvents().catch(logDeliveryFailure),
      SCRIPT_INTERVAL_MS
    ),
    setInterval(
      () => void dispatch.reportProgress().catch(logDeliveryFailure),
      POSITION_INTERVAL_MS
    ),
  ];
  return () => timers.forEach(timer => clearInterval(timer));
}
