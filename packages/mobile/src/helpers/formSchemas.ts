// The rules of the sign-in, contact and saved place forms.

import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { isValidPhoneNumber } from './phoneNumbers';
import { countCodePoints } from './validation';

/** In code points. A test compares these with the server's OpenAPI file. */
export const MAX_LENGTHS = { email: 254, name: 100, phone: 40, label: 30 };

/** Looser than the server's check, which also encodes international domains. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Control characters and text direction marks, which arrive by pasting. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\u200e\u200f\u202a-\u202e]/gu;

function normalizeLine(text: string): string {
  return text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim();
}

function createLineSchema(
  t: TFunction,
  maxLength: number,
  requiredMessage: string
) {
  return z
    .string()
    .transform(normalizeLine)
    .refine(text => text !== '', requiredMessage)
    .refine(
      text => countCodePoints(text) <= maxLength,
      t('profile.tooLong', { maxLength })
    );
}

export function createEmailSchema(t: TFunction) {
  return z.object({
    email: createLineSchema(t, MAX_LENGTHS.email, t('auth.email.required'))
      .refine(email => EMAIL_PATTERN.test(email), t('auth.email.invalid'))
      .transform(email => email.toLowerCase()),
  });
}

export function createContactSchema(t: TFunction, countryCode: string) {
  return z.object({
    name: createLineSchema(
      t,
      MAX_LENGTHS.name,
      t('profile.contact.nameRequired')
    ),
    phone: createLineSchema(
      t,
      MAX_LENGTHS.phone,
      t('profile.contact.phoneRequired')
    ).refine(
      phone => isValidPhoneNumber(phone, countryCode),
      t('profile.contact.phoneInvalid')
    ),
  });
}

export function createFirstProfileSchema(t: TFunction, countryCode: string) {
  return createContactSchema(t, countryCode).extend({
    hasAcceptedTerms: z.boolean().refine(Boolean, t('auth.terms.required')),
  });
}

export function createPlaceLabelSchema(t: TFunction) {
  return z.object({
    label: createLineSchema(
      t,
      MAX_LENGTHS.label,
      t('profile.savedPlaces.labelRequired')
    ),
  });
}

export type ContactValues = z.input<ReturnType<typeof createContactSchema>>;
