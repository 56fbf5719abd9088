// Tests the NetInfo adapter.

import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reports known connection states only', () => {
  const listener = jest.fn();
  createNetworkStatus().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, false, true].forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("turns off NetInfo's requests to a third party", () => {
  createNetworkStatus();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
