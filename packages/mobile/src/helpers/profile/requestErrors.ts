// Interprets the errors of requests that change the account.

import { hasErrorCode } from '../../services/errors';

export function hasFieldError(error: unknown, fieldName: string): boolean {
  return (
    hasErrorCode(error, 'validation_failed') &&
    error.body.fields?.[fieldName] !== undefined
  );
}

/** For a deletion, whose record may be gone after an earlier lost response. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
