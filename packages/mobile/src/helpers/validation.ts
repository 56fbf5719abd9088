// What forms share: validation with zod schemas, and reading typed text.

import { setIn, type FormikErrors } from 'formik';
import type { ZodType, ZodTypeDef } from 'zod/v3';

/** Returns a Formik `validate` function that reports each field's first issue. */
export function createValidator<Values>(
  schema: ZodType<unknown, ZodTypeDef, Values>
) {
  return (values: Values): FormikErrors<Values> => {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return issues.reduceRight<FormikErrors<Values>>(
      (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
      {}
    );
  };
}

/** The length that the server counts, in which an emoji is one character. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
