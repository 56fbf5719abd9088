// The phone's platform and languages, and the app's version.

import { getSystemName, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceInfo } from '../platform/types';

export function readDeviceInfo(): DeviceInfo {
  return {
    // Apple's system name is "iOS" or "iPadOS".
    platform: getSystemName() === 'Android' ? 'android' : 'ios',
    appVersion: getVersion(),
    preferredLanguages: getLocales().map(locale => locale.languageCode),
  };
}
