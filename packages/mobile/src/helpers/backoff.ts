// Delays between repeated attempts.

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Doubles with each attempt; jitter keeps clients from retrying in step. */
export function getBackoffDelayMs(attemptIndex: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
