// The signed-in rider's account.

import { unwrapResult, type ApiClient } from './client';
import type { UserChanges } from './types';

export function getUser(api: ApiClient) {
  return unwrapResult(api.GET('/me'));
}

export function updateUser(api: ApiClient, changes: UserChanges) {
  return unwrapResult(api.PATCH('/me', { body: changes }));
}

export function exportUserData(api: ApiClient) {
  return unwrapResult(api.GET('/me/export'));
}

export function deleteUser(api: ApiClient) {
  return unwrapResult(api.DELETE('/me'));
}
