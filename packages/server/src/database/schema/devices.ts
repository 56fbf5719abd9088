// App installations. Each belongs to one session and ends with it.
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './auth.js';

export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushToken: text().notNull().unique('devices_push_token_unique'),
  platform: text({ enum: ['ios', 'android'] }).notNull(),
});
