// The headers that every response carries.
import type { Clock } from './clock.js';

export function getCommonHeaders(clock: Clock): Record<string, string> {
  return {
    'X-Server-Time': clock.now().toISOString(),
    // A cached response would carry an old server time.
    'Cache-Control': 'no-store',
  };
}

/** For responses that are written to the socket directly. */
export function getCommonHeaderLines(clock: Clock): string[] {
  return Object.entries(getCommonHeaders(clock)).map(header =>
    header.join(': ')
  );
}
