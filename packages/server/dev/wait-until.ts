// Polls for a condition, with a timeout.
import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 20;

/** `description` completes the sentence "Timed out waiting until ...". */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
