// Schemas of the settings and legal texts that an operator writes for an area.
import { IANAZone } from 'luxon';
import { z } from 'zod';

const requiredTextSchema = z.string().trim().min(1, 'must not be empty');

const localTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm, from 00:00 to 23:59');

const servicePeriodSchema = z
  .strictObject({
    weekdays: z.array(z.int().min(1).max(7)).min(1),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
  })
  .meta({ id: 'ServicePeriod' });

export type ServicePeriod = z.infer<typeof servicePeriodSchema>;

export const areaSettingsSchema = z.strictObject({
  id: requiredTextSchema,
  name: requiredTextSchema,
  timezone: z
    .string()
    .refine(
      timezone => IANAZone.isValidZone(timezone),
      'must be an IANA time zone such as Europe/Berlin'
    ),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/, 'must be an ISO 3166 code such as DE'),
  maxPassengers: z.int().min(1),
  cancelFreeMinutes: z.int().min(0),
  vatPercent: z.number().min(0).max(100),
  termsVersion: requiredTextSchema,
  serviceHours: z
    .array(servicePeriodSchema)
    .min(1, 'must list a period, or be null for an area that is always open')
    .nullable(),
  mapAttribution: requiredTextSchema,
  operator: z.strictObject({
    name: requiredTextSchema,
    address: requiredTextSchema,
    email: z.email(),
    phone: requiredTextSchema,
  }),
});

export type AreaSettings = z.infer<typeof areaSettingsSchema>;

export const legalSectionSchema = z
  .object({ heading: requiredTextSchema, text: requiredTextSchema })
  .meta({ id: 'LegalSection' });

const translatedDocumentSchema = z.object({
  de: z.array(legalSectionSchema).min(1),
  en: z.array(legalSectionSchema).min(1),
});

export const legalDocumentsSchema = z.object({
  terms: translatedDocumentSchema,
  privacy: translatedDocumentSchema,
});

export type LegalDocuments = z.infer<typeof legalDocumentsSchema>;
