// Arithmetic on instants, independent of any timezone.

import type { Instant } from './formatter';

export const MINUTE_MS = 60_000;

export function toTimestamp(instant: Instant): number {
  return new Date(instant).getTime();
}

export function addMinutes(instant: Instant, minutes: number): number {
  return toTimestamp(instant) + minutes * MINUTE_MS;
}

/** Rounded to whole minutes; 0 if `to` is not after `from`. */
export function getMinutesBetween(from: Instant, to: Instant): number {
  return Math.max(
    Math.round((toTimestamp(to) - toTimestamp(from)) / MINUTE_MS),
    0
  );
}
