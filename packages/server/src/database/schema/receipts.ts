// Receipts, which are never updated or deleted and hold no personal data.
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { BILLED_SERVICES, payments } from './payments.js';
import { rides } from './rides.js';

export const RECEIPT_KINDS = ['payment', 'refund'] as const;

export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey().defaultRandom(),
    receiptNumber: text().notNull().unique('receipts_number_unique'),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    rideId: uuid()
      .notNull()
      .references(() => rides.id),
    kind: text({ enum: RECEIPT_KINDS }).notNull(),
    correctedReceiptNumber: text(),
    issuedAt: createTimestampColumn().notNull(),
    operatorName: text().notNull(),
    operatorAddress: text().notNull(),
    service: text({ enum: BILLED_SERVICES }).notNull(),
    serviceDate: createTimestampColumn().notNull(),
    grossCents: integer().notNull(),
    vatCents: integer().notNull(),
    vatPercent: doublePrecision().notNull(),
    currency: text().$type<'EUR'>().notNull(),
  },
  table => [
    unique('receipts_payment_kind_unique').on(table.paymentId, table.kind),
    index('receipts_ride_index').on(table.rideId),
  ]
);

export type ReceiptRow = typeof receipts.$inferSelect;

/** A row, not a sequence: a rolled-back transaction must leave no gap. */
export const receiptCounters = pgTable('receipt_counters', {
  year: integer().primaryKey(),
  receiptCount: integer().notNull(),
});
