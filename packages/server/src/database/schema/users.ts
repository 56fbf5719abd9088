// Riders. A deleted rider keeps an empty row, which rides and payments refer to.
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '../../common/language.js';
import type { MobilityNeeds } from '../../common/mobility-needs.js';
import type { NotificationSettings } from '../../common/notification-settings.js';
import { createTimestampColumn } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case; null once the account is deleted. */
  email: text().unique(),
  name: text(),
  /** E.164. */
  phone: text(),
  language: text().$type<Language>().notNull(),
  acceptedTermsVersion: text(),
  notificationSettings: jsonb().$type<NotificationSettings>().notNull(),
  mobilityNeeds: jsonb().$type<MobilityNeeds>().notNull(),
  createdAt: createTimestampColumn().notNull(),
  deletedAt: createTimestampColumn(),
});

export type UserRow = typeof users.$inferSelect;
