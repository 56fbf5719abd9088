// Column types that several tables share.
import { timestamp } from 'drizzle-orm/pg-core';

/** A point in time with the millisecond precision of `Date`. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
