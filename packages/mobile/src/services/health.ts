// The backend's health check.

import { unwrapResult, type ApiClient } from './client';

export function checkHealth(api: ApiClient) {
  return unwrapResult(api.GET('/health'));
}
