// The exception that services throw to answer with an API error.
import {
  type ApiError,
  type ErrorCode,
  STATUS_BY_ERROR_CODE,
} from './api-error.js';

export type ErrorDetails = Omit<ApiError, 'code' | 'message'>;

export class ApiException extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions
  ) {
    super(message, options);
    this.status = STATUS_BY_ERROR_CODE[code];
  }

  toBody(): ApiError {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** A 400 response; `fields` maps each invalid field's path to its problem. */
export function createValidationException(
  fields: Record<string, string>
): ApiException {
  const fieldNames = Object.keys(fields).join(', ');
  return new ApiException('validation_failed', `Invalid ${fieldNames}`, {
    fields,
  });
}
