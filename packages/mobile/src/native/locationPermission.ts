// Asks for and checks the when-in-use location permission.

import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

export type LocationAccess = 'precise' | 'approximate' | 'denied';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

export async function requestLocationAccess(): Promise<LocationAccess> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
  }
  return checkLocationAccess();
}

/**
 * On iOS this prompts if the rider has not answered yet, or if "Allow Once"
 * has expired. iOS lowers the precision by itself, so it is never `approximate`.
 */
export async function checkLocationAccess(): Promise<LocationAccess> {
  if (Platform.OS === 'ios') {
    // Without the patch in patches/, only the first call would get an answer.
    return new Promise(resolve =>
      NativeGeolocation.requestAuthorization(
        () => resolve('precise'),
        () => resolve('denied')
      )
    );
  }
  if (await PermissionsAndroid.check(FINE_LOCATION)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(COARSE_LOCATION))
    ? 'approximate'
    : 'denied';
}
