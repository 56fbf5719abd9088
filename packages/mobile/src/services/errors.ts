// The two ways in which a request fails.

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
