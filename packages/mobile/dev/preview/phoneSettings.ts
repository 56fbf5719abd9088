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
const TEST_LOCATION_KEY = 'preview.testLocation';

/** The test location differs from area to area. */
function hasAreaChanged(testLocation: Coordinate): boolean {
  const previousJson = localStorage.getItem(TEST_LOCATION_KEY);
  const json = JSON.stringify(testLocation);
  localStorage.setItem(TEST_LOCATION_KEY, json);
  return previousJson !== null && previousJson !== json;
}

export async function loadPhoneSettings(): Promise<PhoneSettings> {
  const settings: PhoneSettings = {
    location: null,
    locationPermission: 'granted',
    notificationPermission: 'undetermined',
    isOffline: false,
    fontScale: 1,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
  const testLogin = await fetchTestLogin();
  if (testLogin && (hasAreaChanged(testLogin.location) || !settings.location)) {
    settings.location = testLogin.location;
  }
  return settings;
}

export function savePhoneSettings(settings: PhoneSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
