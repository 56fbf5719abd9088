// The simulated phone's system settings, which survive a reload.

import type { Coordinate } from '../../src/platform/map';
import type { PermissionStatus } from '../../src/platform/types';
import { fetchTestLogin } from './consoleClient';

export interface PhoneSettings {
  location: Coordinate | null;
  locationPermission: 'granted' | 'denied';
  notificationPermission: PermissionStatus;
  isOffline: boolean;
  fontScale: number;
}

const STORAGE_KEY = 'preview.phoneSettings';

export async function loadPhoneSettings(): Promise<PhoneSettings> {
  const testLogin = await fetchTestLogin();
  const stored = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
  const defaults: PhoneSettings = {
    location: testLogin?.location ?? null,
    locationPermission: 'granted',
    notificationPermission: 'undetermined',
    isOffline: false,
    fontScale: 1,
  };
  return { ...defaults, ...stored };
}

export function savePhoneSettings(settings: PhoneSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
