// Reads and discards the rest of an oversized request. Closing the connection
// while the client still sends would reset it, and lose the 413 response.
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

const DISCARD_TIMEOUT_MS = 2000;

/** Resolves once `stream` has ended or failed, or after the timeout. */
export async function discardRequest(stream: Readable): Promise<void> {
  const signal = AbortSignal.timeout(DISCARD_TIMEOUT_MS);
  await finished(stream.resume(), { signal }).catch(() => undefined);
}
