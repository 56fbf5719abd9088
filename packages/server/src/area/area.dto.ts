// Request and response schemas of the area and legal routes.
import { z } from 'zod';
import { languageSchema } from '../common/language.js';
import { areaSettingsSchema, legalSectionSchema } from './area-settings.js';

const serviceStatusSchema = z
  .object({
    isOpen: z.boolean(),
    closesAt: z.iso.datetime().nullable(),
    nextServiceAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'ServiceStatus' });

const multiPolygonSchema = z
  .object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(z.array(z.number())))),
  })
  .describe('GeoJSON geometry; a position is [lng, lat]');

export const serviceAreaSchema = areaSettingsSchema
  .extend({ polygon: multiPolygonSchema, serviceStatus: serviceStatusSchema })
  .meta({ id: 'ServiceArea' });

export type ServiceArea = z.infer<typeof serviceAreaSchema>;

export const legalQuerySchema = z.object({
  language: languageSchema
    .optional()
    .describe('Defaults to the Accept-Language header'),
});

export type LegalQuery = z.infer<typeof legalQuerySchema>;

export const legalTextsSchema = z
  .object({
    terms: z.array(legalSectionSchema),
    privacy: z.array(legalSectionSchema),
  })
  .meta({ id: 'LegalTexts' });

export type LegalTexts = z.infer<typeof legalTextsSchema>;
