// Validates route parameters against their zod schemas.
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { createValidationException } from './api-exception.js';

const MAX_REPORTED_ISSUES = 20;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: issues => {
      const fields: Record<string, string> = {};
      for (const { path = [], message } of issues.slice(
        0,
        MAX_REPORTED_ISSUES
      )) {
        const fieldName = path
          .map(part => String(typeof part === 'object' ? part.key : part))
          .join('.');
        fields[fieldName || 'request'] ??= message;
      }
      return createValidationException(fields);
    },
  });
}
