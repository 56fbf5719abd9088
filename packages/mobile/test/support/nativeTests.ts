// Helpers for the tests of src/native.

import { Platform } from 'react-native';

/** Defines tests for one platform; the other platform's run omits them. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

/** Lets every pending promise callback run. Needs real timers. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
