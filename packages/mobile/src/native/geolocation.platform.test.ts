// Tests the geolocation adapter as iOS and as Android.

import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

import {
  describePlatform,
  flushPromises,
} from '../../test/support/nativeTests';
import { createGeolocation } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const FIX = { coords: { latitude: 48.5, longitude: 11.5 } };
const onPosition = jest.fn();
const onFailure = jest.fn();
let geolocation;

function setAccess(access) {
  NativeGeolocation.requestAuthorization.mockImplementation(
    (onGranted, onDenied) => (access === 'denied' ? onDenied() : onGranted())
  );
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission =>
      permission.includes('FINE') ? access === 'precise' : access !== 'denied'
    );
}

async function startWatching() {
  const stopWatching = geolocation.watchPosition(onPosition, onFailure);
  await flushPromises();
  const [emitFix, emitError, options] =
    NativeGeolocation.watchPosition.mock.lastCall ?? [];
  return { stopWatching, emitFix, emitError, options };
}

beforeEach(() => {
  setAccess('precise');
  geolocation = createGeolocation();
});

test('uses the location only while the app is in use', () => {
  expect(NativeGeolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test.each([
  ['precise', 'granted'],
  ['approximate', 'granted'],
  ['denied', 'denied'],
])('reports %s access as %s', async (access, expected) => {
  setAccess(access);
  expect(await geolocation.requestPermission()).toBe(expected);
});

test('passes on a fix', async () => {
  (await startWatching()).emitFix(FIX);
  expect(onPosition).toHaveBeenCalledWith({ lat: 48.5, lng: 11.5 });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('reports the error code %d as %s', async (code, expected) => {
  (await startWatching()).emitError({ code });
  expect(onFailure).toHaveBeenCalledWith(expected);
});

test('reports a permission that was revoked in Settings', async () => {
  setAccess('denied');
  await startWatching();
  expect(onFailure).toHaveBeenCalledWith('denied');
});

test('starts one native watch for two watchers', async () => {
  await startWatching();
  await startWatching();
  expect(NativeGeolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('releases the location when the last watcher stops', async () => {
  const first = await startWatching();
  const second = await startWatching();

  first.stopWatching();
  expect(NativeGeolocation.clearWatch).not.toHaveBeenCalled();
  second.stopWatching();
  expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('starts no watch that was stopped during the permission check', async () => {
  geolocation.watchPosition(onPosition, onFailure)();
  await flushPromises();
  expect(NativeGeolocation.watchPosition).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test('does not prompt when it starts to watch', async () => {
    await startWatching();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('watches without satellites when access is approximate', async () => {
    setAccess('approximate');
    expect((await startWatching()).options.enableHighAccuracy).toBe(false);
  });

  test('reports a network fix while satellites are silent', async () => {
    await startWatching();
    const [emitNetworkFix] = NativeGeolocation.getCurrentPosition.mock.lastCall;
    emitNetworkFix(FIX);
    expect(onPosition).toHaveBeenCalledTimes(1);
  });

  test('ignores the network timeout after a satellite fix', async () => {
    (await startWatching()).emitFix(FIX);
    const [, emitError] = NativeGeolocation.getCurrentPosition.mock.lastCall;
    emitError({ code: 3 });
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  test('requests no single fix, which would end the native watch', async () => {
    await startWatching();
    expect(NativeGeolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});
