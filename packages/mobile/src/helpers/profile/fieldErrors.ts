// Reads which form field the server refused.

import { hasErrorCode } from '../../services/errors';

export function hasFieldError(error: unknown, fieldName: string): boolean {
  return (
    hasErrorCode(error, 'validation_failed') &&
    error.body.fields?.[fieldName] !== undefined
  );
}
