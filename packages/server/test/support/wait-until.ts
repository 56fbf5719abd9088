// Polls for a condition, with a timeout that suits a busy machine.
import { vi } from 'vitest';

/** Resolves to the first truthy result of `getResult`. */
export function waitUntil<Result>(
  getResult: () => Result | Promise<Result>,
  timeoutMs = 20_000
) {
  return vi.waitUntil(getResult, { timeout: timeoutMs, interval: 10 });
}
