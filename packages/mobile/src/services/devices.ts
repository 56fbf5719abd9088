// Registration of this installation for notifications.

import { unwrapResult, type ApiClient } from './client';
import type { DeviceInput } from './types';

export function registerDevice(api: ApiClient, device: DeviceInput) {
  return unwrapResult(api.PUT('/devices', { body: device }));
}
