// An error response. A route handler of FakeBackend throws it.

import type { ApiErrorBody } from '../../src/services/types';

export type ApiErrorDetails = Omit<ApiErrorBody, 'message'>;

export class FakeApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly details: ApiErrorDetails
  ) {
    super(`Simulated failure with code ${details.code}.`);
  }
}
