// Request and response schemas of sign-in.
import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { languageSchema } from '../common/language.js';
import { userSchema } from '../users/users.dto.js';

const MAX_EMAIL_LENGTH = 254;

/** `rider@müller.example` and its Punycode form are the same address. */
function encodeEmailDomain(email: string): string {
  return email.replace(/(?<=@)[\p{Letter}\p{Mark}\d.-]+$/u, domain =>
    domainToASCII(domain)
  );
}

const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .toLowerCase()
  .overwrite(encodeEmailDomain)
  .pipe(z.email());

export const codeRequestSchema = z
  .object({
    email: emailSchema,
    language: languageSchema.optional(),
  })
  .meta({ id: 'CodeRequest' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite(code => code.replace(/[\s-]/g, ''))
      .pipe(z.string().regex(/^\d{6}$/, { error: 'Must have six digits' }))
      .describe('Six digits; spaces and hyphens are ignored'),
  })
  .meta({ id: 'CodeVerification' });

export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
