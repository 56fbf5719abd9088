// Stored cards, their pending deletions at the processor, and payments.
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { rides } from './rides.js';
import { users } from './users.js';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Increasing: a higher number was added later. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    processorCardId: text().notNull(),
    last4: text().notNull(),
    brand: text().notNull(),
    expiryMonth: integer().notNull(),
    expiryYear: integer().notNull(),
    isDefault: boolean().notNull(),
  },
  table => [
    index('payment_methods_user_index').on(table.userId),
    uniqueIndex('payment_methods_one_default_index')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ]
);

export type PaymentMethodRow = typeof paymentMethods.$inferSelect;

/** Removed cards that the processor still stores. */
export const cardDeletions = pgTable('card_deletions', {
  /** The id of the removed payment method. */
  id: uuid().primaryKey(),
  processorCardId: text().notNull(),
  dueAt: createTimestampColumn().notNull(),
  failureCount: integer().notNull().default(0),
});

export type CardDeletionRow = typeof cardDeletions.$inferSelect;

export const PAYMENT_STATUSES = [
  'pending',
  'authorized',
  'captured',
  'released',
  'refunded',
  'failed',
] as const;

export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const BILLED_SERVICES = [
  'ride',
  'late_cancellation',
  'no_show',
] as const;

export type BilledService = (typeof BILLED_SERVICES)[number];

export type Obligation = 'undecided' | 'owed' | 'waived';

/** Literal, so that the planner uses the partial index. */
export const isUnsettledPayment = sql`status in ('pending', 'authorized')`;

/** One row per booking attempt. The id is also the processor's payment id. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    rideId: uuid()
      .notNull()
      .references(() => rides.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Not a foreign key, because a payment outlives its card. */
    paymentMethodId: uuid().notNull(),
    /** Empty, like `methodBrand`, once the account is deleted. */
    methodLast4: text().notNull(),
    methodBrand: text().notNull(),
    amountCents: integer().notNull(),
    currency: text().$type<'EUR'>().notNull(),
    /** The last known status at the processor. */
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    obligation: text().$type<Obligation>().notNull().default('undecided'),
    service: text({ enum: BILLED_SERVICES }).notNull().default('ride'),
    serviceDate: createTimestampColumn().notNull(),
    /** Set while `status` does not fulfil `obligation`. */
    settlementDueAt: createTimestampColumn(),
    settlementFailureCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index('payments_user_index').on(table.userId),
    index('payments_settlement_due_index')
      .on(table.settlementDueAt)
      .where(sql`${table.settlementDueAt} is not null`),
    index('payments_unsettled_card_index')
      .on(table.paymentMethodId)
      .where(isUnsettledPayment),
  ]
);

export type PaymentRow = typeof payments.$inferSelect;
