// Request and response schemas of the rider's profile.
import { z } from 'zod';
import { languageSchema } from '../common/language.js';
import { mobilityNeedsSchema } from '../common/mobility-needs.js';
import { notificationSettingsSchema } from '../common/notification-settings.js';
import { createLineSchema } from '../common/text.js';
import type { UserRow } from '../database/schema/users.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable().describe('E.164'),
    language: languageSchema,
    acceptedTermsVersion: z.string().nullable(),
    notificationSettings: notificationSettingsSchema,
    mobilityNeeds: mobilityNeedsSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    name: createLineSchema(100),
    phone: createLineSchema(40).describe(
      "International, or national for the area's country"
    ),
    language: languageSchema,
    acceptedTermsVersion: createLineSchema(100),
    notificationSettings: notificationSettingsSchema.partial(),
    mobilityNeeds: mobilityNeedsSchema.partial(),
  })
  .partial()
  .meta({ id: 'UserUpdate' });

export type UserUpdate = z.infer<typeof userUpdateSchema>;

/** A user who has not deleted the account. */
export type ActiveUser = UserRow & { email: string };

export function toUser(user: ActiveUser): User {
  return {
    id: user.id,
    email: user.email,
    name: user.name,
    phone: user.phone,
    language: user.language,
    acceptedTermsVersion: user.acceptedTermsVersion,
    notificationSettings: user.notificationSettings,
    mobilityNeeds: user.mobilityNeeds,
    createdAt: user.createdAt.toISOString(),
  };
}
