// The two ways in which a request fails, and what a failure means.

import type { ApiErrorBody, ApiErrorCode } from './types';

/** The backend answered with an error. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: ApiErrorBody
  ) {
    super(`Request failed with status ${status} and code ${body.code}.`);
  }
}

/** The backend did not answer, so the request's outcome is unknown. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.body.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && (error.status >= 500 || error.status === 429))
  );
}

export function hasFieldError(error: unknown, fieldName: string): boolean {
  return (
    hasErrorCode(error, 'validation_failed') &&
    error.body.fields?.[fieldName] !== undefined
  );
}

/** Whether a sign-in code was requested before the resend delay had passed. */
export function isEarlyResend(error: unknown): error is ApiError {
  return hasErrorCode(error, 'rate_limited') && !error.body.reason;
}

/** For a deletion, whose record may be gone after an earlier lost response. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

export interface QueryFailure {
  error: Error | null;
  failureReason: Error | null;
}

/** Reports a `NetworkError` at once, while the query is still retrying. */
export function getQueryError({ error, failureReason }: QueryFailure) {
  return failureReason instanceof NetworkError ? failureReason : error;
}
