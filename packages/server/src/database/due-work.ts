// Work that is due according to table state, and how reconciliation leases it.
import { and, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { addMilliseconds, SECOND_MS } from '../common/duration.js';

/** A transaction that makes work due publishes its `DueWorkKind` here. */
export const WORK_DUE_CHANNEL = 'work_due';

export type DueWorkKind =
  | 'overdue_attempt'
  | 'dispatch_poll'
  | 'dispatch_cancellation'
  | 'settlement'
  | 'card_deletion';

export interface DueWorkHandler<Row extends { id: string } = { id: string }> {
  readonly kind: DueWorkKind;
  /** Moves the due time of up to `LEASE_BATCH_SIZE` rows into the future. */
  leaseDueRows(): Promise<Row[]>;
  /** Must be idempotent, because a lease can expire while it runs. */
  processRow(row: Row): Promise<void>;
  /** Schedules the retry of a failed row; by default, its lease expires. */
  postponeRow?(row: Row): Promise<void>;
}

export const LEASE_BATCH_SIZE = 20;

const LEASE_DURATION_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

export function getLeaseExpiry(now: Date): Date {
  return addMilliseconds(now, LEASE_DURATION_MS);
}

/** Exponential backoff: 1 s after the first failure, at most 60 s. */
export function getRetryTime(now: Date, previousFailureCount: number): Date {
  const delayMs = SECOND_MS * 2 ** previousFailureCount;
  return addMilliseconds(now, Math.min(delayMs, MAX_RETRY_DELAY_MS));
}

/**
 * The condition of an UPDATE that leases the rows that are longest overdue,
 * skipping rows that another transaction has locked.
 */
export function matchDueRows(
  id: PgColumn,
  dueAt: PgColumn,
  now: Date,
  condition?: SQL
): SQL {
  // Unlike IN (...), ARRAY (...) makes PostgreSQL run the subquery only once.
  return sql`${id} = any(array(
    select ${id} from ${id.table}
    where ${and(lte(dueAt, now), condition)}
    order by ${dueAt} limit ${LEASE_BATCH_SIZE}
    for no key update skip locked
  ))`;
}
