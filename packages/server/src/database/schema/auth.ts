// Sign-in codes and sessions. Neither table holds a usable secret.
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Language } from '../../common/language.js';
import { createTimestampColumn } from '../columns.js';
import { users } from './users.js';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    /** Increasing: the highest id of an address is its current code. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    codeHmac: text().notNull(),
    /** The language of the mail, which a new account starts with. */
    language: text().$type<Language>().notNull(),
    attemptCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
    usedAt: createTimestampColumn(),
  },
  table => [
    index('sign_in_codes_email_index').on(table.email, table.id),
    index('sign_in_codes_creation_index').on(table.createdAt),
  ]
);

export type SignInCodeRow = typeof signInCodes.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [
    index('sessions_user_index').on(table.userId),
    index('sessions_expiry_index').on(table.expiresAt),
  ]
);

export type SessionRow = typeof sessions.$inferSelect;
