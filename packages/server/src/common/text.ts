// Schemas for text that users type: trimmed, storable and of bounded length.
import { z } from 'zod';

// PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const CONTROL_CHARACTER = /\p{Control}/u;

/** Possibly empty or multi-line text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(text => !UNSTORABLE_CHARACTER.test(text), {
      error: 'Must not contain NUL or an unpaired surrogate',
    })
    .refine(text => Array.from(text).length <= maxLength, {
      error: `Must have at most ${maxLength} characters`,
    })
    .meta({ maxLength });
}

/** One non-empty line. Line breaks and runs of spaces become one space. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.normalize().replace(/\s+/g, ' '))
    .pipe(
      createTextSchema(maxLength)
        .min(1, { error: 'Must not be empty' })
        .refine(text => !CONTROL_CHARACTER.test(text), {
          error: 'Must not contain control characters',
        })
    )
    .meta({ minLength: 1, maxLength });
}

export const addressSchema = createLineSchema(200);
